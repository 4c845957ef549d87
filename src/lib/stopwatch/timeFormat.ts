import { formatSeconds } from '../markFormat';
import { roundHandTime } from '../markValues';

/** Formats whole seconds as "0:29" or "1:07:45". It also runs on the UI thread. */
export function formatClock(elapsedMs: number): string {
  'worklet';
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats the running digits as "0:29.84". It also runs on the UI thread. */
export function formatTimer(elapsedMs: number): string {
  'worklet';
  const hundredths = Math.floor(Math.max(0, elapsedMs) / 10) % 100;
  return `${formatClock(elapsedMs)}.${String(hundredths).padStart(2, '0')}`;
}

/** Formats a recorded time as "27.42" or "1:05.30". */
export function formatLapTime(lapMs: number): string {
  return formatSeconds(lapMs / 1000);
}

/** Formats a recorded time as the hand-timed mark that it would be: 27420 becomes "27.5h". */
export function formatHandTime(lapMs: number): string {
  return `${formatSeconds(roundHandTime(lapMs), 1)}h`;
}
