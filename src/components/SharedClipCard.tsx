import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SharedClip } from '@/api/schema';
import { useClipDateFormatter } from '@/hooks/useClipDateFormatter';
import { useMember } from '@/hooks/useMembers';
import { useViewer } from '@/hooks/useViewer';
import { formatVideoDuration } from '@/lib/media';
import { getFirstName } from '@/lib/names';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { MediaBadge } from './media/MediaBadge';
import { MediaImage } from './media/MediaImage';
import { Badge } from './ui/Badge';
import { Card } from './ui/Card';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

/** A clip in an athlete's Locker. A tap plays it. */
export function SharedClipCard({ sharedClip }: { sharedClip: SharedClip }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatClipDate = useClipDateFormatter();
  const { clip, athleteId, isRead, isSharedWithOthers } = sharedClip;
  const name = getFirstName(useMember(athleteId)?.name ?? '');
  const recipient = useViewer().user.id === athleteId ? 'viewer' : 'child';
  return (
    <Touchable onPress={() => navigation.navigate('ClipPlayer', { clipId: clip.id, athleteId })}>
      <Card style={styles.card}>
        <View style={styles.poster}>
          {clip.media.state === 'ready' && (
            <MediaImage storageKey={clip.media.storageKey} style={StyleSheet.absoluteFill} />
          )}
          <MediaBadge
            icon="play"
            label={formatVideoDuration(clip.media.durationMs)}
            style={styles.duration}
          />
        </View>
        <View style={styles.texts}>
          <View style={styles.header}>
            <Text variant="overline" color="relays">
              {t('film.clip')}
            </Text>
            {!isRead && <Badge label={t('film.unread')} hue="accent" />}
          </View>
          <Text variant="bodySemibold" numberOfLines={2}>
            {clip.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatClipDate(clip)}
          </Text>
          <View style={styles.audience}>
            <Icon name={isSharedWithOthers ? 'members' : 'lock'} size={13} color="textSecondary" />
            <Text variant="caption" color="textSecondary" style={styles.audienceText}>
              {t(`film.audience.${recipient}.${isSharedWithOthers ? 'withOthers' : 'alone'}`, {
                name,
              })}
            </Text>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', gap: 12, padding: 8, paddingRight: 14 },
  poster: {
    width: '43%',
    maxWidth: 200,
    minHeight: 120,
    borderRadius: RADII.control,
    backgroundColor: colors.mediaBackground,
    overflow: 'hidden',
  },
  duration: { top: 6, left: 6 },
  texts: { flex: 1, justifyContent: 'center', gap: 4 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 24,
  },
  audience: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  audienceText: { flexShrink: 1 },
}));
