import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

/** True inside a tab, false inside a pushed screen. */
export function useIsTabRoot(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
