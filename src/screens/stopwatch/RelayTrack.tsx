import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import { TEXT_STYLES } from '@/theme/typography';

// Counterclockwise from the finish line, in a 324 x 180 view box.
const LEG_SHAPES = [
  { path: 'M236 167a77 77 0 0 0 0 -154', x: 312, y: 90 },
  { path: 'M226 13H98', x: 162, y: 13 },
  { path: 'M88 13a77 77 0 0 0 0 154', x: 12, y: 90 },
  { path: 'M98 167H226', x: 162, y: 167 },
];

/** Fills its parent, behind the time that the parent centers. */
export function RelayTrack({
  completedLegCount,
  isRunning,
}: {
  completedLegCount: number;
  isRunning: boolean;
}): ReactElement {
  const { colors } = useTheme();

  function getLegColor(index: number): string {
    if (index < completedLegCount) return colors.relays;
    return isRunning && index === completedLegCount ? colors.text : colors.controlBorder;
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 324 180" fill="none">
        <Rect
          x={12}
          y={13}
          width={300}
          height={154}
          rx={77}
          stroke={colors.border}
          strokeWidth={23}
        />
        <Rect
          x={12}
          y={13}
          width={300}
          height={154}
          rx={77}
          stroke={colors.surfaceRaised}
          strokeWidth={21}
        />
        <Line x1={231} y1={154} x2={231} y2={180} stroke={colors.text} strokeWidth={3} />
        {LEG_SHAPES.map(({ path, x, y }, index) => (
          <G key={path}>
            <Path d={path} stroke={getLegColor(index)} strokeWidth={4} strokeLinecap="round" />
            <Circle cx={x} cy={y} r={12} fill={getLegColor(index)} />
            <SvgText
              x={x}
              y={y + 4.5}
              fill={colors.surface}
              fontSize={13}
              fontFamily={TEXT_STYLES.numeral.fontFamily}
              textAnchor="middle"
            >
              {index + 1}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  );
}
