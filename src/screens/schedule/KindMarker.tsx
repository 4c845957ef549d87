import type { ReactElement } from 'react';

import type { EventKind } from '@/api/schema';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/colors';

import { EVENT_HUES } from './eventHues';

/** A flag for a meet and a dot for a practice. */
export function KindMarker({
  kind,
  color = EVENT_HUES[kind],
}: {
  kind: EventKind;
  color?: ColorName;
}): ReactElement {
  return kind === 'meet' ? (
    <Icon name="flag" size={11} color={color} />
  ) : (
    <ColorDot size={6} color={color} />
  );
}
