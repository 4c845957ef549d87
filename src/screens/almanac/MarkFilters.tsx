import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AthleteSheet } from '@/components/AthleteSheet';
import { DisciplineSheet } from '@/components/DisciplineSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDisciplinesById } from '@/hooks/useClubData';
import { useEvent } from '@/hooks/useEvents';
import { useLocale } from '@/hooks/useLocale';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { useMember } from '@/hooks/useMembers';
import { useViewer } from '@/hooks/useViewer';
import { formatCalendarDate } from '@/lib/dates';
import { listAthletes, listDisciplines } from '@/lib/markSeries';
import type { MarkFilter } from '@/lib/markTable';
import { getMonthRange } from '@/lib/seasons';

import type { Almanac } from './useAlmanac';
import { useEventFilterOptions } from './useEventFilterOptions';
import type { MarkTable } from './useMarkTable';

const CLEARED_FILTERS = {
  month: { month: undefined },
  athlete: { athleteId: undefined },
  discipline: { disciplineId: undefined },
  source: { eventKind: undefined, eventId: undefined },
} satisfies Record<string, MarkFilter>;

type FilterName = keyof typeof CLEARED_FILTERS;

interface MarkFiltersProps {
  almanac: Almanac;
  table: MarkTable;
  /** Adds the athlete and discipline chips. */
  hasSubjectFilters?: boolean;
}

export function MarkFilters({
  almanac: { summaries, rows },
  table: { filter, changeFilter },
  hasSubjectFilters = false,
}: MarkFiltersProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { timeZone } = useViewer().club;
  const labels = useMarkLabels();
  const [openFilter, setOpenFilter] = useState<FilterName>();
  const { monthOptions, sourceOptions } = useEventFilterOptions(rows);
  const athletes = useMemo(() => listAthletes(summaries), [summaries]);
  const disciplines = useMemo(() => listDisciplines(summaries), [summaries]);
  const athlete = useMember(filter.athleteId);
  const discipline = useDisciplinesById().get(filter.disciplineId ?? '');
  const event = useEvent(filter.eventId);
  const { month, eventKind, isRecordsOnly } = filter;
  const sourceName = event
    ? labels.formatEventTitle(event)
    : eventKind && t(`almanac.filters.${eventKind}`);

  function renderChip(name: FilterName, title: string, value: string | undefined): ReactElement {
    return value === undefined ? (
      <Chip label={title} trailingIcon="chevronDown" onPress={() => setOpenFilter(name)} />
    ) : (
      <Chip
        isSelected
        label={value}
        aria-label={t('almanac.filters.clear', { name: value })}
        trailingIcon="close"
        onPress={() => changeFilter(CLEARED_FILTERS[name])}
      />
    );
  }

  function getSheetProps(name: FilterName): { isOpen: boolean; onClose: () => void } {
    return { isOpen: openFilter === name, onClose: () => setOpenFilter(undefined) };
  }

  return (
    <>
      <ChipRow>
        {renderChip(
          'month',
          t('almanac.filters.month'),
          month && formatCalendarDate(month.firstDate, 'month', locale),
        )}
        {hasSubjectFilters && renderChip('athlete', t('marks.athlete'), athlete?.name)}
        {hasSubjectFilters &&
          renderChip(
            'discipline',
            t('marks.discipline'),
            discipline && labels.formatDiscipline(discipline),
          )}
        <Chip
          label={t('almanac.filters.recordsOnly')}
          isSelected={isRecordsOnly}
          onPress={() => changeFilter({ isRecordsOnly: !isRecordsOnly })}
        />
        {renderChip('source', t('almanac.filters.source'), sourceName)}
      </ChipRow>
      <OptionSheet
        {...getSheetProps('month')}
        title={t('almanac.filters.month')}
        options={monthOptions}
        onSelect={(firstDate) =>
          changeFilter({ month: { firstDate, ...getMonthRange(firstDate, timeZone) } })
        }
      />
      <AthleteSheet
        {...getSheetProps('athlete')}
        athletes={athletes}
        onSelect={(athleteId) => changeFilter({ athleteId })}
      />
      <DisciplineSheet
        {...getSheetProps('discipline')}
        disciplines={disciplines}
        onSelect={(disciplineId) => changeFilter({ disciplineId })}
      />
      <OptionSheet
        {...getSheetProps('source')}
        title={t('marks.meetOrPractice')}
        options={sourceOptions}
        onSelect={(value) =>
          changeFilter(
            value === 'meet' || value === 'practice' ? { eventKind: value } : { eventId: value },
          )
        }
      />
    </>
  );
}
