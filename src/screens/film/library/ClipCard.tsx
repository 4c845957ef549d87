import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocalMediaImage } from '@/components/media/LocalMediaImage';
import { MediaBadge } from '@/components/media/MediaBadge';
import { MediaButton } from '@/components/media/MediaButton';
import { MediaImage } from '@/components/media/MediaImage';
import { MediaScrim } from '@/components/media/MediaScrim';
import { UploadStatus } from '@/components/media/UploadStatus';
import { VideoNotice } from '@/components/media/VideoNotice';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClipDateFormatter } from '@/hooks/useClipDateFormatter';
import { getTrackLetter, type LibraryClip } from '@/lib/film/clips';
import { joinDetails } from '@/lib/markFormat';
import { formatVideoDuration } from '@/lib/media';
import type { PendingUpload } from '@/lib/uploads';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { useClipEventTitle } from '../useClipEventTitle';
import { useClipTitleFormatter } from '../useClipTitleFormatter';

interface ClipCardProps {
  clip: LibraryClip;
  /** 0 for clip A, 1 for clip B and -1 for any other. */
  selectionIndex: number;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function ClipCard({
  clip,
  selectionIndex,
  onPress,
  onOpenMenu,
}: ClipCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useClipTitleFormatter()(clip);
  const eventTitle = useClipEventTitle(clip);
  const caption = joinDetails(
    useClipDateFormatter()(clip),
    clip.upload ? t('film.onThisPhone') : eventTitle,
    clip.sharedWith.length > 0 && t('film.library.shared'),
  );
  return (
    <View>
      <Touchable
        aria-label={`${title}, ${caption}`}
        aria-selected={selectionIndex >= 0}
        haptic="selection"
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={styles.frame}
      >
        {clip.upload ? <UploadPreview upload={clip.upload} /> : <Poster clip={clip} />}
        {selectionIndex >= 0 && (
          <View style={[StyleSheet.absoluteFill, styles.selection]}>
            <Text variant="label" color="onAccent" style={styles.letter}>
              {getTrackLetter(selectionIndex)}
            </Text>
          </View>
        )}
      </Touchable>
      <View aria-hidden style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <MediaButton icon="menu" label={t('film.library.options', { title })} onPress={onOpenMenu} />
    </View>
  );
}

export function ClipCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <View style={styles.frame} />
      <SkeletonBlock width="75%" height={12} />
      <SkeletonBlock width="50%" height={10} />
    </View>
  );
}

function Poster({ clip: { media, isComposite } }: { clip: LibraryClip }): ReactElement {
  const styles = useStyles();
  if (media.state !== 'ready') return <VideoNotice status={media.state} />;
  return (
    <>
      <MediaImage storageKey={media.storageKey} style={StyleSheet.absoluteFill} />
      <MediaBadge
        icon={isComposite ? 'play' : undefined}
        label={formatVideoDuration(media.durationMs)}
        style={styles.duration}
      />
    </>
  );
}

function UploadPreview({ upload }: { upload: PendingUpload<'clip'> }): ReactElement {
  const [file] = upload.files;
  return (
    <>
      {file && <LocalMediaImage file={file} style={StyleSheet.absoluteFill} />}
      <MediaScrim>
        <UploadStatus upload={upload} isOverlay />
      </MediaScrim>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: RADII.control,
    backgroundColor: colors.skeleton,
    overflow: 'hidden',
  },
  duration: { right: 6, bottom: 6 },
  selection: {
    alignItems: 'flex-start',
    borderRadius: RADII.control,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  letter: {
    top: -3,
    left: -3,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderBottomRightRadius: RADII.smallTile,
    backgroundColor: colors.accent,
  },
  texts: { paddingVertical: 5, paddingHorizontal: 2 },
  skeleton: { gap: 7 },
}));
