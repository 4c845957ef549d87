import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { PushData } from '@/api/schema';
import { useSelectedAthlete } from '@/hooks/useSelectedAthlete';
import { useLoadStatus } from '@/hooks/useSyncStatus';
import { useViewer } from '@/hooks/useViewer';
import { getPushRoute } from '@/lib/pushData';
import { usePushStore } from '@/stores/pushStore';
import { selectChild } from '@/stores/selectedChildStore';

/** Opens the screen of a tapped push, once the roster says who the viewer's children are. */
export function usePushNavigation(): void {
  const navigation = useNavigation();
  const { club, isStaff, children } = useViewer();
  const selectedAthlete = useSelectedAthlete();
  const tappedPush = usePushStore((state) => state.tappedPush);
  const isRosterLoaded = useLoadStatus('today') === 'ready';

  const openScreen = useEffectEvent((data: PushData) => {
    usePushStore.setState({ tappedPush: undefined });
    if (data.athleteId) selectChild(data.athleteId);
    // A club message names no athlete, and is not in the Locker of an archived one.
    const athleteId =
      data.athleteId ?? [selectedAthlete, ...children].find((child) => !child?.isArchived)?.id;
    const { name, params } = getPushRoute(data, { isStaff, athleteId });
    // navigate would reuse an open screen of the same name, and drop a reply that is typed in it.
    navigation.dispatch(
      name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
    );
  });

  useEffect(() => {
    if (isRosterLoaded && tappedPush?.clubId === club.id) openScreen(tappedPush);
  }, [isRosterLoaded, tappedPush, club.id]);
}
