import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';

interface MediaBadgeProps {
  label: string;
  icon?: IconName;
  /** Its offsets from a corner of the picture. */
  style: StyleProp<ViewStyle>;
}

/** A label over a picture, such as a duration or a page number. */
export function MediaBadge({ label, icon, style }: MediaBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={11} color="onMedia" />}
      <Text
        variant="badge"
        color="onMedia"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.mediaBackground,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
}));
