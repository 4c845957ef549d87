import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Hue } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';

const WIDTH = 184;
const HEIGHT = 220;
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
export function LaneArt({ scale }: { scale: number }): ReactElement {
  const { colors, hues } = useTheme();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        fill="none"
      >
        <Defs>
          {/* The lines fade in, because the safe area cuts them off below the status bar. */}
          <LinearGradient
            id="laneLine"
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={BEND_Y}
          >
            <Stop offset={0} stopColor={colors.text} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.text} stopOpacity={0.14} />
          </LinearGradient>
        </Defs>
        {LANE_LINE_RADII.map((radius) => (
          <Path
            key={radius}
            d={`M${BEND_X - radius} 0V${BEND_Y}a${radius} ${radius} 0 0 0 ${radius} ${radius}H${WIDTH}`}
            stroke="url(#laneLine)"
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
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
