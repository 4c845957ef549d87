import type { CompositeLayout } from '@/api/schema';

import type { Size } from './geometry';

export type Pair<Item> = [Item, Item];

export interface PaneLayout {
  layout: CompositeLayout;
  panes: Pair<Size>;
}

function transpose({ width, height }: Size): Size {
  return { width: height, height: width };
}

/** Scales both frames to the largest common height at which they fit `stage` in a row. */
function fitRow([first, second]: Pair<Size>, stage: Size, gap: number): Pair<Size> {
  const firstRatio = first.width / first.height;
  const secondRatio = second.width / second.height;
  const height = Math.min(stage.height, (stage.width - gap) / (firstRatio + secondRatio));
  return [
    { width: height * firstRatio, height },
    { width: height * secondRatio, height },
  ];
}

function getSmallerArea(panes: Pair<Size>): number {
  return Math.min(...panes.map((pane) => pane.width * pane.height));
}

/** Puts two frames side by side or stacks them, whichever shows the smaller one larger. */
export function layOutPanes(frames: Pair<Size>, stage: Size, gap: number): PaneLayout {
  const row = fitRow(frames, stage, gap);
  const [top, bottom] = fitRow([transpose(frames[0]), transpose(frames[1])], transpose(stage), gap);
  const column: Pair<Size> = [transpose(top), transpose(bottom)];
  return getSmallerArea(column) > getSmallerArea(row)
    ? { layout: 'stacked', panes: column }
    : { layout: 'sideBySide', panes: row };
}

/** Returns the largest size with the aspect ratio of `frame` that fits `stage`. */
export function fitFrame(frame: Size, stage: Size): Size {
  const scale = Math.min(stage.width / frame.width, stage.height / frame.height);
  return { width: frame.width * scale, height: frame.height * scale };
}
