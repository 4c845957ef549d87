import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Hue } from '@/theme/colors';
import { PHONE_GUTTER } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

const WIDTH = 184;
const HEIGHT = 220;
// In a shorter window, the full-size lanes would run through the tagline.
const FULL_SIZE_MIN_WINDOW_HEIGHT = 800;
const BEND_X = 170;
const BEND_Y = 50;
const LANE_LINE_RADII = [48, 72, 96, 120, 144, 168];
const RUNNERS: { hue: Hue; radius: number; angleDegrees: number }[] = [
  { hue: 'jumps', radius: 60, angleDegrees: 30 },
  { hue: 'throws', radius: 84, angleDegrees: 52 },
  { hue: 'accent', radius: 108, angleDegrees: 73 },
  { hue: 'sprints', radius: 132, angleDegrees: 56 },
  { hue: 'distance', radius: 156, angleDegrees: 40 },
];

/** The bend of a track with five runners, in the top right corner of its parent. */
export function LaneArt(): ReactElement {
  const { colors, hues } = useTheme();
  const scale = useWindowDimensions().height < FULL_SIZE_MIN_WINDOW_HEIGHT ? 0.7 : 1;
  return (
    <View aria-hidden style={styles.corner}>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        fill="none"
      >
        {LANE_LINE_RADII.map((radius) => (
          <Path
            key={radius}
            d={`M${BEND_X - radius} 0V${BEND_Y}a${radius} ${radius} 0 0 0 ${radius} ${radius}H${WIDTH}`}
            stroke={colors.border}
            strokeWidth={1.5}
          />
        ))}
        {RUNNERS.map(({ hue, radius, angleDegrees }) => {
          const x = BEND_X - radius * Math.cos((angleDegrees * Math.PI) / 180);
          const y = BEND_Y + radius * Math.sin((angleDegrees * Math.PI) / 180);
          return (
            <G key={hue}>
              <Path
                d={`M${BEND_X - radius} ${radius / 4}V${BEND_Y}A${radius} ${radius} 0 0 0 ${x} ${y}`}
                stroke={hues[hue].border}
                strokeWidth={6}
                strokeLinecap="round"
              />
              <Circle cx={x} cy={y} r={6} fill={colors[hue]} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: -PHONE_GUTTER, pointerEvents: 'none' },
});
