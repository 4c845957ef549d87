import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

interface MediaButtonProps {
  /** Read by screen readers only. */
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A small round button over the top right corner of a picture. */
export function MediaButton({ label, icon, onPress }: MediaButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.circle}>
        <Icon name={icon} size={16} color="onMedia" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaBackground,
  },
}));
