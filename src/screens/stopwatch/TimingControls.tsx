import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RELAY_LEGS, undoLastAction, type Watch } from '@/lib/stopwatch/watch';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { TimingButton } from './TimingButton';
import type { WatchActions } from './useWatchActions';

interface TimingControlsProps {
  watch: Watch;
  actions: WatchActions;
  isCompact: boolean;
}

function getMainAction(watch: Watch): 'start' | 'lap' | 'handoff' | 'finish' {
  if (watch.isIdle) return 'start';
  if (watch.mode === 'reps') return 'lap';
  return watch.laps.length + 1 < RELAY_LEGS.length ? 'handoff' : 'finish';
}

/** The footer of an idle or running watch. */
export function TimingControls({ watch, actions, isCompact }: TimingControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const mainAction = getMainAction(watch);
  const label = t(`stopwatch.${mainAction}`);
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {watch.reps.length > 0 && (
        <View style={styles.sideColumn}>
          {watch.isIdle ? (
            <SideButton
              icon="check"
              label={t('common.save')}
              isDisabled={actions.isSaving}
              onPress={actions.saveSession}
            />
          ) : (
            <TimingButton
              label={t('stopwatch.holdToStop')}
              trigger="hold"
              onTrigger={actions.stopRep}
              style={[styles.sideButton, styles.stopButton]}
            >
              <Icon name="stop" size={isCompact ? 18 : 32} color="danger" />
              <Text variant="label" color="danger" align="center" maxFontSizeMultiplier={1.15}>
                {t('stopwatch.holdToStop')}
              </Text>
            </TimingButton>
          )}
          <SideButton
            icon="undo"
            label={t('common.undo')}
            isDisabled={undoLastAction(watch) === watch}
            onPress={actions.undoLastAction}
          />
        </View>
      )}
      <TimingButton
        label={label}
        trigger={mainAction === 'lap' ? 'everyTouchDown' : 'touchDown'}
        onTrigger={watch.isIdle ? actions.startRep : actions.recordLap}
        style={styles.mainRing}
      >
        <View style={styles.mainButton}>
          <Icon name={watch.isIdle ? 'play' : 'flag'} size={isCompact ? 24 : 34} color="onAccent" />
          <Text
            variant={isCompact ? 'numeralL' : 'numeralDisplay'}
            color="onAccent"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        </View>
      </TimingButton>
    </View>
  );
}

interface SideButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function SideButton({ icon, label, isDisabled, onPress }: SideButtonProps): ReactElement {
  const styles = useStyles();
  const color = isDisabled ? 'textSecondary' : 'text';
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.sideButton}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  row: { flexGrow: 1, flexDirection: 'row', gap: 10, minHeight: 170 },
  compactRow: { minHeight: 120 },
  sideColumn: { width: 84, gap: 8 },
  sideButton: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  stopButton: { flexGrow: 4, borderColor: hues.danger.border, backgroundColor: hues.danger.tint },
  mainRing: {
    flex: 1,
    padding: 4,
    borderRadius: 40,
    borderWidth: 1,
    borderColor: hues.accent.border,
    backgroundColor: hues.accent.subtleFill,
  },
  mainButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 35,
    backgroundColor: colors.accent,
  },
}));
