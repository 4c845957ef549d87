import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function MissingMarkScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('marks.mark')}>
      <EmptyState
        icon="ruler"
        hue="neutral"
        title={t('marks.missingTitle')}
        message={t('marks.missingMessage')}
      />
    </ScreenLayout>
  );
}
