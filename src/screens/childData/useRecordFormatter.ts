import { useTranslation } from 'react-i18next';

import type {
  AttendanceStatus,
  ChildData,
  ChildRecord,
  ChildRecordKind,
  ReactionEmoji,
} from '@/api/schema';
import { useDisciplinesById } from '@/hooks/useClubData';
import { useLocale } from '@/hooks/useLocale';
import { getDisciplineName } from '@/lib/disciplines';
import { formatMark, formatSeconds } from '@/lib/markFormat';

interface RecordText {
  record: string;
  /** The time or the distance of a mark. */
  result?: string;
  context?: string;
}

interface RecordFormatter {
  formatRecord: (kind: ChildRecordKind, record: ChildRecord) => RecordText;
  formatProfile: (data: ChildData) => RecordText[];
}

/** Gives the screens and the export the same wording. */
export function useRecordFormatter(): RecordFormatter {
  const { t } = useTranslation();
  const locale = useLocale();
  const disciplinesById = useDisciplinesById();

  function formatMarkRecord({ disciplineId = '', value = 0, ...mark }: ChildRecord): RecordText {
    const discipline = disciplinesById.get(disciplineId);
    if (!discipline) return { record: String(value) };
    return {
      record: getDisciplineName(discipline, locale),
      result: formatMark({ ...mark, value }, discipline),
    };
  }

  function formatRecord(kind: ChildRecordKind, record: ChildRecord): RecordText {
    const { title, detail } = record;
    const eventTitle = title || t('common.eventKinds.practice');
    const postText = title || t('childData.mediaPost');
    switch (kind) {
      case 'marks':
        return { ...formatMarkRecord(record), context: eventTitle };
      case 'attendance':
        return {
          record: t(`practice.statuses.${detail as AttendanceStatus}`),
          context: eventTitle,
        };
      case 'laps':
        return { record: formatSeconds(record.value ?? 0), context: title };
      case 'votes':
      case 'signups':
        return { record: detail, context: title };
      case 'replies':
        return { record: detail, context: postText };
      case 'reactions':
        return { record: t(`timeline.reactions.${detail as ReactionEmoji}`), context: postText };
      case 'messages':
        return { record: title, context: t('childData.sentBy', { name: detail }) };
      case 'devices':
        return { record: t('childData.device'), context: detail && t('childData.receivesPushes') };
      default:
        return { record: title };
    }
  }

  function formatProfile({ profile, guardianNames }: ChildData): RecordText[] {
    return [
      { context: t('childData.profile.name'), record: profile.name },
      { context: t('childData.profile.email'), record: profile.email ?? t('common.none') },
      {
        context: t('childData.profile.group'),
        record: t(profile.group ? `common.groups.${profile.group}` : 'common.none'),
      },
      { context: t('childData.profile.language'), record: t(`common.languages.${profile.locale}`) },
      { context: t('childData.profile.guardians'), record: guardianNames.join(', ') },
    ];
  }

  return { formatRecord, formatProfile };
}
