import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Footnote, FootnoteCard } from '@/components/FootnoteCard';
import { IconTile } from '@/components/ui/IconTile';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMember } from '@/hooks/useMembers';
import { useViewer } from '@/hooks/useViewer';
import { joinDetails } from '@/lib/markFormat';
import type { ScreenProps } from '@/navigation/types';
import { getPlatformServices } from '@/platform/platformServices';
import { showErrorToast } from '@/stores/toastStore';

import { RecordCountCard } from './RecordCountCard';

export function DeletionReceiptScreen({ route }: ScreenProps<'DeletionReceipt'>): ReactElement {
  const { t } = useTranslation();
  const { receipt } = route.params;
  const { club } = useViewer();
  const { formatInstant } = useDateFormatter();
  const requester = useMember(receipt.requesterId);
  const number = t('childData.receipt.number', { number: receipt.number });
  const date = joinDetails(
    formatInstant(receipt.createdAt, 'dayAndYear'),
    formatInstant(receipt.createdAt, 'time'),
  );
  const requesterNote = joinDetails(
    requester && t('childData.receipt.requestedBy', { name: requester.name }),
    club.name,
  );
  const notes: Footnote[] = [
    { icon: 'personOutline', text: requesterNote },
    { icon: 'lockOutline', text: t('childData.receipt.deactivated') },
    { icon: 'info', text: t('childData.receipt.limits') },
  ];

  function shareReceipt(): void {
    const countLines = receipt.counts.map(
      ({ kind, count }) => `${t(`childData.kinds.${kind}`)}: ${count}`,
    );
    const text = [
      t('childData.receipt.heading'),
      number,
      date,
      '',
      ...countLines,
      '',
      ...notes.map((note) => note.text),
    ].join('\n');
    getPlatformServices().fileSharer.shareMessage(text).catch(showErrorToast);
  }

  return (
    <ScreenLayout
      title={t('childData.receipt.title')}
      overline={number}
      footer={
        <PrimaryButton label={t('childData.receipt.share')} icon="share" onPress={shareReceipt} />
      }
    >
      <RecordCountCard
        hue="accent"
        title={t('childData.receipt.heading')}
        subtitle={date}
        leading={<IconTile icon="checkCircle" hue="accent" size={44} />}
        counts={receipt.counts.filter(({ count }) => count > 0)}
      />
      <FootnoteCard footnotes={notes} />
    </ScreenLayout>
  );
}
