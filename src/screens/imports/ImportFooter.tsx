import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { Text } from '@/components/ui/Text';

import type { ImportDraft } from './useImportDraft';

interface ImportFooterProps<Choices, Preview, Result> {
  draft: ImportDraft<Choices, Preview, Result>;
  /** Undefined if the preview has nothing to store. */
  actionLabel: string | undefined;
  /** The rows that the import leaves out unless they are corrected. */
  omittedRowCount: number;
  blockingReason?: string;
}

export function ImportFooter<Choices, Preview, Result>({
  draft,
  actionLabel,
  omittedRowCount,
  blockingReason,
}: ImportFooterProps<Choices, Preview, Result>): ReactElement {
  const { t } = useTranslation();
  const omissionNote =
    omittedRowCount > 0 ? ` ${t('rosterImport.file.omittedRows', { count: omittedRowCount })}` : '';
  return (
    <View style={styles.footer}>
      <Divider />
      <Text variant="caption" color="textSecondary" align="center">
        {blockingReason ?? t('rosterImport.file.confirmNote') + omissionNote}
      </Text>
      <PrimaryButton
        testID="import-confirm"
        label={actionLabel ?? t('rosterImport.file.nothingToImport')}
        icon="check"
        isDisabled={actionLabel === undefined || blockingReason !== undefined}
        // Until the preview shows the latest choice, it does not say what confirming would store.
        isSubmitting={draft.importMutation.isPending || draft.previewQuery.isFetching}
        onPress={draft.importMutation.mutate}
      />
    </View>
  );
}

// The negative margin puts the divider at the edge under which the list scrolls.
const styles = StyleSheet.create({ footer: { gap: 8, marginTop: -8 } });
