import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_PASSWORD_LENGTH } from '@/lib/accountSchemas';

export function PasswordField<Values>({
  isNew = false,
  ...props
}: FormTextFieldProps<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon="lockOutline"
      hint={isNew ? t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          isPlain
          hue="accent"
          icon={isVisible ? 'eyeOff' : 'eyeOutline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
