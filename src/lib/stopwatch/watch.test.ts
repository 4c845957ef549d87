import { createRandom } from '@test/createRandom';

import { formatLapTime, formatTimer } from './timeFormat';
import {
  assignLeg,
  computeSplitMs,
  createWatch,
  getElapsedMs,
  getRepNumber,
  getWatchStatus,
  prepareNextRep,
  recordLap,
  startWatch,
  stopWatch,
  undoLastAction,
} from './watch';

function startReps(athleteIds = ['maya', 'diego']) {
  return startWatch({ ...createWatch('watch', 'reps'), athleteIds }, 0);
}

function runRelay(tapTimesMs: number[]) {
  return tapTimesMs.reduce(
    (watch, nowMs) => recordLap(watch, nowMs),
    startWatch(createWatch('watch', 'relay'), 0),
  );
}

function parseHundredths(displayedTime: string) {
  const seconds = displayedTime.split(':').reduce((total, field) => total * 60 + Number(field), 0);
  return Math.round(seconds * 100);
}

describe('reps', () => {
  test('a restored watch counts from its stored start time', () => {
    expect(getElapsedMs(JSON.parse(JSON.stringify(startReps())), 30_000)).toBe(30_000);
  });

  test('an athlete is timed from the start of the current rep', () => {
    const afterFirstRep = prepareNextRep(recordLap(startReps(['maya']), 28_000, 'maya'));
    const watch = recordLap(startWatch(afterFirstRep, 200_000), 229_001, 'maya');
    expect(watch.laps[1]).toEqual({ ms: 29_010, rep: 2, athleteId: 'maya' });
  });

  test('a second tap on a timed athlete keeps the first time', () => {
    const watch = recordLap(startReps(), 28_000, 'maya');
    expect(recordLap(watch, 28_200, 'maya')).toBe(watch);
  });

  test('the last athlete stops the rep', () => {
    expect(getWatchStatus(recordLap(recordLap(startReps(), 27_000, 'diego'), 28_000, 'maya'))).toBe(
      'stopped',
    );
  });

  test('an unassigned lap leaves the watch running', () => {
    expect(getWatchStatus(recordLap(startReps([]), 28_000))).toBe('running');
  });

  test('a false start reuses the rep number', () => {
    expect(getRepNumber(prepareNextRep(stopWatch(startReps(), 900)))).toBe(1);
  });
});

describe('undo', () => {
  test('resumes a stopped watch and keeps its laps', () => {
    const watch = recordLap(startReps(), 28_000, 'maya');
    expect(undoLastAction(stopWatch(watch, 29_000))).toEqual(watch);
  });

  test('removes a final lap and resumes the watch', () => {
    const watch = recordLap(startReps(), 27_000, 'diego');
    expect(undoLastAction(recordLap(watch, 28_000, 'maya'))).toEqual(watch);
  });

  test('leaves the laps of an earlier rep', () => {
    const watch = startWatch(
      prepareNextRep(recordLap(startReps(['maya']), 28_000, 'maya')),
      90_000,
    );
    expect(undoLastAction(watch)).toBe(watch);
  });
});

describe('relay', () => {
  test('the fourth split stops the watch', () => {
    expect(getElapsedMs(runRelay([13_920, 26_800, 40_140, 52_030]), 99_000)).toBe(52_030);
  });

  test('a fifth tap records nothing', () => {
    expect(runRelay([10, 20, 30, 40, 50]).laps).toHaveLength(4);
  });

  test('a runner can be assigned after the leg', () => {
    expect(assignLeg(runRelay([13_920]), 1, 'ava').laps).toEqual([
      { ms: 13_920, leg: 1, athleteId: 'ava' },
    ]);
  });

  test.each([1, 2, 3, 4, 5])('displayed splits sum to the displayed total (seed %i)', (seed) => {
    const getRandom = createRandom(seed);
    for (let runIndex = 0; runIndex < 1000; runIndex++) {
      const maxMs = 10 ** (2 + getRandom() * 5);
      const watch = runRelay(
        Array.from({ length: 4 }, () => Math.floor(getRandom() * maxMs)).sort(
          (first, second) => first - second,
        ),
      );
      const splitSum = watch.laps.reduce(
        (sum, lap) => sum + parseHundredths(formatLapTime(lap.ms)),
        0,
      );
      expect(splitSum).toBe(parseHundredths(formatTimer(getElapsedMs(watch, 0))));
    }
  });
});

test.each([
  ['an unassigned lap', { ms: 61_000, rep: 2 }, 64_500],
  ['a lap of the same athlete', { ms: 61_000, rep: 2, athleteId: 'maya' }, 64_500],
  ['a lap of another athlete', { ms: 61_000, rep: 2, athleteId: 'diego' }, undefined],
  ['a lap of the previous rep', { ms: 61_000, rep: 1 }, undefined],
])('computeSplitMs after %s', (_, previousLap, expectedMs) => {
  expect(computeSplitMs({ ms: 125_500, rep: 2, athleteId: 'maya' }, previousLap)).toBe(expectedMs);
});
