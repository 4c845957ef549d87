import { createContext, type ReactElement, useContext, useEffect, useState } from 'react';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { DiscardSheet } from './DiscardSheet';

const UnsavedInputContext = createContext<((hasUnsavedInput: boolean) => void) | null>(null);

/** A sheet that asks before it closes while its form reports unsaved input to useSheetDiscardGuard. */
export function FormSheet({
  onClose,
  children,
  ...sheetProps
}: Omit<BottomSheetProps, 'isDismissible'>): ReactElement {
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <BottomSheet
        {...sheetProps}
        isDismissible={!hasUnsavedInput}
        onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
      >
        <UnsavedInputContext value={setHasUnsavedInput}>{children}</UnsavedInputContext>
      </BottomSheet>
      <DiscardSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    </>
  );
}

export function useSheetDiscardGuard(hasUnsavedInput: boolean): void {
  const setHasUnsavedInput = useContext(UnsavedInputContext);
  if (!setHasUnsavedInput) throw new Error('useSheetDiscardGuard requires an enclosing FormSheet');
  useEffect(() => {
    setHasUnsavedInput(hasUnsavedInput);
    return () => setHasUnsavedInput(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);
}
