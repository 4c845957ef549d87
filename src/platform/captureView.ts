import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Renders a mounted view to a temporary PNG and returns its URI. */
export async function captureView(viewRef: RefObject<View | null>): Promise<string> {
  const location = await captureRef(viewRef, { format: 'png' });
  // iOS returns a path without a scheme, which expo-file-system rejects.
  return location.startsWith('/') ? `file://${location}` : location;
}
