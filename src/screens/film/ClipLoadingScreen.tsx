import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII } from '@/theme/layout';

/** The skeleton or the error of a screen whose clip `query` has not delivered. */
export function ClipLoadingScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactElement {
  const { t } = useTranslation();
  const skeleton = (
    <>
      <SkeletonBlock height={320} />
      <SkeletonBlock height={150} radius={RADII.card} />
    </>
  );
  return (
    <ScreenLayout title={title}>
      <QueryBoundary query={query} errorTitle={t('film.clipLoadFailed')} skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
    </ScreenLayout>
  );
}
