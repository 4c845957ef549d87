import { focusManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { queryClient } from '@/api/queryClient';
import { buildSession } from '@test/builders';
import type { FakeSocket } from '@test/FakeSocket';
import { installMemoryServices } from '@test/memoryServices';

import { syncNow } from '../syncedData';
import { startRealtime } from './realtime';

jest.mock('../syncedData', () => ({ syncNow: jest.fn() }));

let socket: FakeSocket;
let stopRealtime: () => void;

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  installMemoryServices();
  focusManager.setFocused(true);
  stopRealtime = startRealtime(buildSession());
  socket = jest.mocked(io).mock.results[0]?.value;
});

afterEach(() => {
  stopRealtime();
  queryClient.clear();
  jest.useRealTimers();
});

function refuseHandshake() {
  socket.active = false;
  socket.emit('connect_error', new Error('internal_error'));
}

test('the socket is open only in the foreground', () => {
  focusManager.setFocused(false);
  expect(socket.active).toBe(false);

  focusManager.setFocused(true);
  expect(socket.active).toBe(true);
});

test('ready refetches what the socket may have missed', async () => {
  queryClient.setQueryData(['posts'], []);

  socket.emit('ready');
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryState(['posts'])?.isInvalidated).toBe(true);
  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('sync:changed starts a pull', () => {
  socket.emit('sync:changed');
  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('a refused handshake is retried', () => {
  refuseHandshake();
  jest.advanceTimersByTime(30_000);
  expect(socket.active).toBe(true);
});

test('a stopped service does not retry', () => {
  refuseHandshake();
  stopRealtime();
  jest.advanceTimersByTime(30_000);
  expect(socket.active).toBe(false);
});
