import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorCode, getErrorMessage } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { joinDetails } from '@/lib/markFormat';

import type { ImportDraft } from './useImportDraft';

const REQUIRED_COLUMNS = ['name', 'email', 'role', 'athlete', 'event', 'mark'] as const;
const RETRYABLE_CODES = ['network', 'unknown', 'internal_error'];

export function listMissingColumns(error: unknown): (typeof REQUIRED_COLUMNS)[number][] {
  return error instanceof ApiError
    ? REQUIRED_COLUMNS.filter((column) => column in error.fields)
    : [];
}

/** Returns the number in a field name such as "file.2" or "row.14". */
function getFieldNumber(error: unknown, prefix: 'file.' | 'row.'): number | undefined {
  const fieldNames = error instanceof ApiError ? Object.keys(error.fields) : [];
  const fieldName = fieldNames.find((name) => name.startsWith(prefix));
  return fieldName === undefined ? undefined : Number(fieldName.slice(prefix.length));
}

interface FileErrorStateProps {
  draft: Pick<ImportDraft, 'documents' | 'previewQuery' | 'pickDocuments' | 'removeDocument'>;
}

export function FileErrorState({ draft }: FileErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { documents, previewQuery } = draft;
  const { error } = previewQuery;
  if (RETRYABLE_CODES.includes(getErrorCode(error))) {
    return (
      <ErrorState
        title={t('rosterImport.file.sendFailed')}
        error={error}
        onRetry={() => void previewQuery.refetch()}
      />
    );
  }

  const fileIndex = documents.length === 1 ? 0 : getFieldNumber(error, 'file.');
  const document = fileIndex === undefined ? undefined : documents[fileIndex];
  const rowNumber = getFieldNumber(error, 'row.');
  const columns = listMissingColumns(error).map((column) => t(`rosterImport.columns.${column}`));
  return (
    <EmptyState
      hue="danger"
      icon="documentOutline"
      title={t('rosterImport.file.unreadable')}
      message={
        columns.length > 0
          ? t('rosterImport.file.missingColumns', {
              count: columns.length,
              columns: columns.join(', '),
            })
          : getErrorMessage(error)
      }
      action={{
        label: t('rosterImport.file.chooseAnother'),
        icon: 'document',
        onPress: draft.pickDocuments,
      }}
    >
      <Text variant="bodySmall" color="textSecondary" align="center">
        {joinDetails(
          document?.name,
          rowNumber !== undefined && t('rosterImport.file.rowNumber', { rowNumber }),
          t('rosterImport.file.nothingImported'),
        )}
      </Text>
      {document && documents.length > 1 && (
        <TextButton
          label={t('rosterImport.file.continueWithout')}
          onPress={() => draft.removeDocument(document)}
        />
      )}
    </EmptyState>
  );
}
