import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { RADII } from '@/theme/layout';
import { DURATIONS_MS } from '@/theme/motion';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const INITIAL_SCALE = 0.8;
const STRIPE_WIDTHS = [42, 76, 42];

interface RecordMedalProps {
  hue?: Hue;
  /** Replaces the star and the PR letters. */
  icon?: IconName;
}

export function RecordMedal({ hue = 'personalRecord', icon }: RecordMedalProps): ReactElement {
  const { t } = useTranslation();
  const { colors, hues } = useTheme();
  const { border, subtleFill, tint } = hues[hue];
  const scale = useSharedValue(INITIAL_SCALE);
  useEffect(() => {
    scale.set(withSpring(1, { duration: DURATIONS_MS.medal, dampingRatio: 0.55 }));
  }, [scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const stripeColor = icon ? colors[hue] : colors.personalRecordFill;
  const stripes = STRIPE_WIDTHS.map((width, index) => (
    <View
      key={index}
      style={[
        styles.stripe,
        { width, backgroundColor: stripeColor, opacity: index === 1 ? 0.5 : 0.25 },
      ]}
    />
  ));

  return (
    <View style={styles.row}>
      <View style={[styles.stripes, styles.leadingStripes]}>{stripes}</View>
      <Animated.View
        style={[styles.ring, { borderColor: border, backgroundColor: subtleFill }, scaleStyle]}
      >
        {icon ? (
          <View style={[styles.disc, { backgroundColor: tint }]}>
            <Icon name={icon} size={36} color={hue} />
          </View>
        ) : (
          <View
            accessible
            role="img"
            aria-label={t('common.personalRecord')}
            style={[styles.disc, { backgroundColor: colors.personalRecordFill }]}
          >
            <Icon name="star" size={16} color="onPersonalRecord" />
            <Text variant="title" color="onPersonalRecord" allowFontScaling={false}>
              {t('common.personalRecordShort')}
            </Text>
          </View>
        )}
      </Animated.View>
      <View style={styles.stripes}>{stripes}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  stripes: { gap: 11 },
  leadingStripes: { alignItems: 'flex-end' },
  stripe: { height: 3, borderRadius: RADII.pill },
  ring: { padding: 7, borderRadius: RADII.pill, borderWidth: 1 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 70,
    height: 70,
    borderRadius: RADII.pill,
  },
});
