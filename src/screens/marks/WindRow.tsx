import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { KeypadField } from './KeypadField';
import type { MarkDraft } from './useMarkDraft';

export function WindRow({
  draft,
  isCompact,
}: {
  draft: MarkDraft;
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wind, isHeadwind } = draft.input;
  const isActive = draft.activeField === 'wind';
  const sign = isHeadwind ? '−' : '+';
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <View style={styles.labels}>
        <Text variant="bodySemibold">{t('marks.wind')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('marks.entry.optional')}
        </Text>
      </View>
      <Touchable
        role="switch"
        aria-checked={isHeadwind}
        aria-label={t('marks.entry.headwind')}
        haptic="selection"
        onPress={draft.toggleWindSign}
        style={styles.signKey}
      >
        <Icon name="plusMinus" size={22} />
      </Touchable>
      <KeypadField
        field="wind"
        text={wind && sign + wind}
        placeholder={isActive ? sign : ' '}
        variant="numeralS"
        isActive={isActive}
        onPress={() => draft.focusField('wind')}
        style={[styles.field, isActive && styles.activeField]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  compactRow: { paddingVertical: 4 },
  labels: { flex: 1 },
  signKey: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  field: {
    alignItems: 'flex-end',
    minWidth: 106,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  activeField: { paddingHorizontal: 13, borderWidth: 2, borderColor: colors.accent },
}));
