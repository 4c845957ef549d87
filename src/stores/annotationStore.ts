import { create } from 'zustand';

import type { AnnotationChange } from '@/lib/film/clips';

/** The active session's unsent annotation changes, oldest first. */
export const useAnnotationStore = create<{ changes: AnnotationChange[] }>(() => ({ changes: [] }));
