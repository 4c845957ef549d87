import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRenderJobsQuery } from '@/api/renders';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';

import { type RenderJobHandlers, RenderJobRow } from './RenderJobRow';

// Older composites are in the clip grid.
const MAX_DONE_JOB_COUNT = 5;

export function RenderJobList(handlers: RenderJobHandlers): ReactElement | null {
  const { t } = useTranslation();
  const jobs = useInfiniteQuery(getRenderJobsQuery()).data ?? [];
  if (jobs.length === 0) return null;
  const olderJobs = jobs.filter((job) => job.state === 'done').slice(MAX_DONE_JOB_COUNT);
  return (
    <Section title={t('film.jobs.title')}>
      <ListCard>
        {jobs
          .filter((job) => !olderJobs.includes(job))
          .map((job) => (
            <RenderJobRow key={job.id} job={job} {...handlers} />
          ))}
      </ListCard>
    </Section>
  );
}
