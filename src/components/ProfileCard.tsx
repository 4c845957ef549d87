import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useViewer } from '@/hooks/useViewer';

import { Avatar } from './ui/Avatar';
import { HeroCard } from './ui/HeroCard';
import { Text } from './ui/Text';

interface ProfileCardProps {
  caption: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The signed-in member. */
export function ProfileCard({ caption, trailing, style }: ProfileCardProps): ReactElement {
  const { user } = useViewer();
  return (
    <HeroCard style={style} contentStyle={styles.content}>
      <Avatar name={user.name} hue={user.group} size={48} />
      <View style={styles.texts}>
        <Text variant="heading">{user.name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {caption}
        </Text>
      </View>
      {trailing}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
});
