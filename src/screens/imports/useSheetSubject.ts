import { useCallback, useState } from 'react';

export interface SheetSubject<Subject> {
  /** Stays set after `close`, so that the sheet keeps its content while it slides away. */
  subject: Subject | undefined;
  isOpen: boolean;
  open: (subject: Subject) => void;
  close: () => void;
}

export function useSheetSubject<Subject>(): SheetSubject<Subject> {
  const [state, setState] = useState<{ subject?: Subject; isOpen: boolean }>({ isOpen: false });
  const open = useCallback((subject: Subject) => setState({ subject, isOpen: true }), []);
  const close = useCallback(() => setState(({ subject }) => ({ subject, isOpen: false })), []);
  return { subject: state.subject, isOpen: state.isOpen, open, close };
}
