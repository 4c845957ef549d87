import type { ReactElement } from 'react';

import type { RecordStatus } from '@/lib/personalRecords';

import { PersonalRecordBadge } from '../ui/PersonalRecordBadge';

export function RecordStatusBadge({ status }: { status: RecordStatus }): ReactElement | null {
  return status === 'none' ? null : <PersonalRecordBadge isCurrent={status === 'current'} />;
}
