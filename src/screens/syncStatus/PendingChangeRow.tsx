import type { ReactElement } from 'react';

import { UploadStatus } from '@/components/media/UploadStatus';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { UnsentChange } from '@/hooks/useUnsentChanges';

import { useChangeDescription } from './useChangeDescription';

export function PendingChangeRow({ change }: { change: UnsentChange }): ReactElement {
  const { title, caption, body, tile } = useChangeDescription(change);
  return (
    <ListRow
      title={title}
      subtitle={caption}
      leading={<IconTile {...tile} size={40} />}
      trailing={change.queue !== 'uploads' && <Icon name="uploadOutline" color="warning" />}
    >
      {body ? (
        <Text variant="bodySmall" numberOfLines={1}>
          {body}
        </Text>
      ) : null}
      {change.queue === 'uploads' && <UploadStatus upload={change.entry} />}
    </ListRow>
  );
}
