import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { PostCard } from './PostCard';

/** A post with its latest replies. Its reply field opens the post with the keyboard up. */
export const FeedPost = memo(function FeedPost({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasReplies = post.replyCount > 0;

  function openPost(isReplying: boolean): void {
    navigation.navigate('PostDetail', { postId: post.id, isReplying });
  }

  return (
    <PostCard
      post={post}
      action={
        <TextButton
          label={
            hasReplies ? t('timeline.replyCount', { count: post.replyCount }) : t('timeline.reply')
          }
          style={styles.repliesButton}
          onPress={() => openPost(!hasReplies)}
        />
      }
    >
      {hasReplies && (
        <View style={styles.replies}>
          <Divider />
          {post.latestReplies.map(({ id, author, body }) => (
            <View key={id} accessible style={styles.reply}>
              <Avatar name={author.name} hue={author.group} size={30} />
              <View style={styles.fill}>
                <Text variant="label">{author.name}</Text>
                <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
                  {body}
                </Text>
              </View>
            </View>
          ))}
          <Touchable style={styles.replyField} onPress={() => openPost(true)}>
            <Text color="textSecondary" style={styles.fill}>
              {t('timeline.writeReply')}
            </Text>
            <Icon name="send" color="accent" />
          </Touchable>
        </View>
      )}
    </PostCard>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  repliesButton: { justifyContent: 'flex-end' },
  replies: { gap: 9, paddingBottom: 8 },
  reply: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  replyField: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
}));
