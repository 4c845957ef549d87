import { createContext, useContext } from 'react';

import type { Session } from '@/api/schema';

export const SessionContext = createContext<Session | undefined>(undefined);

/** Returns the active session. Its user and club are those of the sign-in; useViewer has the current ones. */
export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called on a screen without a session');
  return session;
}
