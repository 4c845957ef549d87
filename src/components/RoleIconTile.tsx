import type { ReactElement } from 'react';

import type { Role } from '@/api/schema';

import { IconTile } from './ui/IconTile';

const ROLE_TILES = {
  athlete: { icon: 'run', hue: 'distance' },
  guardian: { icon: 'members', hue: 'jumps' },
  coach: { icon: 'stopwatch', hue: 'sprints' },
  admin: { icon: 'admin', hue: 'sprints' },
} as const;

export function RoleIconTile({ role }: { role: Role }): ReactElement {
  return <IconTile {...ROLE_TILES[role]} />;
}
