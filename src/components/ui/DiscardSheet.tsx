import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BottomSheetProps } from './BottomSheet';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps extends Pick<BottomSheetProps, 'isOpen' | 'onClose'> {
  /** Called after `onClose`. */
  onDiscard: () => void;
}

export function DiscardSheet({ onDiscard, ...sheetProps }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();

  function discardInput(): void {
    sheetProps.onClose();
    onDiscard();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      action={{ label: t('common.discard'), icon: 'delete', hue: 'danger', onPress: discardInput }}
    />
  );
}
