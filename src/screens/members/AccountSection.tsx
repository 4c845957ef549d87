import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@/api/schema';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useViewer } from '@/hooks/useViewer';
import { canInviteMember, canShowCode } from '@/lib/roster';
import { createActivationCode, sendInvitations } from '@/services/clubAdministration';
import { showErrorToast, showToast } from '@/stores/toastStore';

import { ActivationCodeView } from './ActivationCodeView';

const STATUS_TILES = {
  active: { icon: 'checkCircle', hue: 'accent' },
  notActivated: { icon: 'hourglass', hue: 'warning' },
  noLogin: { icon: 'personOutline', hue: 'neutral' },
  archived: { icon: 'archive', hue: 'danger' },
} as const;

function getAccountStatus(member: Member): keyof typeof STATUS_TILES {
  if (member.isArchived) return 'archived';
  if (member.isActivated) return 'active';
  return member.email ? 'notActivated' : 'noLogin';
}

export function AccountSection({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { user } = useViewer();
  const [isCodeOpen, setIsCodeOpen] = useState(false);
  const invitation = useMutation({
    mutationFn: () => sendInvitations([member.id]),
    onSuccess: ({ invitedCount }) =>
      showToast({ message: t('members.invite.sent', { count: invitedCount }) }),
    onError: showErrorToast,
  });
  const code = useMutation({
    mutationFn: () => createActivationCode(member.id),
    onSuccess: () => setIsCodeOpen(true),
    onError: showErrorToast,
  });
  const status = getAccountStatus(member);

  return (
    <Section title={t('members.account')}>
      <ListCard>
        {member.email && (
          <ListRow
            title={t('members.email')}
            subtitle={member.email}
            leading={<IconTile icon="mail" hue="sprints" />}
          />
        )}
        <ListRow
          title={t(`members.status.${status}.title`)}
          subtitle={t(`members.status.${status}.message`)}
          leading={<IconTile {...STATUS_TILES[status]} />}
        />
        {canInviteMember(user, member) && (
          <View style={styles.actions}>
            <ButtonRow>
              <Button
                label={t('members.invite.one')}
                icon="send"
                hue="accent"
                isSubmitting={invitation.isPending}
                onPress={invitation.mutate}
              />
              {canShowCode(user, member) && (
                <Button
                  label={t('members.code.show')}
                  icon="key"
                  isSubmitting={code.isPending}
                  onPress={code.mutate}
                />
              )}
            </ButtonRow>
          </View>
        )}
      </ListCard>
      <BottomSheet
        isOpen={isCodeOpen && code.isSuccess}
        onClose={() => setIsCodeOpen(false)}
        title={t('members.code.title')}
        subtitle={member.name}
      >
        {code.data && <ActivationCodeView member={member} activation={code.data} />}
      </BottomSheet>
    </Section>
  );
}

const styles = StyleSheet.create({ actions: { padding: 10 } });
