import type { ReactElement } from 'react';

import { PollSkeleton } from '@/components/polls/PollSkeleton';
import { SkeletonRows } from '@/components/ui/Skeleton';

export function LockerSkeleton(): ReactElement {
  return (
    <>
      <PollSkeleton rowHeights={[48, 48, 48]} />
      <SkeletonRows rowCount={1} />
      <SkeletonRows rowCount={1} />
      <SkeletonRows rowCount={1} />
    </>
  );
}
