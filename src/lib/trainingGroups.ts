import type { TrainingGroup } from '@/api/schema';

export const TRAINING_GROUPS: TrainingGroup[] = [
  'sprints',
  'hurdles',
  'distance',
  'jumps',
  'throws',
  'relays',
];
