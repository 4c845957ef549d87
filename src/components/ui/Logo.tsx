import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { DARK_THEME } from '@/theme/colors';

/** The logo keeps its dark colors in both themes. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = DARK_THEME;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect
        x={8}
        y={8}
        width={1008}
        height={1008}
        rx={240}
        fill={colors.surface}
        stroke={colors.borderEmphasis}
        strokeWidth={14}
      />
      <G transform="translate(512 512) skewX(-12)" fill="none">
        <Path d="M232 -224H-100a112 112 0 0 0 0 224H-34" stroke={colors.accent} strokeWidth={132} />
        <Path d="M34 0H100a112 112 0 0 1 0 224H-232" stroke={colors.text} strokeWidth={132} />
        <Path
          d="M240 -224H-100a112 112 0 0 0 0 224H100a112 112 0 0 1 0 224H-240"
          stroke={colors.surface}
          strokeWidth={16}
        />
        <Path d="M0 -110V110" stroke={colors.personalRecord} strokeWidth={28} />
      </G>
    </Svg>
  );
}
