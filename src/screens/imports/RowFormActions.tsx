import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PrimaryButton } from '@/components/ui/PrimaryButton';

interface RowFormActionsProps {
  isSkipped: boolean;
  saveLabel?: string;
  onSave: () => void;
  onSkip: () => void;
}

export function RowFormActions({
  isSkipped,
  saveLabel,
  onSave,
  onSkip,
}: RowFormActionsProps): ReactElement {
  const { t } = useTranslation();
  if (isSkipped)
    return (
      <PrimaryButton label={t('rosterImport.file.includeRow')} icon="check" onPress={onSave} />
    );
  return (
    <ButtonRow>
      <Button label={t('rosterImport.file.skipRow')} onPress={onSkip} />
      <PrimaryButton label={saveLabel ?? t('common.save')} icon="check" onPress={onSave} />
    </ButtonRow>
  );
}
