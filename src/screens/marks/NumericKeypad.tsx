import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { KeypadKey } from '@/lib/markInput';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

const FOUR_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];
const THREE_ROWS: KeypadKey[][] = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '.'],
  ['7', '8', '9', '0'],
];

interface NumericKeypadProps {
  rowCount: 3 | 4;
  keyHeight: number;
  onKeyPress: (key: KeypadKey) => void;
}

export function NumericKeypad({
  rowCount,
  keyHeight,
  onKeyPress,
}: NumericKeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': t('marks.entry.point'),
    backspace: t('marks.entry.backspace'),
  };
  return (
    <View style={styles.keypad}>
      {(rowCount === 3 ? THREE_ROWS : FOUR_ROWS).map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={labels[key] ?? key}
              haptic="selection"
              onPress={() => onKeyPress(key)}
              style={[styles.key, key in labels && styles.functionKey, { minHeight: keyHeight }]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace" size={26} />
              ) : (
                <Text variant="title">{key}</Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  keypad: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  functionKey: { backgroundColor: colors.surface },
}));
