import { act, renderHook } from '@testing-library/react-native';

import type { Annotation } from '@/api/schema';
import type { LibraryClip } from '@/lib/film/clips';
import { saveAnnotationEdit } from '@/services/annotations/annotations';

import { useComparison } from './useComparison';
import { LinkedPlayback } from '../playback/LinkedPlayback';
import { usePlayback } from '../playback/PlaybackProvider';

jest.mock('@/services/annotations/annotations');
jest.mock('../playback/PlaybackProvider');

const TIMING = { frameRate: 30, durationMs: 4000 };
const LABEL = { shape: 'text', points: [{ x: 0.5, y: 0.5 }], text: 'Knee up' } as Annotation;

function buildClip(id: string, annotationCount: number) {
  return { id, annotations: Array(annotationCount).fill(LABEL) } as LibraryClip;
}

/** Clip B is the active one. Clip A is at the limit. */
async function renderComparison(annotationCount: number) {
  jest.mocked(usePlayback).mockReturnValue(new LinkedPlayback([TIMING, TIMING]));
  const { result } = await renderHook(() =>
    useComparison([buildClip('A', 100), buildClip('B', annotationCount)]),
  );
  return result.current;
}

beforeEach(() => jest.mocked(saveAnnotationEdit).mockReset());

test('the 100th drawing on a clip is saved', async () => {
  const comparison = await renderComparison(99);

  await act(() => comparison.addAnnotation(LABEL));

  expect(jest.mocked(saveAnnotationEdit).mock.calls).toMatchObject([
    [{ op: 'insert', clipId: 'B' }],
  ]);
});

test('the 101st drawing on a clip is refused before it is stored', async () => {
  const comparison = await renderComparison(100);

  await expect(comparison.addAnnotation(LABEL)).rejects.toMatchObject({
    code: 'too_many_annotations',
  });
  expect(saveAnnotationEdit).not.toHaveBeenCalled();
});
