import type { InfiniteData, QueryKey, UseQueryOptions } from '@tanstack/react-query';

import { type AnnotationChange, applyAnnotationChanges } from '@/lib/film/clips';

import { getApi, readData } from './client';
import {
  createPagedQuery,
  flattenPages,
  updatePagedItems,
  type Page,
  type PagedQueryOptions,
} from './pagedQuery';
import { queryClient } from './queryClient';
import type { Clip, ClipDetails, ClipInput, SharedClip } from './schema';

const ROOT_KEY = 'clips';
const LISTS_KEY = [ROOT_KEY, 'list'];
const SHARED_CLIPS_KEY = ['sharedClips'];
const FILM_ROOT_KEYS: unknown[] = [ROOT_KEY, ...SHARED_CLIPS_KEY, 'renderJobs', 'capacity'];

function getClipKey(clipId: string): QueryKey {
  return [ROOT_KEY, 'detail', clipId];
}

export function getClipsQuery(athleteId?: string): PagedQueryOptions<Clip> {
  return createPagedQuery([...LISTS_KEY, athleteId ?? 'all'], (query) =>
    getApi().GET('/clips', { params: { query: { ...query, athleteId } } }),
  );
}

export function getSharedClipsQuery(): PagedQueryOptions<SharedClip> {
  return createPagedQuery(SHARED_CLIPS_KEY, (query) =>
    getApi().GET('/shared-clips', { params: { query } }),
  );
}

function listCachedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}

/** Starts from a list's copy of the clip, so that its screen opens at once and offline. */
export function getClipQuery(id: string): UseQueryOptions<Clip> {
  return {
    queryKey: getClipKey(id),
    queryFn: () => readData(getApi().GET('/clips/{id}', { params: { path: { id } } })),
    initialData: () =>
      listCachedItems<Clip>(LISTS_KEY).find((clip) => clip.id === id) ??
      listCachedItems<SharedClip>(SHARED_CLIPS_KEY).find(({ clip }) => clip.id === id)?.clip,
  };
}

/** Resolves once the mounted film queries have refetched. It never rejects. */
export function refreshFilm(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => FILM_ROOT_KEYS.includes(queryKey[0]),
  });
}

/** Refreshes after a refusal too, because it means that the screen was out of date. */
export function writeAndRefreshFilm<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return readData(call).finally(refreshFilm);
}

export async function createClip(body: ClipInput): Promise<void> {
  queryClient.setQueryData(getClipKey(body.id), await readData(getApi().POST('/clips', { body })));
  await refreshFilm();
}

export function updateClip(id: string, body: ClipDetails): Promise<Clip> {
  return writeAndRefreshFilm(getApi().PUT('/clips/{id}', { params: { path: { id } }, body }));
}

export function deleteClip(id: string): Promise<void> {
  return writeAndRefreshFilm(getApi().DELETE('/clips/{id}', { params: { path: { id } } }));
}

/** Sends only the difference between `previousIds` and `athleteIds`, which keeps another coach's shares. */
export async function saveClipShares(
  id: string,
  previousIds: readonly string[],
  athleteIds: readonly string[],
): Promise<void> {
  const path = '/clips/{id}/shares/{athleteId}';
  const addedIds = athleteIds.filter((athleteId) => !previousIds.includes(athleteId));
  const removedIds = previousIds.filter((athleteId) => !athleteIds.includes(athleteId));
  const calls = [
    ...addedIds.map((athleteId) => getApi().PUT(path, { params: { path: { id, athleteId } } })),
    ...removedIds.map((athleteId) =>
      getApi().DELETE(path, { params: { path: { id, athleteId } } }),
    ),
  ];
  await Promise.all(calls.map(readData)).finally(refreshFilm);
}

export function markClipRead(id: string, athleteId: string): Promise<void> {
  return writeAndRefreshFilm(
    getApi().PUT('/clips/{id}/shares/{athleteId}/read', { params: { path: { id, athleteId } } }),
  );
}

/** Also applies `change` to the cached clips, so that the drawing stays if the refetch fails. */
export async function sendAnnotationChange(change: AnnotationChange): Promise<void> {
  const { op, clipId: id, annotation } = change;
  await readData(
    op === 'insert'
      ? getApi().POST('/clips/{id}/annotations', { params: { path: { id } }, body: annotation })
      : getApi().DELETE('/clips/{id}/annotations/{annotationId}', {
          params: { path: { id, annotationId: annotation.id } },
        }),
  );
  const applyChange = (clip: Clip): Clip => applyAnnotationChanges(clip, [change]);
  queryClient.setQueryData<Clip>(getClipKey(id), (clip) => clip && applyChange(clip));
  queryClient.setQueriesData<InfiniteData<Page<Clip>>>({ queryKey: LISTS_KEY }, (data) =>
    updatePagedItems(data, applyChange),
  );
  // This also cancels a fetch that started before the change.
  void queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}
