import type { EventKind } from '@/api/schema';
import type { Hue } from '@/theme/colors';

export const EVENT_HUES: Record<EventKind, Hue> = { practice: 'sprints', meet: 'throws' };
