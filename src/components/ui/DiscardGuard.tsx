import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

/**
 * Asks before a back button or swipe removes the screen. A form passes
 * `form.dirty && !form.isSubmitting`, so that leaving from its submit handler asks nothing.
 */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    <DiscardSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
