import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useMembers } from '@/hooks/useMembers';
import { useViewer } from '@/hooks/useViewer';
import { canInviteMember } from '@/lib/roster';
import { sendInvitations } from '@/services/clubAdministration';
import { showToast } from '@/stores/toastStore';
import { BLOCK_GAP } from '@/theme/layout';

/** Renders nothing when the viewer has nobody to invite. */
export function InviteAllCard(): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useViewer();
  const invitees = useMembers().filter((member) => canInviteMember(user, member));
  const [isConfirming, setIsConfirming] = useState(false);
  const invitations = useMutation({
    mutationFn: () => sendInvitations(invitees.map(({ id }) => id)),
    onSuccess({ invitedCount }) {
      setIsConfirming(false);
      showToast({ message: t('members.invite.sent', { count: invitedCount }) });
    },
  });
  const count = invitees.length;
  if (count === 0) return null;

  function openConfirmation(): void {
    invitations.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListCard hue="accent" style={styles.card}>
        <ListRow
          title={t('members.invite.title')}
          subtitle={t('members.invite.waiting', { count })}
          leading={<IconTile icon="mail" hue="accent" size={40} />}
          onPress={openConfirmation}
        />
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('members.invite.title')}
        subtitle={t('members.invite.waiting', { count })}
        message={t('members.invite.message')}
        error={invitations.error ? getErrorMessage(invitations.error) : undefined}
        action={{
          label: t('members.invite.send', { count }),
          icon: 'send',
          isSubmitting: invitations.isPending,
          onPress: invitations.mutate,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: BLOCK_GAP } });
