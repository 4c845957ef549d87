import { hasDraftContent, type MessageDraft } from '@/lib/messageDraft';
import { getPlatformServices } from '@/platform/platformServices';

import { readJson, writeJson } from './jsonStorage';
import { getDurableKey, type StorageOwner } from './sessionStorageKeys';

/** A composer that was opened for one athlete has its own draft, so no other text appears in it. */
export function getDraftKey(owner: StorageOwner, recipientId = 'new'): string {
  return getDurableKey(owner, `messageDraft:${recipientId}`);
}

export function readDraft(key: string): Promise<MessageDraft | null> {
  return readJson(key);
}

export function writeDraft(key: string, draft: MessageDraft): Promise<void> {
  return hasDraftContent(draft) ? writeJson(key, draft) : removeDraft(key);
}

export function removeDraft(key: string): Promise<void> {
  return getPlatformServices().keyValueStore.removeItems([key]);
}

/** Removes the drafts of `owner` that were opened for, or are addressed to, one of `athleteIds`. */
export async function removeAthleteDrafts(
  owner: StorageOwner,
  athleteIds: string[],
): Promise<void> {
  const keyPrefix = getDraftKey(owner, '');
  const storageKeys = await getPlatformServices().keyValueStore.listKeys();
  for (const key of storageKeys.filter((storageKey) => storageKey.startsWith(keyPrefix))) {
    const draft = await readDraft(key);
    const isAddressed = draft?.audience === 'direct' && athleteIds.includes(draft.recipientId);
    if (isAddressed || athleteIds.includes(key.slice(keyPrefix.length))) await removeDraft(key);
  }
}
