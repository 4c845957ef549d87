import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCardCell } from '@/components/ui/ListCardCell';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useSessionRenewal } from '@/hooks/useSessionRenewal';
import { useConnectionState } from '@/hooks/useSyncStatus';
import { type UnsentChange, useUnsentChanges } from '@/hooks/useUnsentChanges';
import { useSyncStore } from '@/stores/syncStore';
import { showErrorToast } from '@/stores/toastStore';

import { discardFailedChange, flushQueues, retryAllChanges, retryChanges } from './changeActions';
import { FailedChangeCard } from './FailedChangeCard';
import { LastSyncCaption } from './LastSyncCaption';
import { PendingChangeRow } from './PendingChangeRow';
import { SyncSummaryCard } from './SyncSummaryCard';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { failed, waiting } = useUnsentChanges();
  const [discardedChange, setDiscardedChange] = useState<UnsentChange | null>(null);
  const sections = [
    { key: 'failed' as const, data: failed },
    { key: 'waiting' as const, data: waiting },
  ].filter(({ data }) => data.length > 0);

  function confirmDiscard(): void {
    if (discardedChange) discardFailedChange(discardedChange).catch(showErrorToast);
    setDiscardedChange(null);
  }

  return (
    <ScreenLayout title={t('more.syncStatus')} isScrollable={false} footer={<SyncAction />}>
      <SectionList
        sections={sections}
        keyExtractor={(change) => change.id}
        stickySectionHeadersEnabled={false}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={SyncSummaryCard}
        ListFooterComponent={LastSyncCaption}
        renderSectionHeader={({ section: { key, data } }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader
              title={`${t(`sync.sections.${key}`)} · ${data.length}`}
              trailing={
                key === 'failed' &&
                data.length > 1 && (
                  <TextButton
                    label={t('sync.retryAll')}
                    onPress={() => retryAllChanges(data).catch(showErrorToast)}
                  />
                )
              }
            />
          </View>
        )}
        renderItem={({ item, index, section }) =>
          section.key === 'failed' ? (
            <FailedChangeCard
              change={item}
              onRetry={() => retryChanges([item]).catch(showErrorToast)}
              onDiscard={() => setDiscardedChange(item)}
            />
          ) : (
            <ListCardCell isFirst={index === 0} isLast={index === section.data.length - 1}>
              <PendingChangeRow change={item} />
            </ListCardCell>
          )
        }
      />
      <ConfirmSheet
        isOpen={discardedChange !== null}
        onClose={() => setDiscardedChange(null)}
        title={t('sync.discardTitle')}
        message={t('sync.discardMessage')}
        action={{
          label: t('common.discard'),
          icon: 'delete',
          hue: 'danger',
          onPress: confirmDiscard,
        }}
      />
    </ScreenLayout>
  );
}

function SyncAction(): ReactElement {
  const { t } = useTranslation();
  const renewSession = useSessionRenewal();
  const isSyncing = useSyncStore((state) => state.isSyncing);
  return useConnectionState() === 'expired' ? (
    <PrimaryButton label={t('sync.signInAgain')} icon="arrowForward" onPress={renewSession} />
  ) : (
    <PrimaryButton
      label={t('sync.syncNow')}
      icon="sync"
      isSubmitting={isSyncing}
      onPress={() => flushQueues().catch(showErrorToast)}
    />
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingTop: 12 } });
