import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';

export function FormIntro({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <HeroCard contentStyle={styles.content}>
      <IconTile icon={icon} hue="accent" size={48} />
      <Text style={styles.message}>{message}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});
