import { act } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderScreen } from '@test/renderScreen';

import { TimingButton } from './TimingButton';

test.each([
  { trigger: 'everyTouchDown', isDisabled: false, expectedCount: 2 },
  { trigger: 'touchDown', isDisabled: false, expectedCount: 1 },
  { trigger: 'touchDown', isDisabled: true, expectedCount: 0 },
] as const)(
  'two fingers call onTrigger $expectedCount times (trigger $trigger, isDisabled $isDisabled)',
  async ({ expectedCount, ...props }) => {
    const onTrigger = jest.fn();
    renderScreen(() => (
      <TimingButton {...props} label="Lap" onTrigger={onTrigger} style={null}>
        {null}
      </TimingButton>
    ));
    const { onTouchesDown } = getByGestureTestId('Lap').handlers;

    await act(async () => {
      onTouchesDown({ changedTouches: [{ id: 0 }], numberOfTouches: 1 });
      onTouchesDown({ changedTouches: [{ id: 1 }], numberOfTouches: 2 });
    });

    expect(onTrigger).toHaveBeenCalledTimes(expectedCount);
  },
);
