import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WatchChips } from '@/components/WatchChips';
import type { Watch } from '@/lib/stopwatch/watch';
import { selectWatch, useStopwatchStore } from '@/stores/stopwatchStore';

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
  const hasSeveralWatches = useStopwatchStore((state) => state.watches.length > 1);
  return (
    <View style={styles.header}>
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
      {hasSeveralWatches && <WatchChips selectedWatchId={watch.id} onSelect={selectWatch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  modes: { flex: 1 },
});
