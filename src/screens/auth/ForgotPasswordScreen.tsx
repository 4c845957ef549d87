import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAnonymousApi, readData } from '@/api/client';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useForm } from '@/hooks/useForm';
import { passwordResetSchema } from '@/lib/accountSchemas';
import type { ScreenProps } from '@/navigation/types';

import { AccountFields } from './AccountFields';
import { FormIntro } from './FormIntro';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: route.params,
    validationSchema: passwordResetSchema,
    async onSubmit(account) {
      await readData(getAnonymousApi().POST('/auth/password-reset', { body: account }));
      navigation.navigate('Activation', { ...account, isReset: true });
    },
  });
  return (
    <ScreenLayout
      title={t('auth.forgotPassword')}
      footer={
        <PrimaryButton
          label={t('auth.reset.submit')}
          icon="send"
          isSubmitting={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <FormIntro icon="mail" message={t('auth.reset.message')} />
      <AccountFields form={form} onSubmitEditing={form.submitForm} />
      <InlineError message={form.submitError} />
    </ScreenLayout>
  );
}
