import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { REACTION_EMOJIS } from '@/lib/timeline';

import { AuthorHeader } from './AuthorHeader';
import { MediaCarousel } from './MediaCarousel';
import { ReactionChip } from './ReactionChip';

interface PostCardProps {
  post: Post;
  /** A control beside the reactions. */
  action?: ReactNode;
  children?: ReactNode;
}

export function PostCard({ post, action, children }: PostCardProps): ReactElement {
  return (
    <Card testID="post" style={styles.card}>
      <View style={styles.content}>
        <AuthorHeader
          author={post.author}
          createdAt={post.createdAt}
          isAnnouncement={post.isAnnouncement}
        />
        {post.body !== '' && <Text selectable>{post.body}</Text>}
        <MediaCarousel post={post} />
      </View>
      <View style={styles.actions}>
        {REACTION_EMOJIS.map((emoji) => (
          <ReactionChip key={emoji} post={post} emoji={emoji} />
        ))}
        <View style={styles.trailingAction}>{action}</View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 12, paddingHorizontal: 14, paddingBottom: 6 },
  content: { gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  trailingAction: { marginLeft: 'auto' },
});
