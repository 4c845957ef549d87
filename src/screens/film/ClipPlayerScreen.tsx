import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { markClipRead } from '@/api/clips';
import { isNetworkError } from '@/api/errors';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Text } from '@/components/ui/Text';
import { useClipDateFormatter } from '@/hooks/useClipDateFormatter';
import { useMembersById } from '@/hooks/useMembers';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useViewer } from '@/hooks/useViewer';
import type { LibraryClip } from '@/lib/film/clips';
import { DEFAULT_ALIGNMENT, type Size } from '@/lib/film/geometry';
import { fitFrame } from '@/lib/film/paneLayout';
import type { ScreenProps } from '@/navigation/types';
import { showErrorToast } from '@/stores/toastStore';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { ClipLoadingScreen } from './ClipLoadingScreen';
import { AnnotationLayer } from './playback/AnnotationLayer';
import { ClipVideo } from './playback/ClipVideo';
import { PlaybackProvider } from './playback/PlaybackProvider';
import { StageLayout } from './playback/StageLayout';
import { TimeBadge } from './playback/TimeBadge';
import { ShareClipSheet } from './ShareClipSheet';
import { useClip } from './useClip';
import { useClipTitleFormatter } from './useClipTitleFormatter';

export function ClipPlayerScreen({ route }: ScreenProps<'ClipPlayer'>): ReactElement {
  const { t } = useTranslation();
  const { clipId, athleteId = '' } = route.params;
  const { clip, query } = useClip(clipId);
  const isOnline = useIsOnline();
  const isUnread = clip?.sharedWith.includes(athleteId) && !clip.watchedBy.includes(athleteId);

  useEffect(() => {
    if (!isUnread || !isOnline) return;
    markClipRead(clipId, athleteId).catch((error: unknown) => {
      // Without a connection the video does not play either, so the clip is still unread.
      if (!isNetworkError(error)) showErrorToast(error);
    });
  }, [clipId, athleteId, isUnread, isOnline]);

  return clip ? (
    <ClipPlayer key={clip.id} clip={clip} />
  ) : (
    <ClipLoadingScreen title={t('film.clip')} query={query} />
  );
}

export function ClipPlayer({ clip }: { clip: LibraryClip }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isStaff, canSee } = useViewer();
  const formatTitle = useClipTitleFormatter();
  const formatClipDate = useClipDateFormatter();
  const [isSharing, setIsSharing] = useState(false);
  const [stage, setStage] = useState<Size>();
  const canShare = isStaff && canSee('clips') && !clip.upload;

  function renderVideo(pane: Size): ReactElement {
    const paneProps = { trackIndex: 0, alignment: DEFAULT_ALIGNMENT, pane };
    return (
      <View style={styles.frame}>
        <ClipVideo clip={clip} {...paneProps}>
          <AnnotationLayer annotations={clip.annotations} {...paneProps} />
        </ClipVideo>
        <TimeBadge trackIndex={0} />
      </View>
    );
  }

  return (
    <ScreenLayout
      title={clip.title}
      overline={formatTitle({ athleteId: clip.athleteId, title: formatClipDate(clip) })}
      isScrollable={false}
      isFullWidth
      actions={
        canShare && (
          <IconButton
            icon="share"
            hue="accent"
            label={t('common.share')}
            onPress={() => setIsSharing(true)}
          />
        )
      }
    >
      <PlaybackProvider clips={[clip]}>
        <StageLayout
          clips={[clip]}
          onStageLayout={setStage}
          videos={stage && renderVideo(fitFrame(clip.media, stage))}
        >
          {canShare && <ShareSummary clip={clip} />}
        </StageLayout>
      </PlaybackProvider>
      {canShare && (
        <ShareClipSheet clip={clip} isOpen={isSharing} onClose={() => setIsSharing(false)} />
      )}
    </ScreenLayout>
  );
}

function ShareSummary({ clip }: { clip: LibraryClip }): ReactElement {
  const { t } = useTranslation();
  const membersById = useMembersById();
  const names = clip.sharedWith.map((athleteId) => {
    const name = membersById.get(athleteId)?.name ?? '';
    return clip.watchedBy.includes(athleteId) ? t('film.share.watched', { name }) : name;
  });
  return (
    <Text variant="caption" color="textSecondary" align="center" numberOfLines={3}>
      {names.length > 0
        ? t('film.share.sharedWith', { names: names.join(', ') })
        : t('film.share.notShared')}
    </Text>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    borderRadius: RADII.control,
    backgroundColor: colors.controlBorder,
    overflow: 'hidden',
  },
}));
