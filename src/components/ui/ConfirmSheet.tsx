import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { PrimaryButton, type PrimaryButtonProps } from './PrimaryButton';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'children' | 'hasList'> {
  message: string;
  /** Its `onPress` decides when the sheet closes. */
  action: PrimaryButtonProps;
  cancelLabel?: string;
  error?: string;
}

export function ConfirmSheet({
  message,
  action,
  cancelLabel,
  error,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      <InlineError message={error} />
      <PrimaryButton {...action} />
      <Button label={cancelLabel ?? t('common.cancel')} onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
