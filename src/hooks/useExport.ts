import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodedError } from '@/api/errors';
import type { ExportContext } from '@/lib/export/context';
import { showErrorToast } from '@/stores/toastStore';

import { useLocale } from './useLocale';
import { useViewer } from './useViewer';

interface Exporter {
  isExporting: boolean;
  /** Runs one export at a time. It shows a failure as a toast and never rejects. */
  runExport: (shareFile: (context: ExportContext) => Promise<void>) => Promise<void>;
}

export function useExport(): Exporter {
  const { t } = useTranslation();
  const locale = useLocale();
  const { club, canSee } = useViewer();
  const [isExporting, setIsExporting] = useState(false);
  return {
    isExporting,
    async runExport(shareFile) {
      if (isExporting) return;
      setIsExporting(true);
      // Building a large file blocks the JavaScript thread, so the spinner is rendered first.
      await new Promise(requestAnimationFrame);
      try {
        await shareFile({ t, locale, club, canSee });
      } catch (cause) {
        showErrorToast(new CodedError('export_failed', 'The export was not shared', { cause }));
      }
      setIsExporting(false);
    },
  };
}
