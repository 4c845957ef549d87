import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteRenderJob } from '@/api/renders';
import type { RenderJob } from '@/api/schema';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showErrorToast } from '@/stores/toastStore';

import { useClipTitleFormatter } from '../useClipTitleFormatter';

interface RemoveJobSheetProps {
  job: RenderJob;
  isOpen: boolean;
  onClose: () => void;
}

export function RemoveJobSheet({ job, ...sheetProps }: RemoveJobSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatTitle = useClipTitleFormatter();

  function removeJob(): void {
    sheetProps.onClose();
    deleteRenderJob(job.id).catch(showErrorToast);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('film.jobs.removeTitle')}
      subtitle={formatTitle(job)}
      message={t('film.jobs.removeMessage')}
      action={{ label: t('common.remove'), icon: 'delete', hue: 'danger', onPress: removeJob }}
    />
  );
}
