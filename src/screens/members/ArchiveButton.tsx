import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { setMemberArchived } from '@/services/clubAdministration';
import { showErrorToast, showToast } from '@/stores/toastStore';

/** Archiving asks first, because restoring does not bring back the sessions that it ends. */
export function ArchiveButton({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { name } = member;
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: setArchived, isPending } = useMutation({
    mutationFn: (isArchived: boolean) => setMemberArchived(member.id, isArchived),
    onSuccess: (_, isArchived) =>
      showToast({
        message: t(isArchived ? 'members.archive.done' : 'members.archive.restored', { name }),
      }),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });
  return (
    <>
      {member.isArchived ? (
        <PrimaryButton
          label={t('members.archive.restore')}
          icon="undo"
          isSubmitting={isPending}
          onPress={() => setArchived(false)}
        />
      ) : (
        <Button
          label={t('members.archive.open')}
          icon="archive"
          hue="danger"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('members.archive.title', { name })}
        message={t('members.archive.message')}
        action={{
          label: t('members.archive.confirm'),
          icon: 'archive',
          hue: 'danger',
          isSubmitting: isPending,
          onPress: () => setArchived(true),
        }}
      />
    </>
  );
}
