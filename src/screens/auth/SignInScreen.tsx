import { type ReactElement, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { ClubPickerSheet } from '@/components/ClubPickerSheet';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLocale } from '@/hooks/useLocale';
import { SessionContext } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { updateSettings } from '@/stores/settingsStore';
import { showErrorToast } from '@/stores/toastStore';
import { BLOCK_GAP } from '@/theme/layout';

import { AccountFields } from './AccountFields';
import { BrandPanel } from './BrandPanel';
import { PasswordField } from './PasswordField';
import { useSignInForm } from './useSignInForm';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { form, clubPicker } = useSignInForm(route.params);
  const isTablet = useIsTablet();
  const passwordRef = useRef<TextInput>(null);
  const isSignedIn = useContext(SessionContext) !== undefined;
  const otherLocale = useLocale() === 'en' ? 'es' : 'en';
  const account = { clubCode: form.values.clubCode, email: form.values.email };
  const hasWrongCredentials = form.submitErrorCode === 'invalid_credentials';

  return (
    <ScreenLayout isFullWidth={isTablet}>
      <View style={[styles.panels, isTablet && styles.tabletPanels]}>
        <BrandPanel onBack={isSignedIn ? navigation.goBack : undefined} />
        <View style={[styles.form, isTablet && styles.tabletForm]}>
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
        </View>
      </View>
      <ClubPickerSheet {...clubPicker} subtitle={t('auth.clubPicker.subtitle')} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panels: { flexGrow: 1, gap: 20 },
  tabletPanels: { flexDirection: 'row', paddingVertical: 8 },
  form: { gap: BLOCK_GAP },
  tabletForm: { width: 400, justifyContent: 'center', marginHorizontal: '4%' },
  actions: { paddingTop: 8 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: 12 },
});
