import { Image, type ImageContentFit } from 'expo-image';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getMediaSource } from '@/api/media';
import type { MediaVariant } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { useReviewedChildId } from '@/hooks/useReviewedChildId';
import { useSession } from '@/hooks/useSession';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { computeRetryDelayMs } from '@/lib/backoff';
import { DURATIONS_MS } from '@/theme/motion';

interface MediaImageProps {
  /** Names a file whose state is `ready`. */
  storageKey: string;
  variant?: MediaVariant;
  contentFit?: ImageContentFit;
  blurRadius?: number;
  /** False for an image that is layered over another one. */
  hasErrorIcon?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A stored picture, fetched with the session token and cached on disk. A failed load is retried. */
export function MediaImage({
  storageKey,
  variant = 'preview',
  contentFit = 'cover',
  blurRadius,
  hasErrorIcon = true,
  style,
}: MediaImageProps): ReactElement {
  const { token, club } = useSession();
  const childId = useReviewedChildId();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => ({
      ...getMediaSource(token, storageKey, variant, childId),
      cacheKey: `${club.id}/${storageKey}/${variant}`,
    }),
    [token, club.id, storageKey, variant, childId],
  );

  useEffect(() => {
    if (!hasFailed || !isOnline) return;
    const timeoutId = setTimeout(
      () => {
        setHasFailed(false);
        setAttemptCount(attemptCount + 1);
      },
      computeRetryDelayMs(attemptCount, Math.random()),
    );
    return () => clearTimeout(timeoutId);
  }, [hasFailed, isOnline, attemptCount]);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {hasFailed ? (
        hasErrorIcon && <Icon name="offline" size={28} color="controlBorder" />
      ) : (
        <Image
          source={source}
          contentFit={contentFit}
          blurRadius={blurRadius}
          cachePolicy="memory-disk"
          // The full variant is zoomed, so it keeps more pixels than its view has.
          allowDownscaling={variant !== 'full'}
          transition={DURATIONS_MS.fade}
          style={StyleSheet.absoluteFill}
          onError={() => setHasFailed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
