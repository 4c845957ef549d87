import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsRowPending } from '@/hooks/useSyncStatus';

import { Icon } from './ui/Icon';

/** Renders a cloud while the row has a change that the server has not acknowledged. */
export function PendingIcon({ rowId }: { rowId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsRowPending(rowId)) return null;
  return (
    <View role="img" aria-label={t('marks.pending')}>
      <Icon name="uploadOutline" size={15} color="textSecondary" />
    </View>
  );
}
