import { create } from 'zustand';

import { getErrorMessage } from '@/api/errors';
import { playHaptic } from '@/platform/haptics';

const TOAST_DURATION_MS = 6000;

interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

let hideTimeoutId: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: ToastContent): void {
  clearTimeout(hideTimeoutId);
  hideTimeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  playHaptic('error');
  showToast({ message: getErrorMessage(error), isError: true });
}

export function hideToast(): void {
  clearTimeout(hideTimeoutId);
  useToastStore.setState({ toast: null });
}
