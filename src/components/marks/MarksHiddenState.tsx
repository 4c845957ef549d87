import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

/** For a screen whose whole content the visibility matrix hides. */
export function MarksHiddenState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="eyeOff"
      hue="neutral"
      title={t('marks.hiddenTitle')}
      message={t('marks.hiddenMessage')}
    />
  );
}
