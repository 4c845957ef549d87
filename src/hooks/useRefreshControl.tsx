import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

/** Returns a list's pull-to-refresh control. It spins for a pull only, not for a background refetch. */
export function useRefreshControl(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceOverlay}
    />
  );
}
