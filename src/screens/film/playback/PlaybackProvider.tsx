import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LibraryClip } from '@/lib/film/clips';

import { LinkedPlayback, type PlaybackState } from './LinkedPlayback';

const PlaybackContext = createContext<LinkedPlayback | undefined>(undefined);

interface PlaybackProviderProps {
  clips: readonly LibraryClip[];
  children: ReactNode;
}

/** Gives its children one LinkedPlayback with a track for each of `clips`. */
export function PlaybackProvider({ clips, children }: PlaybackProviderProps): ReactElement {
  const navigation = useNavigation();
  const [playback] = useState(() => new LinkedPlayback(clips.map((clip) => clip.media)));

  useEffect(() => {
    // A swipe to the right scrubs or draws, and must not close the screen.
    navigation.setOptions({ gestureEnabled: false });
    const removeBlurListener = navigation.addListener('blur', () => playback.pausePlayback());
    const appStateSubscription = AppState.addEventListener('change', () =>
      playback.pausePlayback(),
    );
    return () => {
      removeBlurListener();
      appStateSubscription.remove();
    };
  }, [navigation, playback]);

  return <PlaybackContext value={playback}>{children}</PlaybackContext>;
}

export function usePlayback(): LinkedPlayback {
  const playback = useContext(PlaybackContext);
  if (!playback) throw new Error('usePlayback was called outside a PlaybackProvider');
  return playback;
}

/** The state changes on every frame, so a component renders only when its selection changes. */
export function usePlaybackState<Selection>(
  select: (state: PlaybackState) => Selection,
): Selection {
  return useStore(usePlayback().store, useShallow(select));
}
