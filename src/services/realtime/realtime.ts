import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { queryClient } from '@/api/queryClient';
import type { Session } from '@/api/schema';
import { getPlatformServices } from '@/platform/platformServices';

import { syncNow } from '../syncedData';
import { ALL_QUERY_ROOTS, createQueryInvalidator, QUERY_ROOTS_BY_EVENT } from './queryInvalidation';

const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps a socket open while the app is in the foreground and online. Returns the stop function. */
export function startRealtime({ token }: Session): () => void {
  const invalidateQueries = createQueryInvalidator(queryClient);
  const socket = io(getPlatformServices().apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function updateConnection(): void {
    clearTimeout(retryTimeoutId);
    if (!focusManager.isFocused() || !onlineManager.isOnline()) socket.disconnect();
    else if (!socket.active) socket.connect();
  }

  // socket.io-client does not reconnect after a refusal by the server. If the session has ended,
  // the 401 of the sync signs the user out.
  function handleRefusal(): void {
    retryTimeoutId = setTimeout(updateConnection, MAX_RECONNECT_DELAY_MS);
    void syncNow();
  }

  socket.on('connect_error', () => {
    if (!socket.active) handleRefusal();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') handleRefusal();
  });
  // The server does not replay the events that a disconnected socket missed.
  socket.on('ready', () => {
    void invalidateQueries(ALL_QUERY_ROOTS);
    void syncNow();
  });
  socket.on('sync:changed', () => void syncNow());
  for (const [event, roots] of Object.entries(QUERY_ROOTS_BY_EVENT))
    socket.on(event, () => void invalidateQueries(roots));

  const unsubscribeFunctions = [
    focusManager.subscribe(updateConnection),
    onlineManager.subscribe(updateConnection),
  ];
  updateConnection();
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retryTimeoutId);
    socket.off().disconnect();
  };
}
