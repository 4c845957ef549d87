import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useViewer } from '@/hooks/useViewer';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { user, club, isAdmin } = useViewer();
  return (
    <HeroCard contentStyle={styles.content}>
      <Avatar name={user.name} hue={user.group} size={48} />
      <View style={styles.texts}>
        <Text variant="heading">{user.name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('more.clubCode', { code: club.code })}
        </Text>
      </View>
      <Badge
        label={t(`common.roles.${user.role}`)}
        hue="sprints"
        icon={isAdmin ? 'admin' : undefined}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
});
