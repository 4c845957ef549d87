import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';

import { BottomSheet } from './BottomSheet';
import { SheetProvider } from './SheetProvider';
import { Text } from './Text';

test.each([
  { isOpen: true, expectedCount: 0 },
  { isOpen: false, expectedCount: 1 },
])(
  'exposes $expectedCount covered texts to screen readers when isOpen is $isOpen',
  async ({ isOpen, expectedCount }) => {
    renderScreen(() => (
      <SheetProvider>
        <Text>Screen</Text>
        <BottomSheet isOpen={isOpen} onClose={jest.fn()} title="Sheet">
          {null}
        </BottomSheet>
      </SheetProvider>
    ));
    await screen.findByText('Screen', { includeHiddenElements: true });

    expect(screen.queryAllByText('Screen')).toHaveLength(expectedCount);
  },
);
