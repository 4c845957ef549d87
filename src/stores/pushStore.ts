import { create } from 'zustand';

import type { PushData } from '@/api/schema';
import type { PushPermission } from '@/platform/pushGateway';

interface PushState {
  /** Undefined until the system has answered. */
  permission?: PushPermission;
  /** The server lacks this phone's current token or toggles. */
  hasRegistrationFailed: boolean;
  /** A tapped push whose screen is not open yet. */
  tappedPush?: PushData;
}

export const usePushStore = create<PushState>(() => ({ hasRegistrationFailed: false }));
