import { Platform } from 'react-native';

import { getOffsetMs } from '@/lib/film/timeline';

import { LinkedPlayback, type Player } from './LinkedPlayback';

const TIMINGS = [
  { frameRate: 30, durationMs: 4000 },
  { frameRate: 60, durationMs: 4000 },
] as const;

function createPlayer(): Player {
  return {
    currentTime: 0,
    playbackRate: 1,
    scrubbingModeOptions: {},
    play: jest.fn(),
    pause: jest.fn(),
  };
}

/** The second clip, which is the active one, is 0.5 s ahead of the first. */
function createPlayback() {
  const playback = new LinkedPlayback(TIMINGS);
  const players = [createPlayer(), createPlayer()] as const;
  playback.attachPlayer(0, players[0], TIMINGS[0]);
  const detachSecondPlayer = playback.attachPlayer(1, players[1], TIMINGS[1]);
  playback.toggleLink();
  playback.seekTrack(1, 30);
  playback.toggleLink();
  const listShownFrames = () => [
    Math.floor(players[0].currentTime * 30),
    Math.floor(players[1].currentTime * 60),
  ];
  return { playback, players, listShownFrames, detachSecondPlayer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('linking again keeps the offset that was set while unlinked', () => {
  const { playback, listShownFrames } = createPlayback();
  playback.seekTrack(0, 60);
  expect(listShownFrames()).toEqual([30, 90]);
});

test.each([0, 1])('a positive change raises the offset with track %d active', (trackIndex) => {
  const { playback } = createPlayback();
  playback.selectTrack(trackIndex);
  playback.changeOffset(1);
  expect(getOffsetMs(playback.store.getState().timeline)).toBe(517);
});

test.each([30, 60, 240])('each step shows its own frame on Android at %d fps', (frameRate) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const timing = { frameRate, durationMs: 1000 };
  const player = createPlayer();
  const playback = new LinkedPlayback([timing]);
  playback.attachPlayer(0, player, timing);
  for (let frameIndex = 1; frameIndex < frameRate; frameIndex += 1) {
    playback.stepFrame(1);
    const seekMs = Math.trunc(player.currentTime * 1000);
    expect(Math.ceil((seekMs * frameRate) / 1000)).toBe(frameIndex);
  }
});

test('a pause removes the drift between the players', () => {
  const { playback, players, listShownFrames } = createPlayback();
  playback.togglePlayback();
  players[0].currentTime = 0.9;
  players[1].currentTime = 1.5;
  jest.advanceTimersByTime(50);
  playback.togglePlayback();
  expect(listShownFrames()).toEqual([30, 90]);
});

test('a player that falls behind speeds up', () => {
  const { playback, players } = createPlayback();
  playback.cycleSpeed();
  playback.togglePlayback();
  players[0].currentTime = 0.95;
  players[1].currentTime = 1.5;
  jest.advanceTimersByTime(300);
  expect(players.map((player) => player.playbackRate)).toEqual([expect.closeTo(0.6), 0.5]);
});

test('playing from the end of the overlap restarts it', () => {
  const { playback, players, listShownFrames } = createPlayback();
  playback.togglePlayback();
  players[1].currentTime = 4;
  jest.advanceTimersByTime(50);
  expect(listShownFrames()).toEqual([104, 239]);
  playback.togglePlayback();
  expect(listShownFrames()).toEqual([0, 30]);
});

test('a released player is not called, and the other one pauses', () => {
  const { playback, players, detachSecondPlayer } = createPlayback();
  playback.togglePlayback();
  detachSecondPlayer();
  jest.advanceTimersByTime(50);
  expect(players[0].pause).toHaveBeenCalled();
  expect(players[1].pause).not.toHaveBeenCalled();
});

test('a single clip plays once it has loaded', () => {
  const player = createPlayer();
  new LinkedPlayback([TIMINGS[0]]).attachPlayer(0, player, TIMINGS[0]);
  expect(player.play).toHaveBeenCalled();
});
