import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

import type { UnsentChange } from './unsentChanges';
import { useChangeDescription } from './useChangeDescription';

export function PendingChangeRow({ change }: { change: UnsentChange }): ReactElement {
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
