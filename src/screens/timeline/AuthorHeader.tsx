import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimelineAuthor } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

import { useTimestampLabel } from './useTimestampLabel';

interface AuthorHeaderProps {
  author: TimelineAuthor;
  createdAt: string;
  isAnnouncement?: boolean;
}

export function AuthorHeader({
  author,
  createdAt,
  isAnnouncement,
}: AuthorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const timestampLabel = useTimestampLabel(createdAt);
  return (
    <View style={styles.header}>
      <Avatar name={author.name} hue={author.group} />
      <View style={styles.details}>
        <View accessible style={styles.names}>
          <Text variant="bodySemibold">{author.name}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`common.roles.${author.role}`)} · {timestampLabel}
          </Text>
        </View>
        {isAnnouncement && (
          <View>
            <Badge hue="hurdles" icon="announcement" label={t('timeline.announcement')} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  names: { flexGrow: 1, flexShrink: 1 },
});
