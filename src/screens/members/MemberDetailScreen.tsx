import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Text } from '@/components/ui/Text';
import { useViewer } from '@/hooks/useViewer';
import { canEditMember } from '@/lib/roster';
import type { ScreenProps } from '@/navigation/types';

import { AccountSection } from './AccountSection';
import { ArchiveButton } from './ArchiveButton';
import { FamilySection } from './FamilySection';
import { useRoster } from './useRoster';

export function MemberDetailScreen({
  navigation,
  route,
}: ScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useTranslation();
  const { user, isAdmin } = useViewer();
  const { memberId } = route.params;
  const entry = useRoster().find(({ member }) => member.id === memberId);
  if (!entry) {
    return (
      <ScreenLayout title={t('members.detailTitle')}>
        <EmptyState
          icon="person"
          hue="sprints"
          title={t('members.missingTitle')}
          message={t('members.missingMessage')}
        />
      </ScreenLayout>
    );
  }

  const { member } = entry;
  return (
    <ScreenLayout
      title={t('members.detailTitle')}
      actions={
        canEditMember(user, member) && (
          <IconButton
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigation.navigate('MemberEditor', { memberId })}
          />
        )
      }
      footer={isAdmin && <ArchiveButton member={member} />}
    >
      <HeroCard hue={member.group} contentStyle={styles.hero}>
        <Avatar name={member.name} hue={member.group} size={56} />
        <View style={styles.heroTexts}>
          <Text variant="title">{member.name}</Text>
          <View style={styles.badges}>
            <Badge label={t(`common.roles.${member.role}`)} />
            {member.group && (
              <Badge label={t(`common.groups.${member.group}`)} hue={member.group} />
            )}
            <Badge label={t(`common.languages.${member.locale}`)} icon="language" />
          </View>
        </View>
      </HeroCard>
      <AccountSection member={member} />
      <FamilySection entry={entry} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  heroTexts: { flex: 1, gap: 8 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
