import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { PasswordResetInput } from '@/api/schema';
import { FormTextField } from '@/components/ui/FormTextField';
import type { Form } from '@/hooks/useForm';

interface AccountFieldsProps<Values extends PasswordResetInput> {
  form: Form<Values>;
  onSubmitEditing: () => void;
}

/** The club code and the email, which identify an account. */
export function AccountFields<Values extends PasswordResetInput>({
  form,
  onSubmitEditing,
}: AccountFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const emailRef = useRef<TextInput>(null);
  return (
    <>
      <FormTextField
        form={form}
        name="clubCode"
        label={t('auth.clubCode')}
        icon="flagOutline"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current?.focus()}
      />
      <FormTextField
        ref={emailRef}
        form={form}
        name="email"
        label={t('auth.email')}
        icon="mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
