import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListRow } from '@/components/ui/ListRow';
import { useViewer } from '@/hooks/useViewer';
import { getFirstName } from '@/lib/names';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { user, club, isStaff, children } = useViewer();
  const names = children.map((child) => getFirstName(child.name)).join(', ');
  const role =
    names && !isStaff ? t('settings.guardianOf', { names }) : t(`common.roles.${user.role}`);
  return (
    <HeroCard contentStyle={styles.content}>
      <ListRow
        title={user.name}
        subtitle={`${role} · ${club.name}`}
        leading={<Avatar name={user.name} hue={user.group} size={48} />}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0, paddingVertical: 4 } });
