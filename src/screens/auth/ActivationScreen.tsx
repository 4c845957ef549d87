import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { getAnonymousApi, readData } from '@/api/client';
import type { ActivationInput } from '@/api/schema';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useForm } from '@/hooks/useForm';
import { useLocale } from '@/hooks/useLocale';
import { activationSchema } from '@/lib/accountSchemas';
import type { ScreenProps } from '@/navigation/types';
import { addSessions } from '@/services/session';

import { AccountFields } from './AccountFields';
import { FormIntro } from './FormIntro';
import { PasswordField } from './PasswordField';

/** Sets a password with an activation code, or with the code of a reset mail. */
export function ActivationScreen({ route }: ScreenProps<'Activation'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { clubCode, email, isReset } = route.params;
  const codeRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useForm<ActivationInput>({
    initialValues: { clubCode, email, code: '', password: '' },
    validationSchema: activationSchema,
    async onSubmit(values) {
      const { sessions } = await readData(
        getAnonymousApi().POST('/auth/activate', { body: { ...values, locale } }),
      );
      if (sessions[0]) await addSessions(sessions, sessions[0].club.id);
    },
  });

  return (
    <ScreenLayout
      title={t(isReset ? 'auth.reset.sentTitle' : 'auth.activation.title')}
      footer={
        <>
          <InlineError message={form.submitError} />
          <PrimaryButton
            label={t(isReset ? 'auth.reset.save' : 'auth.activation.submit')}
            icon="arrowForward"
            isSubmitting={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {isReset ? (
        <FormIntro icon="mail" message={t('auth.reset.sentMessage', { email })} />
      ) : (
        <>
          <FormIntro icon="key" message={t('auth.activation.message')} />
          <AccountFields form={form} onSubmitEditing={() => codeRef.current?.focus()} />
        </>
      )}
      <FormTextField
        ref={codeRef}
        form={form}
        name="code"
        label={t(isReset ? 'auth.reset.code' : 'auth.activation.code')}
        icon="key"
        placeholder="XXXX-XXXX"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        isNew
        ref={passwordRef}
        form={form}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </ScreenLayout>
  );
}
