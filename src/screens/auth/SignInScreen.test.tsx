import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSession } from '@test/builders';
import { installMemoryServices } from '@test/memoryServices';
import { renderScreen } from '@test/renderScreen';

import { SignInScreen } from './SignInScreen';

jest.mock('@/services/session');

const seededSession = buildSession();
const seededLogin = { clubCode: 'STRIDERS', email: 'dana@example.org', password: 'a password' };

/** An in-memory login that accepts the seeded user. */
async function answerLogin(request) {
  const { clubCode, email, password } = await request.json();
  const isMatch = JSON.stringify({ clubCode, email, password }) === JSON.stringify(seededLogin);
  return isMatch
    ? Response.json({ sessions: [seededSession] })
    : Response.json({ code: 'invalid_credentials' }, { status: 401 });
}

function submitSignIn({ clubCode, email, password }) {
  installMemoryServices();
  renderScreen(SignInScreen);
  fireEvent.changeText(screen.getByLabelText('Club code'), clubCode);
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

beforeEach(() => {
  globalThis.fetch = jest.fn(answerLogin);
});

test('opens the session of a seeded user', async () => {
  submitSignIn(seededLogin);
  const { addSessions } = jest.requireMock('@/services/session');
  await waitFor(() =>
    expect(addSessions).toHaveBeenCalledWith([seededSession], seededSession.club.id),
  );
});

test('shows an invalid email at its field', async () => {
  submitSignIn({ ...seededLogin, email: 'dana' });
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email like/);
});

test('says so when the server is unreachable', async () => {
  globalThis.fetch.mockRejectedValue(new TypeError('Network request failed'));
  submitSignIn(seededLogin);
  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach your club’s server/);
});
