import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MediaPickerState } from '@/hooks/useMediaPicker';
import type { PickerSource } from '@/platform/mediaTypes';
import { showErrorToast } from '@/stores/toastStore';

/** Explains the permission that `picker` was refused, and links to the system settings. */
export function PermissionDeniedSheet({ picker }: { picker: MediaPickerState }): ReactElement {
  const { t } = useTranslation();
  const { deniedSource, clearDeniedSource } = picker;
  // The last source stays on screen while the sheet closes.
  const [source, setSource] = useState<PickerSource>('camera');
  if (deniedSource !== null && deniedSource !== source) setSource(deniedSource);

  function handleOpenSettings(): void {
    clearDeniedSource();
    openSettings().catch(showErrorToast);
  }

  return (
    <BottomSheet
      isOpen={deniedSource !== null}
      onClose={clearDeniedSource}
      title={t('media.permission.sheetTitle')}
    >
      <EmptyState
        hue="warning"
        icon={source === 'camera' ? 'camera' : 'images'}
        title={t(`media.permission.${source}.title`)}
        message={t(`media.permission.${source}.message`)}
        action={{
          label: t('media.permission.openSettings'),
          icon: 'settings',
          onPress: handleOpenSettings,
        }}
      />
    </BottomSheet>
  );
}
