import type { ChildRecordKind, DeletedRecordCount } from '@/api/schema';
import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export const KIND_ICONS: Record<ChildRecordKind, { icon: IconName; hue: Hue }> = {
  marks: { icon: 'chart', hue: 'sprints' },
  attendance: { icon: 'checkAll', hue: 'distance' },
  clips: { icon: 'film', hue: 'relays' },
  votes: { icon: 'poll', hue: 'jumps' },
  replies: { icon: 'message', hue: 'hurdles' },
  laps: { icon: 'timer', hue: 'sprints' },
  messages: { icon: 'messages', hue: 'jumps' },
  clipShares: { icon: 'video', hue: 'relays' },
  reactions: { icon: 'heart', hue: 'hurdles' },
  readReceipts: { icon: 'eye', hue: 'jumps' },
  signups: { icon: 'flag', hue: 'throws' },
  reports: { icon: 'warning', hue: 'warning' },
  devices: { icon: 'phone', hue: 'neutral' },
};

export function sumCounts(counts: DeletedRecordCount[]): number {
  return counts.reduce((total, { count }) => total + count, 0);
}
