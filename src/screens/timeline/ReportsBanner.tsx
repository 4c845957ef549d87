import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

export function ReportsBanner({ replyCount }: { replyCount: number }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (replyCount === 0) return null;
  return (
    <ListCard hue="warning">
      <ListRow
        leading={<IconTile icon="flag" hue="warning" />}
        title={t('timeline.reports.banner', { count: replyCount })}
        subtitle={t('timeline.reports.staffOnly')}
        onPress={() => navigation.navigate('ReportedReplies')}
      />
    </ListCard>
  );
}
