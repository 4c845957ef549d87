import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a FlatList or SectionList. Consecutive cells look like one ListCard. */
export function ListCardCell({ isFirst, isLast, children }: ListCardCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>{children}</View>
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
