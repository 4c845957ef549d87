import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 100;

interface RepeatButtonProps extends Pick<TouchableProps, 'aria-label' | 'style' | 'children'> {
  onStep: () => void;
}

/** Calls `onStep` once for a tap, and repeatedly while it is held. */
export function RepeatButton({ onStep, ...props }: RepeatButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  function startRepeating(): void {
    onStep();
    setIsHeld(true);
  }

  return (
    <Touchable
      {...props}
      haptic="selection"
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
