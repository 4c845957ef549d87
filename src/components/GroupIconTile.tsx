import type { ReactElement } from 'react';

import type { TrainingGroup } from '@/api/schema';
import type { IconName } from '@/theme/icons';

import { IconTile } from './ui/IconTile';

const GROUP_ICONS: Record<TrainingGroup, IconName> = {
  sprints: 'run',
  hurdles: 'hurdle',
  distance: 'distanceRun',
  jumps: 'jump',
  throws: 'throw',
  relays: 'relay',
};

interface GroupIconTileProps {
  group: TrainingGroup;
  size?: number;
}

export function GroupIconTile({ group, size }: GroupIconTileProps): ReactElement {
  return <IconTile icon={GROUP_ICONS[group]} hue={group} size={size} />;
}
