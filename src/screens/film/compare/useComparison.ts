import { useState } from 'react';

import { CodedError } from '@/api/errors';
import type { Annotation, AnnotationShape, ClipAlignment, FramePoint } from '@/api/schema';
import { type AnnotationEdit, getPairItem, type LibraryClip } from '@/lib/film/clips';
import { MAX_ANNOTATION_COUNT } from '@/lib/film/filmSchemas';
import { DEFAULT_ALIGNMENT } from '@/lib/film/geometry';
import type { Pair } from '@/lib/film/paneLayout';
import { ANNOTATION_COLORS, type AnnotationColorName } from '@/lib/film/shapes';
import { getFrameTimeMs } from '@/lib/film/timeline';
import { createId } from '@/platform/createId';
import { saveAnnotationEdit } from '@/services/annotations/annotations';
import { showErrorToast } from '@/stores/toastStore';

import { usePlayback } from '../playback/PlaybackProvider';

export interface Comparison {
  clips: Pair<LibraryClip>;
  alignments: Pair<ClipAlignment>;
  updateAlignment: (
    trackIndex: number,
    update: (alignment: ClipAlignment) => ClipAlignment,
  ) => void;
  /** Without a tool, a drag pans the picture. */
  tool: AnnotationShape | undefined;
  setTool: (tool: AnnotationShape | undefined) => void;
  colorName: AnnotationColorName;
  setColorName: (colorName: AnnotationColorName) => void;
  selectedAnnotationId: string | undefined;
  setSelectedAnnotationId: (annotationId: string | undefined) => void;
  /** The position, in the active clip, of the text that is being typed. */
  labelPoint: FramePoint | undefined;
  setLabelPoint: (point: FramePoint | undefined) => void;
  /** Pins a drawing to the current frame of the active clip. */
  addAnnotation: (drawing: Pick<Annotation, 'shape' | 'points' | 'text'>) => Promise<void>;
  deleteAnnotation: (trackIndex: number, annotation: Annotation) => void;
  canUndo: boolean;
  undoEdit: () => void;
}

/** The alignment and drawing state of the Compare screen. */
export function useComparison(clips: Pair<LibraryClip>): Comparison {
  const playback = usePlayback();
  const [alignments, setAlignments] = useState<Pair<ClipAlignment>>([
    DEFAULT_ALIGNMENT,
    DEFAULT_ALIGNMENT,
  ]);
  const [tool, setTool] = useState<AnnotationShape>();
  const [colorName, setColorName] = useState<AnnotationColorName>('yellow');
  const [selectedAnnotationId, setSelectedAnnotationId] = useState<string>();
  const [labelPoint, setLabelPoint] = useState<FramePoint>();
  const [edits, setEdits] = useState<AnnotationEdit[]>([]);

  async function applyEdit(edit: AnnotationEdit): Promise<void> {
    await saveAnnotationEdit(edit);
    setSelectedAnnotationId(undefined);
    setEdits((previous) => [...previous, edit]);
  }

  async function revertEdit(edit: AnnotationEdit): Promise<void> {
    await saveAnnotationEdit({ ...edit, op: edit.op === 'insert' ? 'delete' : 'insert' });
    setEdits((previous) => previous.filter((other) => other !== edit));
  }

  return {
    clips,
    alignments,
    updateAlignment: (trackIndex, update) =>
      setAlignments(([first, second]) =>
        trackIndex === 0 ? [update(first), second] : [first, update(second)],
      ),
    tool,
    setTool,
    colorName,
    setColorName,
    selectedAnnotationId,
    setSelectedAnnotationId,
    labelPoint,
    setLabelPoint,
    async addAnnotation(drawing) {
      const { timeline, activeIndex } = playback.store.getState();
      const clip = getPairItem(clips, activeIndex);
      if (clip.annotations.length >= MAX_ANNOTATION_COUNT)
        throw new CodedError(
          'too_many_annotations',
          `Clip ${clip.id} has ${MAX_ANNOTATION_COUNT} annotations`,
        );
      const annotation = {
        ...drawing,
        id: createId(),
        atMs: getFrameTimeMs(timeline, activeIndex),
        color: ANNOTATION_COLORS[colorName],
      };
      await applyEdit({ op: 'insert', clipId: clip.id, annotation });
    },
    deleteAnnotation(trackIndex, annotation) {
      applyEdit({ op: 'delete', clipId: getPairItem(clips, trackIndex).id, annotation }).catch(
        showErrorToast,
      );
    },
    canUndo: edits.length > 0,
    undoEdit() {
      const lastEdit = edits[edits.length - 1];
      if (lastEdit) revertEdit(lastEdit).catch(showErrorToast);
    },
  };
}
