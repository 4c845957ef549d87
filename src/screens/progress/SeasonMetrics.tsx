import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricTile } from '@/components/ui/MetricTile';
import { formatAttendedRatio } from '@/lib/attendanceSummary';
import { formatImprovement } from '@/lib/markFormat';
import { computeMeanImprovement, countRecords } from '@/lib/markSeries';

import type { Progress } from './useProgress';

export function SeasonMetrics({
  summaries,
  attendance,
}: Pick<Progress, 'summaries' | 'attendance'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MetricTile
        value={String(countRecords(summaries))}
        label={t('progress.recordCount')}
        icon="star"
        hue="personalRecord"
      />
      <MetricTile
        value={formatImprovement(computeMeanImprovement(summaries))}
        label={t('progress.meanImprovement')}
        icon="trendingUp"
        hue="accent"
      />
      {attendance && (
        <MetricTile
          value={formatAttendedRatio(attendance)}
          label={t('progress.practices')}
          icon="checkAll"
          hue="distance"
        />
      )}
    </>
  );
}
