import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            isPlain
            hue="neutral"
            icon="close"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
