import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Media } from '@/api/schema';
import { getPostQuery } from '@/api/timeline';
import { MediaImage } from '@/components/media/MediaImage';
import { VideoNotice } from '@/components/media/VideoNotice';
import { QueryBoundary } from '@/components/QueryBoundary';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsLandscapePhone } from '@/hooks/useIsTablet';
import type { ScreenProps } from '@/navigation/types';
import { DARK_THEME } from '@/theme/colors';
import { PHONE_GUTTER } from '@/theme/layout';
import { ThemeContext } from '@/theme/ThemeContext';

import { AuthorHeader } from './AuthorHeader';
import { Pager } from './Pager';
import { ViewerVideo } from './ViewerVideo';
import { ZoomablePhoto } from './ZoomablePhoto';

/** Shows the photos and videos of a post on a dark ground in both themes. */
export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useQuery(getPostQuery(route.params.postId));
  const [activeIndex, setActiveIndex] = useState(route.params.initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const isLandscapePhone = useIsLandscapePhone();
  const post = query.data;
  const total = post?.media.length ?? 0;

  function renderPage(media: Media, index: number): ReactElement {
    if (media.state !== 'ready') return <VideoNotice status={media.state} />;
    if (media.kind === 'photo')
      return (
        <ZoomablePhoto
          media={media}
          label={t('timeline.viewer.photo', { number: index + 1, total })}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
        />
      );
    return index === activeIndex ? (
      <ViewerVideo storageKey={media.storageKey} />
    ) : (
      <MediaImage storageKey={media.storageKey} contentFit="contain" style={styles.fill} />
    );
  }

  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.screen}>
        <View style={styles.toolbar}>
          <IconButton
            icon="close"
            label={t('common.close')}
            style={styles.closeButton}
            onPress={navigation.goBack}
          />
          {total > 1 && (
            <>
              <IconButton
                icon="back"
                label={t('timeline.viewer.previous')}
                isDisabled={isZoomed || activeIndex === 0}
                onPress={() => setActiveIndex(activeIndex - 1)}
              />
              <Text aria-live="polite" variant="numeralS">
                {activeIndex + 1} / {total}
              </Text>
              <IconButton
                icon="chevronRight"
                label={t('timeline.viewer.next')}
                isDisabled={isZoomed || activeIndex === total - 1}
                onPress={() => setActiveIndex(activeIndex + 1)}
              />
            </>
          )}
        </View>
        <View style={styles.fill}>
          <QueryBoundary query={query} errorTitle={t('timeline.postLoadFailed')} skeleton={null}>
            {({ media }) => (
              <Pager
                items={media}
                activeIndex={activeIndex}
                onActiveIndexChange={setActiveIndex}
                isScrollEnabled={!isZoomed}
                renderPage={renderPage}
              />
            )}
          </QueryBoundary>
        </View>
        {post && !isLandscapePhone && (
          <View style={styles.caption}>
            <AuthorHeader author={post.author} createdAt={post.createdAt} />
            {post.body !== '' && <Text numberOfLines={2}>{post.body}</Text>}
          </View>
        )}
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_THEME.colors.mediaBackground },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PHONE_GUTTER,
    paddingVertical: 8,
  },
  closeButton: { marginRight: 'auto' },
  caption: { gap: 8, padding: PHONE_GUTTER },
  fill: { flex: 1 },
});
