import { LockerMessageScreen } from '@/screens/locker/LockerMessageScreen';
import { LockerScreen } from '@/screens/locker/LockerScreen';
import { MessageComposeScreen } from '@/screens/messages/MessageComposeScreen';
import { MessageDetailScreen } from '@/screens/messages/MessageDetailScreen';
import { MessagesScreen } from '@/screens/messages/MessagesScreen';

import type { AreaRoutes } from '../types';

export const messageRoutes: AreaRoutes = {
  tabs: { Messages: MessagesScreen, Locker: LockerScreen },
  stack: {
    MessageCompose: MessageComposeScreen,
    MessageDetail: MessageDetailScreen,
    LockerMessage: LockerMessageScreen,
    ChildLocker: LockerScreen,
  },
};
