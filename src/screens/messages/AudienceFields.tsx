import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '@/api/schema';
import { AthleteSheet } from '@/components/AthleteSheet';
import { Avatar } from '@/components/ui/Avatar';
import { getFieldError } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import type { Form } from '@/hooks/useForm';
import { useActiveAthletes, useGuardianLinks, useMember, useMembersById } from '@/hooks/useMembers';
import type { MessageDraft } from '@/lib/messageDraft';
import { getFirstName } from '@/lib/names';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

const AUDIENCES = ['club', 'direct'] as const;
const MAX_AVATAR_COUNT = 4;

export function AudienceFields({ form }: { form: Form<MessageDraft> }): ReactElement {
  const { t } = useTranslation();
  const recipient = useMember(form.values.recipientId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectAudience(audience: MessageDraft['audience']): void {
    void form.setFieldValue('audience', audience);
    setIsSheetOpen(audience === 'direct' && !recipient);
  }

  return (
    <>
      <SegmentedControl
        label={t('messages.compose.to')}
        options={AUDIENCES.map((value) => ({ value, label: t(`messages.filters.${value}`) }))}
        value={form.values.audience}
        onChange={selectAudience}
      />
      {form.values.audience === 'club' ? (
        <ClubReaders />
      ) : (
        <>
          <SelectField
            label={t('messages.compose.to')}
            value={recipient?.name || t('practice.chooseAthlete')}
            leading={
              recipient ? (
                <Avatar name={recipient.name} hue={recipient.group} />
              ) : (
                <IconTile icon="person" />
              )
            }
            error={getFieldError({ form, name: 'recipientId' })}
            onPress={() => setIsSheetOpen(true)}
          />
          {recipient && <DirectReaders athlete={recipient} />}
        </>
      )}
      <AthleteSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selected={recipient?.id}
        onSelect={(athleteId) => void form.setFieldValue('recipientId', athleteId)}
      />
    </>
  );
}

function ClubReaders(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const athletes = useActiveAthletes();
  return (
    <View style={styles.readers}>
      <View style={styles.avatars}>
        {athletes.slice(0, MAX_AVATAR_COUNT).map(({ id, name, group }) => (
          <View key={id} style={styles.avatar}>
            <Avatar name={name} hue={group} size={30} />
          </View>
        ))}
      </View>
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {t('messages.compose.clubReaders', { count: athletes.length })}
      </Text>
    </View>
  );
}

function DirectReaders({ athlete }: { athlete: Member }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const membersById = useMembersById();
  const guardianNames = useGuardianLinks()
    .filter((link) => link.athleteId === athlete.id)
    .flatMap((link) => membersById.get(link.guardianId) ?? [])
    .filter((guardian) => !guardian.isArchived)
    .map((guardian) => guardian.name);
  const names = [getFirstName(athlete.name), ...guardianNames].join(', ');
  return (
    <View style={styles.readers}>
      <Icon name="eyeOutline" size={18} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {t('messages.compose.directReaders', { names })}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  readers: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  avatars: { flexDirection: 'row', paddingLeft: 4 },
  avatar: {
    marginLeft: -6,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
}));
