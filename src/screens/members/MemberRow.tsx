import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getFirstName } from '@/lib/names';
import { isAwaitingActivation, isStaffMember, lacksGuardian, type RosterEntry } from '@/lib/roster';

function formatSubtitle({ member, relatives }: RosterEntry, t: TFunction): string | undefined {
  if (member.role === 'athlete') {
    const names = relatives.filter((guardian) => !guardian.isArchived).map(({ name }) => name);
    const groupName = t(member.group ? `common.groups.${member.group}` : 'common.roles.athlete');
    if (names.length === 0) return groupName;
    return `${groupName} · ${t('members.guardianNames', { count: names.length, names: names.join(', ') })}`;
  }
  if (isStaffMember(member)) return undefined;
  if (relatives.length === 0) return t('members.noChildren');
  return t('members.guardianOf', {
    names: relatives.map(({ name }) => getFirstName(name)).join(', '),
  });
}

function StatusBadge({ entry }: { entry: RosterEntry }): ReactElement | null {
  const { t } = useTranslation();
  const { member } = entry;
  if (member.isArchived) return <Badge label={t('members.archived')} icon="archive" />;
  if (isStaffMember(member))
    return <Badge label={t(`common.roles.${member.role}`)} hue="sprints" />;
  if (lacksGuardian(entry))
    return <Badge label={t('members.filters.noGuardian')} hue="warning" icon="link" />;
  return isAwaitingActivation(member) ? <Badge label={t('members.filters.notActivated')} /> : null;
}

export const MemberRow = memo(function MemberRow({ entry }: { entry: RosterEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = entry;
  return (
    <ListRow
      testID="member-row"
      title={member.name}
      subtitle={formatSubtitle(entry, t)}
      leading={<Avatar name={member.name} hue={member.group} size={40} />}
      trailing={<StatusBadge entry={entry} />}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    >
      {isStaffMember(member) && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {member.email}
        </Text>
      )}
    </ListRow>
  );
});
