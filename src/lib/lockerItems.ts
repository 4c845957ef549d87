import type { LockerMessage, SharedClip } from '@/api/schema';

export type LockerItem = LockerMessage | SharedClip;

function getTimeMs(item: LockerItem): number {
  return Date.parse('clip' in item ? item.sharedAt : item.message.createdAt);
}

/**
 * Returns the pinned polls, and then the other messages and the clips, newest first. While
 * `hasMoreMessages`, clips older than the last message wait, so a new page only adds to the end.
 */
export function mergeLockerItems(
  messages: LockerMessage[],
  clips: SharedClip[],
  hasMoreMessages: boolean,
): LockerItem[] {
  const lastMessage = messages.at(-1);
  const minTimeMs = hasMoreMessages && lastMessage ? getTimeMs(lastMessage) : 0;
  const unpinnedItems = [
    ...messages.filter((item) => !item.isPinned),
    ...clips.filter((clip) => getTimeMs(clip) >= minTimeMs),
  ].sort((a, b) => getTimeMs(b) - getTimeMs(a));
  return [...messages.filter((item) => item.isPinned), ...unpinnedItems];
}
