import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { SessionContext } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { buildSession } from '@test/builders';
import { renderScreen } from '@test/renderScreen';

import { MemberEditorScreen } from './MemberEditorScreen';

test('Save focuses the first invalid field', async () => {
  const session = buildSession();
  const focusMock = jest.mocked(TextInput.prototype.focus);
  renderScreen((props) => (
    <SessionContext value={session}>
      <MemberEditorScreen {...(props as ScreenProps<'MemberEditor'>)} />
    </SessionContext>
  ));
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Nia Abara');
  fireEvent.changeText(screen.getByLabelText('Email'), 'nia.example.org');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('alert');

  expect(focusMock.mock.contexts.map((input) => input.props['aria-label'])).toEqual(['Email']);
});
