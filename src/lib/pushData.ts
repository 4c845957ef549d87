import { object, type ObjectSchema, string } from 'yup';

import type { PushData } from '@/api/schema';
import type { RootStackParamList } from '@/navigation/types';

const pushDataSchema: ObjectSchema<PushData> = object({
  clubId: string().required(),
  screen: string()
    .oneOf(['message', 'post', 'clip', 'progress', 'event'] as const)
    .required(),
  itemId: string().required(),
  athleteId: string(),
});

export type PushRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

interface PushRecipient {
  isStaff: boolean;
  /** The viewer or the linked child on whose behalf the push is opened. */
  athleteId: string | undefined;
}

/** False also for a screen that only a newer version of the app has. */
export function isPushData(value: unknown): value is PushData {
  return pushDataSchema.required().isValidSync(value, { strict: true });
}

/** Returns the screen that a tap on a push opens. */
export function getPushRoute(
  { screen, itemId }: PushData,
  { isStaff, athleteId }: PushRecipient,
): PushRoute {
  switch (screen) {
    case 'message':
      return athleteId
        ? { name: 'LockerMessage', params: { messageId: itemId, athleteId } }
        : { name: 'MessageDetail', params: { messageId: itemId } };
    case 'post':
      return { name: 'PostDetail', params: { postId: itemId } };
    case 'clip':
      return { name: 'ClipPlayer', params: { clipId: itemId, athleteId } };
    case 'event':
      return { name: 'EventDetail', params: { eventId: itemId } };
    case 'progress':
      return isStaff
        ? { name: 'ChildProgress', params: { disciplineId: itemId } }
        : { name: 'Tabs', params: { screen: 'Progress', params: { disciplineId: itemId } } };
  }
}
