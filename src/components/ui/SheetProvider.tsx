import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

/** Hosts every BottomSheet above `children`, and hides `children` from TalkBack while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <BottomSheetModalProvider>
      <CoveredContent>{children}</CoveredContent>
    </BottomSheetModalProvider>
  );
}

function CoveredContent({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, [isOpen]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
