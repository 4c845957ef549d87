import { queryClient } from '@/api/queryClient';
import type { PushData } from '@/api/schema';
import { getPlatformServices } from '@/platform/platformServices';
import { useAuthStore } from '@/stores/authStore';
import { usePushStore } from '@/stores/pushStore';
import { showErrorToast } from '@/stores/toastStore';

import { switchClub } from '../session';
import { syncNow } from '../syncedData';

/** Listens for received and tapped pushes. Returns the stop function. */
export function startPushEvents(): () => void {
  const { pushGateway } = getPlatformServices();
  const unsubscribeFunctions = [
    pushGateway.onReceive(refreshClubData),
    pushGateway.onTap((data) => void openPush(data).catch(showErrorToast)),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** A push still arrives on a network that blocks WebSockets. */
function refreshClubData({ clubId }: PushData): void {
  if (clubId !== useAuthStore.getState().activeClubId) return;
  void queryClient.invalidateQueries();
  void syncNow();
}

async function openPush(data: PushData): Promise<void> {
  const { sessions, activeClubId } = useAuthStore.getState();
  if (!sessions.some(({ club }) => club.id === data.clubId)) return;
  if (data.clubId !== activeClubId) await switchClub(data.clubId);
  usePushStore.setState({ tappedPush: data });
}
