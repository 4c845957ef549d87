import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { PendingChange } from '@/lib/sync/types';

import { useChangeDescription } from './useChangeDescription';

export function PendingChangeRow({ change }: { change: PendingChange }): ReactElement {
  const { title, caption, tile } = useChangeDescription(change);
  return (
    <ListRow
      title={title}
      subtitle={caption}
      leading={<IconTile {...tile} size={40} />}
      trailing={<Icon name="uploadOutline" color="warning" />}
    />
  );
}
