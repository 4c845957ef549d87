import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { PrimaryButton, type PrimaryButtonProps } from './PrimaryButton';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  hue?: Hue;
  action?: PrimaryButtonProps;
  /** A caption or a TextButton under the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  hue = 'accent',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors, hues } = useTheme();
  const scale = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 0.7 : 1;
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.track}>
        <Svg
          width={260 * scale}
          height={156 * scale}
          viewBox="0 0 260 156"
          fill="none"
          strokeWidth={1.5}
        >
          <Rect x={1} y={1} width={258} height={154} rx={77} stroke={colors.borderEmphasis} />
          <Rect x={16} y={16} width={228} height={124} rx={62} stroke={colors.borderEmphasis} />
          <Rect
            x={31}
            y={31}
            width={198}
            height={94}
            rx={47}
            stroke={hues[hue].border}
            fill={hues[hue].subtleFill}
          />
          <Line
            x1={113}
            y1={147.5}
            x2={160}
            y2={147.5}
            stroke={hues[hue].border}
            strokeWidth={7}
            strokeLinecap="round"
          />
          <Circle cx={162} cy={147.5} r={5} fill={colors[hue]} />
          <Line x1={176} y1={125} x2={176} y2={155} stroke={colors.textSecondary} strokeWidth={2} />
        </Svg>
        <View style={styles.icon}>
          <Icon name={icon} size={44 * scale} color={hue} />
        </View>
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <PrimaryButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 16,
  },
  track: { alignItems: 'center', justifyContent: 'center', marginBottom: 16 },
  icon: { position: 'absolute' },
  message: { maxWidth: 330 },
  action: { minWidth: 250, maxWidth: '100%', marginVertical: 12 },
});
