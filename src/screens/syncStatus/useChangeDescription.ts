import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getClipQuery } from '@/api/clips';
import type { Clip, WritableTable } from '@/api/schema';
import { useDisciplinesById } from '@/hooks/useClubData';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEventsById, useEventTitleFormatter } from '@/hooks/useEvents';
import { useLocale } from '@/hooks/useLocale';
import { useMembersById } from '@/hooks/useMembers';
import type { UnsentChange } from '@/hooks/useUnsentChanges';
import { getDisciplineName } from '@/lib/disciplines';
import type { AnnotationChange } from '@/lib/film/clips';
import { formatMark, joinDetails } from '@/lib/markFormat';
import type { PendingChange } from '@/lib/sync/types';
import type { PendingUpload } from '@/lib/uploads';
import type { QueuedSlotEdits } from '@/stores/slotEditStore';
import { findUpload } from '@/stores/uploadStore';
import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

interface ChangeDescription {
  title: string;
  caption: string;
  /** The text that the user typed for a note or a post. */
  body?: string;
  tile: { icon: IconName; hue: Hue };
}

const TABLE_TILES: Record<WritableTable, ChangeDescription['tile']> = {
  events: { icon: 'calendar', hue: 'throws' },
  attendance: { icon: 'checkAll', hue: 'distance' },
  marks: { icon: 'ruler', hue: 'sprints' },
  notes: { icon: 'editFilled', hue: 'sprints' },
  stopwatchSessions: { icon: 'timer', hue: 'relays' },
};

export function useChangeDescription(change: UnsentChange): ChangeDescription {
  const { t } = useTranslation();
  const locale = useLocale();
  const queryClient = useQueryClient();
  const { formatInstant, formatRelativeDay } = useDateFormatter();
  const formatEventTitle = useEventTitleFormatter();
  const members = useMembersById();
  const events = useEventsById();
  const disciplines = useDisciplinesById();

  function formatChangeTime(instant: string): string {
    const day = formatRelativeDay(instant);
    const time = formatInstant(instant, 'time');
    return day === t('common.today') ? time : `${day}, ${time}`;
  }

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

  function describeRowChange(entry: PendingChange): ChangeDescription {
    const kind = t(`sync.${entry.op === 'delete' ? 'deletions' : 'edits'}.${entry.table}`);
    return {
      title: joinDetails(...listTitleParts(entry)) || kind,
      caption: joinDetails(kind, formatChangeTime(entry.changedAt)),
      body: entry.table === 'notes' ? entry.payload.body : undefined,
      tile: TABLE_TILES[entry.table],
    };
  }

  function describeSlotEdits({ eventId, edits }: QueuedSlotEdits): ChangeDescription {
    const event = events.get(eventId);
    const count = edits.savedSlots.length + edits.removedSlotIds.length;
    return {
      title: event
        ? joinDetails(formatEventTitle(event), formatInstant(event.startsAt, 'day'))
        : t('sync.edits.events'),
      caption: t('sync.slotEdits', { count }),
      tile: { icon: 'list', hue: 'throws' },
    };
  }

  function describeUpload({ target, files, createdAt }: PendingUpload): ChangeDescription {
    const time = formatChangeTime(createdAt);
    if (target.type === 'clip')
      return {
        title: target.title,
        caption: joinDetails(t('film.clip'), time),
        tile: { icon: 'film', hue: 'relays' },
      };
    return {
      title: t(target.isAnnouncement ? 'sync.announcement' : 'sync.post'),
      caption: joinDetails(
        files.length > 0 ? t('sync.fileCount', { count: files.length }) : t('common.tabs.Timeline'),
        time,
      ),
      body: target.body,
      tile: { icon: target.isAnnouncement ? 'announcement' : 'timeline', hue: 'hurdles' },
    };
  }

  function describeAnnotation({ op, clipId, annotation }: AnnotationChange): ChangeDescription {
    const uploadTarget = findUpload(clipId)?.target;
    const clip =
      uploadTarget?.type === 'clip'
        ? uploadTarget
        : queryClient.getQueryData<Clip>(getClipQuery(clipId).queryKey);
    return {
      title: joinDetails(clip?.title, t(`film.shapes.${annotation.shape}`)),
      caption: t(op === 'delete' ? 'sync.deletions.annotations' : 'sync.edits.annotations'),
      tile: { icon: 'lineTool', hue: 'personalRecord' },
    };
  }

  switch (change.queue) {
    case 'rows':
      return describeRowChange(change.entry);
    case 'slotEdits':
      return describeSlotEdits(change.entry);
    case 'uploads':
      return describeUpload(change.entry);
    case 'annotations':
      return describeAnnotation(change.entry);
  }
}
