import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Member } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/Section';
import { useMembers } from '@/hooks/useMembers';
import { useViewer } from '@/hooks/useViewer';
import { isStaffMember, type RosterEntry } from '@/lib/roster';
import { setGuardianLinked } from '@/services/clubAdministration';
import { showErrorToast, showToast } from '@/stores/toastStore';
import { useTheme } from '@/theme/ThemeContext';

interface LinkChange {
  relativeId: string;
  isLinked: boolean;
}

/** An athlete's guardians or an adult's children. Only an admin can change the links. */
export function FamilySection({
  entry: { member, relatives },
}: {
  entry: RosterEntry;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { isAdmin } = useViewer();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isAthlete = member.role === 'athlete';
  const relation = isAthlete ? 'guardians' : 'children';
  const candidates = useMembers().filter(
    (other) =>
      !other.isArchived && (other.role === 'athlete') !== isAthlete && !relatives.includes(other),
  );
  const linking = useMutation({
    mutationFn: ({ relativeId, isLinked }: LinkChange) =>
      isAthlete
        ? setGuardianLinked(relativeId, member.id, isLinked)
        : setGuardianLinked(member.id, relativeId, isLinked),
    onSuccess: (_, change) => offerUndo(change),
    onError: showErrorToast,
  });

  function offerUndo({ relativeId, isLinked }: LinkChange): void {
    showToast({
      message: t(isLinked ? 'members.linked' : 'members.unlinked'),
      action: {
        label: t('common.undo'),
        onPress: () => linking.mutate({ relativeId, isLinked: !isLinked }),
      },
    });
  }

  function describeRelative({ isArchived, role, group, email }: Member): string | undefined {
    if (isArchived) return t('members.archived');
    return role === 'athlete' ? group && t(`common.groups.${group}`) : email;
  }

  if (!isAdmin && isStaffMember(member) && relatives.length === 0) return null;
  return (
    <Section title={t(`members.${relation}.title`)}>
      <ListCard>
        {relatives.map((relative) => (
          <View key={relative.id} style={styles.relative}>
            <View style={styles.fill}>
              <ListRow
                title={relative.name}
                subtitle={describeRelative(relative)}
                leading={<Avatar name={relative.name} hue={relative.group} />}
                hasChevron={!isAdmin}
                onPress={() =>
                  navigation.dispatch(StackActions.push('MemberDetail', { memberId: relative.id }))
                }
              />
            </View>
            {isAdmin && (
              <IconButton
                isPlain
                icon="removeCircle"
                hue="neutral"
                label={t('members.unlink', { name: relative.name })}
                isDisabled={linking.isPending}
                onPress={() => linking.mutate({ relativeId: relative.id, isLinked: false })}
              />
            )}
          </View>
        ))}
        {isAdmin && (
          <ListRow
            title={t(`members.${relation}.link`)}
            titleColor="accent"
            leading={<IconTile icon="link" hue="accent" />}
            trailing={linking.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
            aria-busy={linking.isPending}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {!isAdmin && relatives.length === 0 && (
          <ListRow
            title={t(`members.${relation}.none`)}
            subtitle={t('members.askAdminToLink')}
            leading={<IconTile icon="link" hue="warning" />}
          />
        )}
      </ListCard>
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t(`members.${relation}.link`)}
        subtitle={t('members.linkEffect')}
        emptyMessage={t(`members.${relation}.noCandidates`)}
        options={candidates.map((candidate) => ({
          value: candidate.id,
          label: candidate.name,
          caption: describeRelative(candidate),
          leading: <Avatar name={candidate.name} hue={candidate.group} />,
        }))}
        onSelect={(relativeId) => linking.mutate({ relativeId, isLinked: true })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  relative: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
