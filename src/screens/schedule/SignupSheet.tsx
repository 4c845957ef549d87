import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useSyncStatus';

import { SignupSlotRow } from './SignupSlotRow';
import type { SignupSlots } from './useSignupSlots';

interface SignupSheetProps {
  signup: SignupSlots;
  isOpen: boolean;
  onClose: () => void;
}

export function SignupSheet({
  signup: { slots, isClosed },
  ...sheetProps
}: SignupSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const filledCount = slots.filter((slot) => slot.userId).length;
  const isReadOnly = isClosed || !isOnline;
  return (
    <BottomSheet
      {...sheetProps}
      title={t('schedule.signup.title')}
      subtitle={t('schedule.signup.filledSlots', { filledCount, count: slots.length })}
    >
      {isReadOnly && (
        <Text variant="bodySmall" color="warning">
          {t(isClosed ? 'schedule.errors.signup_closed' : 'schedule.signup.needsSignal')}
        </Text>
      )}
      <ListCard>
        {slots.map((slot) => (
          <SignupSlotRow key={slot.id} slot={slot} isReadOnly={isReadOnly} />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
