import type { VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { clamp } from '@/lib/film/geometry';
import {
  type ClipTiming,
  createTimeline,
  getFrameIndex,
  getTrack,
  isAtEnd,
  moveTracks,
  shiftOffset,
  type Timeline,
} from '@/lib/film/timeline';

const SPEEDS = [1, 0.5, 0.25];
const DRIFT_CHECK_INTERVAL_MS = 250;
// A seek stalls a player, so a smaller drift is corrected through its playback rate.
const MAX_DRIFT_SECONDS = 0.4;
const DRIFT_CORRECTION_SECONDS = 0.5;

export type Player = Pick<
  VideoPlayer,
  'currentTime' | 'playbackRate' | 'scrubbingModeOptions' | 'play' | 'pause'
>;

export interface PlaybackState {
  timeline: Timeline;
  isPlaying: boolean;
  speed: number;
  /** While false, playing and stepping move only the active track, which changes the offset. */
  isLinked: boolean;
  activeIndex: number;
}

/**
 * Returns the time at which a player shows the current frame of a track. iOS shows the frame that
 * contains the time. Android rounds it down to milliseconds and shows the first frame that starts
 * at or after it, so the middle of a frame would show the next one.
 */
function getSeekSeconds(timeline: Timeline, trackIndex: number): number {
  const frameFraction = Platform.OS === 'android' ? 0 : 0.5;
  const { frameRate } = getTrack(timeline, trackIndex);
  return (getFrameIndex(timeline, trackIndex) + frameFraction) / frameRate;
}

/**
 * Keeps one player per clip on a common Timeline. While paused, the timeline sets the players'
 * times. While playing, the active track's player sets the timeline and the others follow it.
 */
export class LinkedPlayback {
  readonly store: StoreApi<PlaybackState>;
  private readonly timings: ClipTiming[];
  private readonly playersByTrackIndex = new Map<number, Player>();
  private animationFrameId = 0;
  private isAutoplayPending: boolean;

  constructor(timings: readonly ClipTiming[]) {
    this.timings = [...timings];
    // A single clip is opened to be watched; two are opened to be aligned first.
    this.isAutoplayPending = timings.length === 1;
    this.store = createStore<PlaybackState>(() => ({
      timeline: createTimeline(timings),
      isPlaying: false,
      speed: 1,
      isLinked: true,
      activeIndex: timings.length - 1,
    }));
  }

  /** `player` must have loaded its source. The returned function does not call it: it may be released by then. */
  attachPlayer(trackIndex: number, player: Player, timing: ClipTiming): () => void {
    const { isAutoplayPending } = this;
    this.pausePlayback();
    this.playersByTrackIndex.set(trackIndex, player);
    this.timings[trackIndex] = timing;
    this.showTimeline((timeline) => createTimeline(this.timings, timeline));
    if (isAutoplayPending) this.startPlayback();
    return () => {
      this.playersByTrackIndex.delete(trackIndex);
    };
  }

  togglePlayback(): void {
    if (this.state.isPlaying) this.pausePlayback();
    else this.startPlayback();
  }

  pausePlayback(): void {
    this.isAutoplayPending = false;
    if (this.state.isPlaying) this.showTimeline((timeline) => timeline);
  }

  /** Linked, it steps one frame of the faster clip. Unlinked, it steps one frame of the active clip. */
  stepFrame(direction: 1 | -1): void {
    const trackIndex = this.unlinkedIndex;
    this.showTimeline((timeline) => {
      const { frameRate } = trackIndex === undefined ? timeline : getTrack(timeline, trackIndex);
      return moveTracks(
        timeline,
        direction * Math.floor(timeline.frameRate / frameRate),
        trackIndex,
      );
    });
  }

  seekTrack(trackIndex: number, position: number): void {
    const { isLinked } = this.state;
    if (!isLinked) this.selectTrack(trackIndex);
    this.showTimeline((timeline) =>
      moveTracks(
        timeline,
        position - getTrack(timeline, trackIndex).position,
        isLinked ? undefined : trackIndex,
      ),
    );
  }

  /** Changes the offset by one frame of the faster clip, by moving the active clip. */
  changeOffset(direction: 1 | -1): void {
    const { activeIndex } = this.state;
    const isForward = direction > 0 === (activeIndex === 1);
    this.showTimeline((timeline) => shiftOffset(timeline, isForward ? 1 : -1, activeIndex));
  }

  setScrubbing(isScrubbing: boolean): void {
    this.pausePlayback();
    for (const player of this.playersByTrackIndex.values())
      player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    // In scrubbing mode, iOS skips a seek to the time at which the previous scrub ended.
    if (!isScrubbing) this.showTimeline((timeline) => timeline);
  }

  selectTrack(activeIndex: number): void {
    this.pausePlayback();
    this.store.setState({ activeIndex });
  }

  toggleLink(): void {
    this.pausePlayback();
    this.store.setState({ isLinked: !this.state.isLinked });
  }

  cycleSpeed(): void {
    const speed = SPEEDS[SPEEDS.indexOf(this.state.speed) + 1] ?? 1;
    this.store.setState({ speed });
    if (!this.state.isPlaying) return;
    for (const player of this.listMovingPlayers()) player.playbackRate = speed;
  }

  private get state(): PlaybackState {
    return this.store.getState();
  }

  private get unlinkedIndex(): number | undefined {
    return this.state.isLinked ? undefined : this.state.activeIndex;
  }

  private listMovingPlayers(): Player[] {
    return [...this.playersByTrackIndex]
      .filter(([trackIndex]) => (this.unlinkedIndex ?? trackIndex) === trackIndex)
      .map(([, player]) => player);
  }

  /** Pauses, applies `update` and seeks every player to its frame. */
  private showTimeline(update: (timeline: Timeline) => Timeline): void {
    cancelAnimationFrame(this.animationFrameId);
    const timeline = update(this.state.timeline);
    for (const [trackIndex, player] of this.playersByTrackIndex) {
      if (this.state.isPlaying) player.pause();
      player.currentTime = getSeekSeconds(timeline, trackIndex);
    }
    this.store.setState({ timeline, isPlaying: false });
  }

  private startPlayback(): void {
    const { activeIndex, isLinked, speed, timeline } = this.state;
    const leaderIndex =
      this.playersByTrackIndex.has(activeIndex) || !isLinked ? activeIndex : 1 - activeIndex;
    const leader = this.playersByTrackIndex.get(leaderIndex);
    if (!leader) return;
    // iOS reports the old time until a seek has finished.
    const staleSeconds = leader.currentTime;
    if (isAtEnd(timeline, this.unlinkedIndex))
      this.showTimeline(() => moveTracks(timeline, -Infinity, this.unlinkedIndex));
    for (const player of this.listMovingPlayers()) {
      player.playbackRate = speed;
      player.play();
    }
    this.store.setState({ isPlaying: true });

    let nextDriftCheckMs = Date.now() + DRIFT_CHECK_INTERVAL_MS;
    const followLeader = (): void => {
      if (this.playersByTrackIndex.get(leaderIndex) !== leader) return this.pausePlayback();
      this.animationFrameId = requestAnimationFrame(followLeader);
      const leaderSeconds = leader.currentTime;
      if (leaderSeconds === staleSeconds) return;
      if (Date.now() >= nextDriftCheckMs && isLinked) {
        nextDriftCheckMs = Date.now() + DRIFT_CHECK_INTERVAL_MS;
        this.correctDrift(leaderIndex, leaderSeconds);
      }
      this.advanceTimeline(leaderIndex, leaderSeconds);
    };
    this.animationFrameId = requestAnimationFrame(followLeader);
  }

  private advanceTimeline(leaderIndex: number, leaderSeconds: number): void {
    const previous = this.state.timeline;
    const distance =
      Math.floor(leaderSeconds * previous.frameRate) - getTrack(previous, leaderIndex).position;
    const timeline = moveTracks(previous, distance, this.unlinkedIndex);
    if (isAtEnd(timeline, this.unlinkedIndex)) this.showTimeline(() => timeline);
    else if (timeline !== previous) this.store.setState({ timeline });
  }

  private correctDrift(leaderIndex: number, leaderSeconds: number): void {
    const { timeline, speed } = this.state;
    for (const [trackIndex, player] of this.playersByTrackIndex) {
      if (trackIndex === leaderIndex) continue;
      const offset =
        getTrack(timeline, trackIndex).position - getTrack(timeline, leaderIndex).position;
      const expectedSeconds = leaderSeconds + offset / timeline.frameRate;
      const driftSeconds = player.currentTime - expectedSeconds;
      if (Math.abs(driftSeconds) > MAX_DRIFT_SECONDS) player.currentTime = expectedSeconds;
      else
        player.playbackRate = clamp(
          speed - driftSeconds / DRIFT_CORRECTION_SECONDS,
          speed / 2,
          speed * 1.5,
        );
    }
  }
}
