import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/stores/toastStore';

export type TimelineAction = 'discardPost' | 'removePost' | 'removeReply' | 'reportReply';

interface ConfirmActionSheetProps {
  action: TimelineAction;
  isOpen: boolean;
  onClose: () => void;
  /** If it rejects, the sheet stays open and shows the error. */
  onConfirm: () => Promise<void>;
}

export function ConfirmActionSheet({
  action,
  isOpen,
  onClose,
  onConfirm,
}: ConfirmActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: onConfirm,
    onSuccess() {
      onClose();
      showToast({ message: t(`timeline.${action}.done`) });
    },
  });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => {
        mutation.reset();
        onClose();
      }}
      title={t(`timeline.${action}.title`)}
      message={t(`timeline.${action}.message`)}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      action={{
        label: t(`timeline.${action}.action`),
        icon: action === 'reportReply' ? 'flag' : 'delete',
        hue: 'danger',
        isSubmitting: mutation.isPending,
        onPress: () => mutation.mutate(),
      }}
    />
  );
}
