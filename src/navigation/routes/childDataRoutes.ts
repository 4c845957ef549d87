import { ChildClipScreen } from '@/screens/childData/ChildClipScreen';
import { ChildDataScreen } from '@/screens/childData/ChildDataScreen';
import { ChildRecordsScreen } from '@/screens/childData/ChildRecordsScreen';
import { DeletionReceiptScreen } from '@/screens/childData/DeletionReceiptScreen';

import type { AreaRoutes } from '../types';

export const childDataRoutes: AreaRoutes = {
  stack: {
    ChildData: ChildDataScreen,
    ChildRecords: ChildRecordsScreen,
    ChildClip: ChildClipScreen,
    DeletionReceipt: DeletionReceiptScreen,
  },
};
