import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { createRenderJob, getCapacityQuery } from '@/api/renders';
import type { CompositeLayout, RenderJob } from '@/api/schema';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { countFreeSlots } from '@/lib/film/clips';
import { getOffsetMs, getOverlapMs, MAX_COMPOSITE_DURATION_MS } from '@/lib/film/timeline';
import { createId } from '@/platform/createId';
import { playHaptic } from '@/platform/haptics';
import { flushAnnotationChanges } from '@/services/annotations/annotations';
import { showErrorToast, showToast } from '@/stores/toastStore';

import type { Comparison } from './useComparison';
import { usePlayback, usePlaybackState } from '../playback/PlaybackProvider';

interface RenderRequest {
  label: string;
  /** Empty until the capacity is known. */
  capacityText: string;
  /** When the render would start, or why it is unavailable. */
  caption: string;
  isAvailable: boolean;
  isSubmitting: boolean;
  requestRender: () => void;
}

export function useRenderRequest(
  { clips, alignments }: Comparison,
  layout: CompositeLayout | undefined,
): RenderRequest {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playback = usePlayback();
  const isOnline = useIsOnline();
  const capacity = useQuery(getCapacityQuery()).data;
  const isTooLong = usePlaybackState(
    ({ timeline }) => getOverlapMs(timeline) > MAX_COMPOSITE_DURATION_MS,
  );
  // A request whose response was lost is repeated with the same id, and so queues one job.
  const unconfirmedIdsByInput = useRef(new Map<string, string>());

  async function sendRequest(): Promise<RenderJob> {
    const input = {
      clipA: clips[0].id,
      clipB: clips[1].id,
      offsetMs: getOffsetMs(playback.store.getState().timeline),
      alignmentA: alignments[0],
      alignmentB: alignments[1],
      layout,
    };
    const inputJson = JSON.stringify([
      input,
      clips.map((clip) => clip.annotations.map(({ id }) => id)),
    ]);
    const id = unconfirmedIdsByInput.current.get(inputJson) ?? createId();
    unconfirmedIdsByInput.current.set(inputJson, id);
    await flushAnnotationChanges();
    const job = await createRenderJob({ id, ...input });
    unconfirmedIdsByInput.current.delete(inputJson);
    return job;
  }

  function reportJob({ queuePosition }: RenderJob): void {
    playHaptic('success');
    showToast({
      message: queuePosition
        ? t('film.jobs.queued', { position: queuePosition })
        : t('film.render.started'),
      action: {
        label: t('film.render.view'),
        onPress: () => navigation.navigate('FilmRoom', undefined, { pop: true }),
      },
    });
  }

  function findUnavailableReason(): string | undefined {
    if (clips.some((clip) => clip.media.state === 'failed')) return t('media.unplayable');
    if (clips.some((clip) => clip.upload)) return t('film.render.needsUpload');
    if (!isOnline) return t('media.upload.waiting');
    return isTooLong ? t('film.render.tooLong') : undefined;
  }

  const mutation = useMutation({
    mutationFn: sendRequest,
    onSuccess: reportJob,
    onError: showErrorToast,
  });
  const unavailableReason = findUnavailableReason();
  const mustWait = capacity !== undefined && countFreeSlots(capacity) === 0;
  const isProcessing = clips.some((clip) => clip.media.state === 'processing');
  const startText = isProcessing
    ? t('film.render.startsAfterProcessing')
    : t(mustWait ? 'film.render.startsLater' : 'film.render.startsNow');
  return {
    label: t(mustWait ? 'film.render.addToQueue' : 'film.render.start'),
    capacityText: capacity
      ? t('film.render.freeSlots', {
          freeCount: countFreeSlots(capacity),
          count: capacity.renderSlots,
        })
      : '',
    caption: unavailableReason ?? startText,
    isAvailable: unavailableReason === undefined,
    isSubmitting: mutation.isPending,
    requestRender: () => mutation.mutate(),
  };
}
