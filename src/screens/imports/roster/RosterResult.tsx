import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RosterImportResult } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { sendInvitations } from '@/services/clubAdministration';
import { showErrorToast } from '@/stores/toastStore';

export function RosterResult({ result }: { result: RosterImportResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addedCount, updatedCount, invitableMemberIds } = result;
  const invitation = useMutation({
    mutationFn: () => sendInvitations(invitableMemberIds),
    onError: showErrorToast,
  });
  const canInvite = invitableMemberIds.length > 0 && !invitation.isSuccess;
  const sentences = [
    addedCount > 0 && t('rosterImport.result.added', { count: addedCount }),
    updatedCount > 0 && t('rosterImport.result.updated', { count: updatedCount }),
    addedCount + updatedCount === 0 && t('rosterImport.result.unchanged'),
    canInvite && t('rosterImport.result.inviteHint'),
  ];
  return (
    <EmptyState
      icon="checkBold"
      title={t('rosterImport.result.title')}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: t('rosterImport.result.viewMembers'),
        icon: 'members',
        onPress: () => navigation.dispatch(StackActions.popTo('Members')),
      }}
    >
      {canInvite && (
        <Button
          label={t('rosterImport.result.invite', { count: invitableMemberIds.length })}
          icon="mail"
          isSubmitting={invitation.isPending}
          onPress={invitation.mutate}
          style={styles.inviteButton}
        />
      )}
      {invitation.data && (
        <Badge
          hue="accent"
          icon="check"
          label={t('rosterImport.result.invited', { count: invitation.data.invitedCount })}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ inviteButton: { minWidth: 242 } });
