import { type ReactElement, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { ClubPickerSheet } from '@/components/ClubPickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Logo } from '@/components/ui/Logo';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/hooks/useLocale';
import { SessionContext } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { updateSettings } from '@/stores/settingsStore';
import { showErrorToast } from '@/stores/toastStore';

import { AccountFields } from './AccountFields';
import { LaneArt } from './LaneArt';
import { PasswordField } from './PasswordField';
import { useSignInForm } from './useSignInForm';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { form, clubPicker } = useSignInForm(route.params);
  const passwordRef = useRef<TextInput>(null);
  const isSignedIn = useContext(SessionContext) !== undefined;
  const otherLocale = useLocale() === 'en' ? 'es' : 'en';
  const account = { clubCode: form.values.clubCode, email: form.values.email };
  const hasWrongCredentials = form.submitErrorCode === 'invalid_credentials';

  return (
    <ScreenLayout>
      <View style={styles.brand}>
        <LaneArt />
        {isSignedIn && (
          <IconButton icon="back" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <View style={styles.logo}>
          <Logo size={76} />
        </View>
        <Text role="heading" variant="numeralL">
          Splitline
        </Text>
        <Text color="textSecondary">{t('auth.tagline')}</Text>
      </View>
      <AccountFields form={form} onSubmitEditing={() => passwordRef.current?.focus()} />
      <PasswordField
        ref={passwordRef}
        form={form}
        name="password"
        label={t('auth.password')}
        error={hasWrongCredentials ? form.submitError : undefined}
        onSubmitEditing={form.submitForm}
      />
      {!hasWrongCredentials && <InlineError message={form.submitError} />}
      <View style={styles.actions}>
        <PrimaryButton
          label={t('auth.signIn')}
          icon="arrowForward"
          isSubmitting={form.isSubmitting}
          onPress={form.submitForm}
        />
        <View style={styles.links}>
          <TextButton
            label={t('auth.haveCode')}
            onPress={() => navigation.navigate('Activation', account)}
          />
          <TextButton
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', account)}
          />
        </View>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('auth.noAccount')}
        </Text>
        <TextButton
          icon="language"
          label={t(`common.languages.${otherLocale}`)}
          onPress={() => updateSettings({ language: otherLocale }).catch(showErrorToast)}
        />
      </View>
      <ClubPickerSheet {...clubPicker} subtitle={t('auth.clubPicker.subtitle')} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, gap: 6, paddingBottom: 8 },
  logo: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 12 },
  actions: { flexGrow: 1, paddingTop: 8 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: 12 },
});
