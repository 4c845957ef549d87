import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { InlineError } from './InlineError';

test('announces its message to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  render(<InlineError message="Fill this in." />);
  await screen.findByRole('alert');

  expect(announce).toHaveBeenCalledWith('Fill this in.');
});
