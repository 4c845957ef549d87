import type { UseQueryOptions } from '@tanstack/react-query';

import { getApi, readData } from './client';
import { writeAndRefreshFilm } from './clips';
import { createPagedQuery, type PagedQueryOptions } from './pagedQuery';
import type { Capacity, RenderJob, RenderJobInput } from './schema';

export function fetchCapacity(): Promise<Capacity> {
  return readData(getApi().GET('/club/capacity'));
}

export function getCapacityQuery(): UseQueryOptions<Capacity> {
  return { queryKey: ['capacity'], queryFn: fetchCapacity };
}

export function getRenderJobsQuery(): PagedQueryOptions<RenderJob> {
  return createPagedQuery(['renderJobs'], (query) =>
    getApi().GET('/render-jobs', { params: { query } }),
  );
}

export function createRenderJob(body: RenderJobInput): Promise<RenderJob> {
  return writeAndRefreshFilm(getApi().POST('/render-jobs', { body }));
}

export function retryRenderJob(id: string): Promise<RenderJob> {
  return writeAndRefreshFilm(
    getApi().POST('/render-jobs/{id}/retry', { params: { path: { id } } }),
  );
}

export function deleteRenderJob(id: string): Promise<void> {
  return writeAndRefreshFilm(getApi().DELETE('/render-jobs/{id}', { params: { path: { id } } }));
}
