import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Watch } from '@/lib/stopwatch/watch';

import { openNewWatch, switchMode } from './watchSelection';

const MODES = ['reps', 'relay'] as const;

export function StopwatchHeader({
  watch,
  onOpenSetup,
}: {
  watch: Watch;
  onOpenSetup: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <IconButton icon="chevronDown" label={t('common.back')} onPress={navigation.goBack} />
      <SegmentedControl
        label={t('stopwatch.mode')}
        options={MODES.map((mode) => ({ value: mode, label: t(`stopwatch.modes.${mode}`) }))}
        value={watch.mode}
        onChange={(mode) => switchMode(watch, mode)}
        style={styles.modes}
      />
      <IconButton
        icon="add"
        label={t('stopwatch.addWatch')}
        onPress={() => openNewWatch(watch.mode)}
      />
      <IconButton icon="options" label={t('stopwatch.setup.title')} onPress={onOpenSetup} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  modes: { flex: 1 },
});
