import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { getApi, readData } from '@/api/client';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useForm } from '@/hooks/useForm';
import { passwordChangeSchema } from '@/lib/accountSchemas';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/toastStore';

import { FormIntro } from './FormIntro';
import { PasswordField } from './PasswordField';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { currentPassword: '', password: '' },
    validationSchema: passwordChangeSchema,
    async onSubmit(body) {
      await readData(getApi().PUT('/me/password', { body }));
      showToast({ message: t('auth.change.saved') });
      navigation.goBack();
    },
  });
  return (
    <ScreenLayout
      title={t('auth.change.title')}
      footer={
        <PrimaryButton
          label={t('common.save')}
          icon="check"
          isSubmitting={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <FormIntro icon="lock" message={t('auth.change.message')} />
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('auth.change.current')}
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
      <InlineError message={form.submitError} />
    </ScreenLayout>
  );
}
