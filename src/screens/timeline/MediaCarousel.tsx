import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Media, Post } from '@/api/schema';
import { MediaBadge } from '@/components/media/MediaBadge';
import { MediaImage } from '@/components/media/MediaImage';
import { VideoNotice } from '@/components/media/VideoNotice';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatVideoDuration } from '@/lib/media';
import { getFrameAspectRatio } from '@/lib/timeline';
import { applyOpacity } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { MAX_CONTENT_WIDTH, RADII } from '@/theme/layout';

import { Pager } from './Pager';

// Leaves room for a post's text and reactions around a portrait picture in a wide window.
const MAX_WINDOW_HEIGHT_FRACTION = 0.7;

export function MediaCarousel({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [activeIndex, setActiveIndex] = useState(0);
  const [firstMedia] = post.media;
  const { width, height } = useWindowDimensions();
  const total = post.media.length;

  function renderPage(media: Media, index: number): ReactElement {
    if (media.state !== 'ready') return <VideoNotice status={media.state} />;
    return (
      <Touchable
        aria-label={t(`timeline.open.${media.kind}`, { number: index + 1, total })}
        style={styles.page}
        onPress={() => navigation.navigate('MediaViewer', { postId: post.id, initialIndex: index })}
      >
        <MediaImage storageKey={media.storageKey} style={StyleSheet.absoluteFill} />
        {media.kind === 'video' && (
          <>
            <View style={styles.playCircle}>
              <Icon name="play" size={26} color="onMedia" />
            </View>
            <MediaBadge
              icon="play"
              label={formatVideoDuration(media.durationMs)}
              style={styles.duration}
            />
          </>
        )}
      </Touchable>
    );
  }

  if (!firstMedia) return null;
  const minAspectRatio = Math.min(width, MAX_CONTENT_WIDTH) / (height * MAX_WINDOW_HEIGHT_FRACTION);
  const aspectRatio = Math.max(getFrameAspectRatio(firstMedia), minAspectRatio);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Pager
        items={post.media}
        activeIndex={activeIndex}
        onActiveIndexChange={setActiveIndex}
        renderPage={renderPage}
      />
      {total > 1 && <MediaBadge label={`${activeIndex + 1} / ${total}`} style={styles.counter} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    width: '100%',
    borderRadius: RADII.control,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playCircle: {
    width: 56,
    height: 56,
    paddingLeft: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(colors.mediaBackground, 0.7),
  },
  duration: { top: 8, left: 8 },
  counter: { top: 8, right: 8 },
}));
