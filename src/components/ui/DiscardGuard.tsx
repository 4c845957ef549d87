import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before a back button or swipe removes the screen. A form passes
 * `form.dirty && !form.isSubmitting`, so that leaving from its submit handler asks nothing.
 */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function discardInput(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      action={{ label: t('common.discard'), icon: 'delete', hue: 'danger', onPress: discardInput }}
    />
  );
}
