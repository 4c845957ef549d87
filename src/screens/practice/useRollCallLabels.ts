import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceStatus, TrainingGroup } from '@/api/schema';

export interface RollCallLabels {
  statuses: Record<AttendanceStatus | 'unmarked', string>;
  groups: Record<TrainingGroup, string>;
}

/** Translates the texts of the rows once for the whole list. */
export function useRollCallLabels(): RollCallLabels {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      statuses: t('practice.statuses', { returnObjects: true }),
      groups: t('common.groups', { returnObjects: true }),
    }),
    [t],
  );
}
