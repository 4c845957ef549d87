import { act } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useFrameCallback } from 'react-native-reanimated';

import { createWatch, startWatch } from '@/lib/stopwatch/watch';
import { renderScreen } from '@test/renderScreen';

import { TimerDigits } from './TimerDigits';

test('300 frames of a running watch cause no React render', () => {
  jest.useFakeTimers();
  const onRender = jest.fn();
  const watch = startWatch(createWatch('watch', 'reps'), Date.now());
  renderScreen(() => (
    <Profiler id="digits" onRender={onRender}>
      <TimerDigits watch={watch} fontSize={76} />
    </Profiler>
  ));
  onRender.mockClear();
  const [drawFrame] = useFrameCallback.mock.lastCall;

  for (let frameIndex = 0; frameIndex < 300; frameIndex++) {
    act(() => {
      jest.advanceTimersByTime(16);
      drawFrame();
    });
  }

  expect(onRender).not.toHaveBeenCalled();
});
