import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useVideoSource } from '@/hooks/useVideoSource';
import { showErrorToast } from '@/stores/toastStore';
import { useTheme } from '@/theme/ThemeContext';

/** Plays a stored video with the system's controls, while its screen is in front. */
export function ViewerVideo({ storageKey }: { storageKey: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const { source, isError, retry } = useVideoSource(storageKey);
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (source && isFocused) player.play();
    else player.pause();
  }, [player, source, isFocused]);

  function reloadVideo(): void {
    if (isError) retry();
    else player.replaceAsync(source).catch(showErrorToast);
  }

  if (isError || (source && status === 'error'))
    return (
      <EmptyState
        hue="danger"
        icon="offline"
        title={t('media.videoLoadFailed')}
        message={t('common.errors.network')}
        action={{ label: t('common.tryAgain'), icon: 'retry', onPress: reloadVideo }}
      />
    );
  return (
    <>
      {source && (
        <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />
      )}
      {(!source || status === 'loading') && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.onMedia}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  spinner: { pointerEvents: 'none' },
});
