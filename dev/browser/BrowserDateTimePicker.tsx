import { type ReactElement, useState } from 'react';
import { Modal, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import type { DateTimePickerProps } from '@/platform/types';
import { createStyleHook } from '@/theme/createStyleHook';

export function BrowserDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const styles = useStyles();
  const [draft, setDraft] = useState(value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Card style={styles.dialog}>
          <input
            data-testid="date-time-input"
            type={mode}
            value={draft}
            onChange={(event) => setDraft(event.target.value)}
            style={{ fontSize: 18, padding: 10 }}
          />
          <ButtonRow>
            <Button label={cancelLabel} onPress={onCancel} />
            <Button
              testID="date-time-confirm"
              label={confirmLabel}
              hue="accent"
              isDisabled={draft === ''}
              onPress={() => onConfirm(draft)}
            />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: { width: 300, gap: 12 },
}));
