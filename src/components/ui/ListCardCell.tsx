import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Hue } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  /** Colors the border. */
  hue?: Hue;
  children: ReactNode;
}

/** One row of a FlatList or SectionList. Consecutive cells look like one ListCard. */
export function ListCardCell({ isFirst, isLast, hue, children }: ListCardCellProps): ReactElement {
  const styles = useStyles();
  const { hues } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        hue && { borderColor: hues[hue].border },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
