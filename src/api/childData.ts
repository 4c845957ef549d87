import type { UseQueryOptions } from '@tanstack/react-query';

import { getApi, readData } from './client';
import type { ChildData, DeletionReceipt } from './schema';

export function getChildDataQuery(id: string): UseQueryOptions<ChildData> {
  return {
    queryKey: ['childData', id],
    queryFn: () => readData(getApi().GET('/children/{id}/data', { params: { path: { id } } })),
    // It includes what the visibility matrix hides, so it is not stored on the phone.
    meta: { isPersisted: false },
  };
}

export const deletionReceiptsQuery: UseQueryOptions<DeletionReceipt[]> = {
  queryKey: ['deletionReceipts'],
  queryFn: async () => (await readData(getApi().GET('/deletion-receipts'))).items,
};

export function deleteChildData(id: string, confirmationName: string): Promise<DeletionReceipt> {
  return readData(
    getApi().POST('/children/{id}/deletion', {
      params: { path: { id } },
      body: { confirmationName },
    }),
  );
}
