import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PrimaryButton, type PrimaryButtonProps } from '@/components/ui/PrimaryButton';
import { getRepNumber, listCurrentLaps, type Watch } from '@/lib/stopwatch/watch';

import type { WatchActions } from './useWatchActions';

/** The footer of a stopped watch. Saving is the main action once the relay or the last rep is over. */
export function StoppedControls({
  watch,
  actions,
}: {
  watch: Watch;
  actions: WatchActions;
}): ReactElement {
  const { t } = useTranslation();
  const isRelay = watch.mode === 'relay';
  const undoKey = isRelay ? 'stopwatch.undoSplit' : 'common.undo';
  const isFalseStart = listCurrentLaps(watch).length === 0;
  const isComplete =
    !isFalseStart && (isRelay || getRepNumber(watch) >= (watch.plannedRepCount ?? Infinity));

  function getContinueButton(): PrimaryButtonProps {
    if (isFalseStart)
      return { label: t('stopwatch.restart'), icon: 'retry', onPress: actions.prepareNextRep };
    if (isRelay)
      return {
        label: t('stopwatch.runAgain'),
        icon: 'retry',
        isDisabled: actions.isSaving,
        onPress: actions.saveAndRepeat,
      };
    return { label: t('stopwatch.nextRep'), icon: 'arrowForward', onPress: actions.prepareNextRep };
  }

  const saveButton: PrimaryButtonProps = {
    label: t(isRelay ? 'stopwatch.saveRelay' : 'stopwatch.saveReps'),
    icon: 'check',
    isDisabled: watch.laps.length === 0,
    isSubmitting: actions.isSaving,
    onPress: actions.saveSession,
  };

  return (
    <>
      <ButtonRow>
        <Button
          icon="undo"
          label={t(watch.reps.at(-1)?.isStoppedByLap ? undoKey : 'stopwatch.resume')}
          onPress={actions.undoLastAction}
        />
        <Button {...(isComplete ? getContinueButton() : saveButton)} />
      </ButtonRow>
      <PrimaryButton {...(isComplete ? saveButton : getContinueButton())} />
    </>
  );
}
