import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { ActivationCode, Member } from '@/api/schema';
import { FootnoteCard } from '@/components/FootnoteCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { HeroCard } from '@/components/ui/HeroCard';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useViewer } from '@/hooks/useViewer';
import { getPlatformServices } from '@/platform/platformServices';

interface ActivationCodeViewProps {
  member: Member;
  activation: ActivationCode;
}

export function ActivationCodeView({ member, activation }: ActivationCodeViewProps): ReactElement {
  const { t } = useTranslation();
  const { club } = useViewer();
  const { formatInstant } = useDateFormatter();
  const message = t('members.code.sharedMessage', {
    clubName: club.name,
    clubCode: club.code,
    email: member.email,
    code: activation.code,
    lng: member.locale,
  });
  const copying = useMutation({ mutationFn: () => setStringAsync(message) });
  const sharing = useMutation({
    mutationFn: () => getPlatformServices().fileSharer.shareMessage(message),
  });
  const error = copying.error ?? sharing.error;

  return (
    <>
      <HeroCard contentStyle={styles.card}>
        <Text
          selectable
          testID="activation-code"
          variant="numeralL"
          color="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {activation.code}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('members.code.expiry', { date: formatInstant(activation.expiresAt, 'day') })}
        </Text>
      </HeroCard>
      <FootnoteCard
        footnotes={[
          { icon: 'phone', text: t('members.code.instructions') },
          { icon: 'flagOutline', text: `${t('auth.clubCode')}: ${club.code}` },
          { icon: 'mail', text: member.email ?? '' },
        ]}
      />
      <InlineError message={error && getErrorMessage(error)} />
      <ButtonRow>
        <Button
          label={t(copying.data ? 'members.code.copied' : 'members.code.copy')}
          icon={copying.data ? 'check' : 'copy'}
          onPress={copying.mutate}
        />
        <PrimaryButton label={t('common.share')} icon="share" onPress={sharing.mutate} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 6, paddingVertical: 20 } });
