import { useTranslation } from 'react-i18next';

import type { WritableTable } from '@/api/schema';
import { useDisciplinesById } from '@/hooks/useClubData';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEventsById, useEventTitleFormatter } from '@/hooks/useEvents';
import { useLocale } from '@/hooks/useLocale';
import { useMembersById } from '@/hooks/useMembers';
import { getDisciplineName } from '@/lib/disciplines';
import { formatMark, joinDetails } from '@/lib/markFormat';
import type { PendingChange } from '@/lib/sync/types';
import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

import { isRowChange, type UnsentChange } from './unsentChanges';

const TABLE_TILES: Record<WritableTable, { icon: IconName; hue: Hue }> = {
  events: { icon: 'calendar', hue: 'throws' },
  attendance: { icon: 'checkAll', hue: 'distance' },
  marks: { icon: 'ruler', hue: 'sprints' },
  notes: { icon: 'editFilled', hue: 'sprints' },
  stopwatchSessions: { icon: 'timer', hue: 'relays' },
};

interface ChangeDescription {
  title: string;
  caption: string;
  tile: { icon: IconName; hue: Hue };
}

export function useChangeDescription(change: UnsentChange): ChangeDescription {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatInstant, formatRelativeDay } = useDateFormatter();
  const formatEventTitle = useEventTitleFormatter();
  const members = useMembersById();
  const events = useEventsById();
  const disciplines = useDisciplinesById();

  function listTitleParts({ table, payload }: PendingChange): (string | undefined)[] {
    switch (table) {
      case 'events':
        return [formatEventTitle(payload), formatInstant(payload.startsAt, 'day')];
      case 'attendance':
        return [members.get(payload.athleteId)?.name, t(`practice.statuses.${payload.status}`)];
      case 'marks': {
        const discipline = disciplines.get(payload.disciplineId);
        return [
          members.get(payload.athleteId)?.name,
          discipline
            ? `${getDisciplineName(discipline, locale)} ${formatMark(payload, discipline)}`
            : String(payload.value),
        ];
      }
      case 'notes': {
        const event = events.get(payload.eventId);
        return [event && formatEventTitle(event)];
      }
      case 'stopwatchSessions':
        return [payload.title, t('sync.lapCount', { count: payload.laps.length })];
    }
  }

  if (!isRowChange(change)) {
    const event = events.get(change.eventId);
    const { savedSlots, removedSlotIds } = change.edits;
    return {
      title: event
        ? joinDetails(formatEventTitle(event), formatInstant(event.startsAt, 'day'))
        : t('sync.edits.events'),
      caption: t('sync.slotEdits', { count: savedSlots.length + removedSlotIds.length }),
      tile: { icon: 'list', hue: 'throws' },
    };
  }

  const kind = t(`sync.${change.op === 'delete' ? 'deletions' : 'edits'}.${change.table}`);
  const day = formatRelativeDay(change.changedAt);
  const time = formatInstant(change.changedAt, 'time');
  return {
    title: joinDetails(...listTitleParts(change)) || kind,
    caption: `${kind} · ${day === t('common.today') ? time : `${day}, ${time}`}`,
    tile: TABLE_TILES[change.table],
  };
}
