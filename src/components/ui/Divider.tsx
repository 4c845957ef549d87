import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';

export function Divider({ isVertical = false }: { isVertical?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={isVertical ? styles.vertical : styles.horizontal} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  horizontal: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
  vertical: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
