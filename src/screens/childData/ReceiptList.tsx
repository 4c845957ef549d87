import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionReceipt } from '@/api/schema';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/lib/markFormat';

import { sumCounts } from './recordKinds';

export function ReceiptList({ receipts }: { receipts: DeletionReceipt[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useDateFormatter();
  if (receipts.length === 0) return null;
  return (
    <Section title={t('childData.receipt.listTitle')}>
      <ListCard>
        {receipts.map((receipt) => (
          <ListRow
            key={receipt.id}
            title={t('childData.receipt.number', { number: receipt.number })}
            subtitle={joinDetails(
              formatInstant(receipt.createdAt, 'dayAndYear'),
              t('childData.recordCount', { count: sumCounts(receipt.counts) }),
            )}
            leading={<IconTile icon="document" hue="accent" />}
            onPress={() => navigation.navigate('DeletionReceipt', { receipt })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
