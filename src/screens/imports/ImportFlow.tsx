import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { RADII } from '@/theme/layout';

import { FileErrorState } from './FileErrorState';
import type { ImportDraft } from './useImportDraft';

interface ImportFlowProps<Choices, Preview, Result> {
  title: string;
  draft: ImportDraft<Choices, Preview, Result>;
  introduction: ReactNode;
  /** Replaces the message for a failed preview that a choice can fix. */
  errorQuestion?: ReactNode;
  renderPreview: (preview: Preview) => ReactNode;
  renderFooter: (preview: Preview) => ReactNode;
  renderResult: (result: Result) => ReactNode;
}

/** The steps that both imports share: choose a file, check its preview, confirm. */
export function ImportFlow<Choices, Preview, Result>({
  title,
  draft,
  introduction,
  errorQuestion,
  renderPreview,
  renderFooter,
  renderResult,
}: ImportFlowProps<Choices, Preview, Result>): ReactElement {
  const { t } = useTranslation();
  const result = draft.importMutation.data;
  const preview = result === undefined ? draft.previewQuery.data : undefined;

  function renderStep(): ReactNode {
    if (result !== undefined) return renderResult(result);
    if (preview !== undefined) return renderPreview(preview);
    if (draft.documents.length === 0) return introduction;
    if (draft.previewQuery.isError) return errorQuestion || <FileErrorState draft={draft} />;
    return (
      <Skeleton>
        <SkeletonBlock height={116} radius={RADII.hero} />
        <SkeletonRows rowCount={6} />
      </Skeleton>
    );
  }

  return (
    <>
      <ScreenLayout
        title={title}
        overline={preview === undefined ? undefined : t('rosterImport.file.preview')}
        isScrollable={preview === undefined}
        footer={preview !== undefined && renderFooter(preview)}
      >
        {renderStep()}
      </ScreenLayout>
      <DiscardGuard hasUnsavedInput={draft.hasChangedChoices && result === undefined} />
    </>
  );
}
