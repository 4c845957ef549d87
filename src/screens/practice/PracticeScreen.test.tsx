import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiClient } from '@/api/client';
import { Text } from '@/components/ui/Text';
import { SessionContext } from '@/hooks/useSession';
import { i18n } from '@/i18n/i18n';
import { countStatuses } from '@/lib/rollCall';
import { getAllRows } from '@/lib/sync/tables';
import { getPlatformServices } from '@/platform/platformServices';
import { activateEngine, updateEngines } from '@/services/sync/engines';
import { syncNow } from '@/services/syncedData';
import { useSyncStore } from '@/stores/syncStore';
import { hideToast } from '@/stores/toastStore';
import { buildEvent, buildMember, buildSession } from '@test/builders';
import { installMemoryServices } from '@test/memoryServices';
import { renderScreen } from '@test/renderScreen';
import { buildPullResponse } from '@test/syncResponses';

import { PracticeScreen } from './PracticeScreen';

jest.mock('@/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/ui/Text').Text),
}));

const athletes = Array.from({ length: 40 }, (_, index) =>
  buildMember({ name: `Athlete ${10 + index}`, group: index < 30 ? 'sprints' : 'throws' }),
);

function tapControl(role: 'radio' | 'button', name: string) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

function getCounts() {
  return countStatuses(athletes, getAllRows(useSyncStore.getState().tables.attendance));
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  installMemoryServices();
  const session = buildSession();
  const rows = {
    club: session.club,
    members: athletes,
    events: [buildEvent({ startsAt: new Date().toISOString() })],
  };
  const sendRequest = async () => Response.json(buildPullResponse({ rows }));
  await updateEngines([session], () =>
    createApiClient({ baseUrl: 'http://localhost', sendRequest }),
  );
  activateEngine(session);
  await syncNow();
  hideToast();
  renderScreen(() => (
    <SessionContext value={session}>
      <PracticeScreen />
    </SessionContext>
  ));
  await act(async () => undefined);
});

afterEach(() => jest.useRealTimers());

test('roll call for 40 athletes with 3 absent takes 4 taps', async () => {
  for (const number of [10, 12, 14]) await tapControl('radio', `Athlete ${number}: Absent`);
  await tapControl('button', 'Mark rest present');
  expect(getCounts()).toEqual({ present: 37, late: 0, absent: 3, unmarked: 0 });
});

test('the frame of a tap renders no text except the new status', async () => {
  jest.mocked(Text).mockClear();
  await tapControl('radio', 'Athlete 11: Late');
  expect(jest.mocked(Text).mock.calls.map(([props]) => props.children)).toEqual(['Late']);
});

test('the totals follow a tap', async () => {
  await tapControl('radio', 'Athlete 11: Late');
  expect(await screen.findByLabelText('1 of 40 marked')).toBeOnTheScreen();
});

test('a tap that cannot be stored is reverted with a message', async () => {
  jest.spyOn(getPlatformServices().keyValueStore, 'setItems').mockRejectedValue(new Error('full'));
  await tapControl('radio', 'Athlete 11: Late');
  expect(screen.getByRole('radio', { name: 'Athlete 11: Late' })).not.toBeChecked();
  expect(screen.getByText(i18n.t('sync.errors.save_failed'))).toBeOnTheScreen();
});

test('a second tap on a status clears it', async () => {
  await tapControl('radio', 'Athlete 11: Late');
  await tapControl('radio', 'Athlete 11: Late');
  expect(getCounts().unmarked).toBe(40);
});

test('Mark rest present fills only the selected group', async () => {
  await tapControl('button', 'Throws');
  await tapControl('button', 'Mark rest present');
  expect(getCounts()).toMatchObject({ present: 10, unmarked: 30 });
});

test('undoing Mark rest present keeps a status that was tapped after it', async () => {
  await tapControl('button', 'Mark rest present');
  await tapControl('radio', 'Athlete 11: Late');
  await tapControl('button', 'Undo');
  expect(getCounts()).toMatchObject({ late: 1, unmarked: 39 });
});
