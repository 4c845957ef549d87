import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createQueryInvalidator } from './queryInvalidation';

const RESPONSE_DELAY_MS = 2000;

/** Observes a query whose response holds the server's value at the time of the request. */
function observeQuery(root: string) {
  const client = new QueryClient();
  const server = { value: 'first', requestCount: 0 };
  const observer = new QueryObserver(client, {
    queryKey: [root, 'list'],
    queryFn: () => {
      const { value } = server;
      server.requestCount++;
      return new Promise((resolve) => setTimeout(() => resolve(value), RESPONSE_DELAY_MS));
    },
  });
  observer.subscribe(() => undefined);
  return { server, observer, invalidateQueries: createQueryInvalidator(client) };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('refetches after an event that arrives during the first fetch', async () => {
  const { server, observer, invalidateQueries } = observeQuery('messages');

  server.value = 'second';
  void invalidateQueries(['messages']);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(observer.getCurrentResult().data).toBe('second');
});

test('combines a burst of events into two refetches', async () => {
  const { server, invalidateQueries } = observeQuery('messages');
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  server.requestCount = 0;

  for (let index = 0; index < 50; index++) void invalidateQueries(['messages']);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.requestCount).toBe(2);
});

test('leaves the queries of other resources alone', async () => {
  const { server, invalidateQueries } = observeQuery('posts');

  void invalidateQueries(['messages']);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(server.requestCount).toBe(1);
});
