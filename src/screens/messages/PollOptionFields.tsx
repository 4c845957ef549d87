import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
} from '@/lib/messageDraft';

interface PollOptionFieldsProps {
  options: string[];
  error: string | undefined;
  onChange: (options: string[]) => void;
}

export function PollOptionFields({
  error,
  onChange,
  ...props
}: PollOptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  // A sheet's portal passes new props one render late, which would move the caret while typing.
  const [options, setOptions] = useState(props.options);
  const [addedIndex, setAddedIndex] = useState<number>();
  const inputsRef = useRef<(TextInput | null)[]>([]);

  function updateOptions(nextOptions: string[]): void {
    setOptions(nextOptions);
    onChange(nextOptions);
  }

  function addOption(): void {
    setAddedIndex(options.length);
    updateOptions([...options, '']);
  }

  return (
    <View style={styles.fields}>
      {options.map((option, index) => {
        const label = t('messages.poll.option', { number: index + 1 });
        const isLast = index === options.length - 1;
        return (
          <View key={index} style={styles.row}>
            <TextField
              isLabelHidden
              ref={(input) => void (inputsRef.current[index] = input)}
              label={label}
              placeholder={label}
              value={option}
              maxLength={MAX_POLL_OPTION_LENGTH}
              autoFocus={index === addedIndex}
              returnKeyType={isLast ? 'done' : 'next'}
              submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
              onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
              onChangeText={(text) =>
                updateOptions(
                  options.map((other, otherIndex) => (otherIndex === index ? text : other)),
                )
              }
              style={styles.input}
            />
            <IconButton
              isPlain
              hue="neutral"
              icon="removeCircle"
              label={t('messages.poll.removeOption', { number: index + 1 })}
              isDisabled={options.length <= MIN_POLL_OPTION_COUNT}
              onPress={() => updateOptions(options.filter((_, otherIndex) => otherIndex !== index))}
            />
          </View>
        );
      })}
      <InlineError message={error} />
      <View style={styles.footer}>
        <TextButton
          icon="addCircle"
          label={t('messages.poll.addOption')}
          isDisabled={options.length >= MAX_POLL_OPTION_COUNT}
          onPress={addOption}
        />
        <Text variant="caption" color="textSecondary">
          {t('messages.poll.optionCount', { count: options.length, max: MAX_POLL_OPTION_COUNT })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  input: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -4,
    paddingLeft: 2,
    paddingRight: 12,
  },
});
