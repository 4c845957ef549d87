import { createSessionApi, readData } from '@/api/client';
import { isUnauthorizedError } from '@/api/errors';
import { createMutex } from '@/lib/mutex';
import { readSignedOutTokens, writeSignedOutTokens } from '@/repositories/signOutRepository';

const runExclusive = createMutex();

/** Keeps `tokens` until flushSignOuts has ended their sessions, and with them their pushes. */
export async function enqueueSignOuts(tokens: string[]): Promise<void> {
  if (tokens.length > 0) await updateTokens((storedTokens) => [...storedTokens, ...tokens]);
}

/** A token whose request fails stays queued for the next call. */
export async function flushSignOuts(): Promise<void> {
  for (const token of await runExclusive(readSignedOutTokens)) {
    const hasEnded = await readData(createSessionApi(token).POST('/auth/logout')).then(
      () => true,
      isUnauthorizedError,
    );
    if (hasEnded) await updateTokens((tokens) => tokens.filter((other) => other !== token));
  }
}

function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
  return runExclusive(async () => writeSignedOutTokens(update(await readSignedOutTokens())));
}
