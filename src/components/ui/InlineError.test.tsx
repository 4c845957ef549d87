import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { InlineError } from './InlineError';

test('announces its message to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await render(<InlineError message="Fill this in." />);

  expect(announce).toHaveBeenCalledWith('Fill this in.');
});
