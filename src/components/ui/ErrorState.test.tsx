import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { SessionContext } from '@/hooks/useSession';
import { buildSession } from '@test/builders';
import { renderScreen } from '@test/renderScreen';

import { ErrorState } from './ErrorState';

test.each([
  { status: 401, label: 'Sign in again' },
  { status: 500, label: 'Try again' },
])('offers "$label" after status $status', async ({ status, label }) => {
  const error = new ApiError(status, { code: 'unknown', message: 'The request failed' });

  renderScreen(() => (
    <SessionContext value={buildSession()}>
      <ErrorState title="Timeline" error={error} onRetry={jest.fn()} />
    </SessionContext>
  ));

  expect(await screen.findByRole('button', { name: label })).toBeOnTheScreen();
});
