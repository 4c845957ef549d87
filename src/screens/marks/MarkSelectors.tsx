import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AthleteSheet } from '@/components/AthleteSheet';
import { DisciplineSheet } from '@/components/DisciplineSheet';
import { AddDisciplineButton } from '@/components/marks/AddDisciplineButton';
import { SubjectFields } from '@/components/marks/SubjectFields';
import { useDisciplines } from '@/hooks/useClubData';
import { useActiveAthletes } from '@/hooks/useMembers';
import { moveToFront } from '@/lib/markDefaults';
import type { MarkSeries } from '@/lib/markSeries';

import { EventSelector } from './EventSelector';
import type { MarkDraft } from './useMarkDraft';

export type SelectorName = 'athlete' | 'discipline' | 'event';

interface MarkSelectorsProps {
  draft: MarkDraft;
  athleteSeries: readonly MarkSeries[];
  openSelector: SelectorName | undefined;
  onOpenSelector: (name: SelectorName | undefined) => void;
}

/** Each sheet starts with the likely choices: the discipline's group, or the athlete's disciplines. */
export function MarkSelectors({
  draft,
  athleteSeries,
  openSelector,
  onOpenSelector,
}: MarkSelectorsProps): ReactElement {
  const { t } = useTranslation();
  const activeAthletes = useActiveAthletes();
  const clubDisciplines = useDisciplines();
  const { athlete, discipline } = draft;
  const athletes = useMemo(
    () => moveToFront(activeAthletes, ({ group }) => !!discipline && group === discipline.group),
    [activeAthletes, discipline],
  );
  const disciplines = useMemo(
    () =>
      moveToFront(clubDisciplines, ({ id }) =>
        athleteSeries.some((series) => series.discipline.id === id),
      ),
    [clubDisciplines, athleteSeries],
  );
  const closeSheet = (): void => onOpenSelector(undefined);

  return (
    <>
      <SubjectFields
        athlete={athlete}
        discipline={discipline}
        placeholders={{ athlete: t('common.choose'), discipline: t('common.choose') }}
        onPress={onOpenSelector}
      />
      <EventSelector
        choice={draft.eventChoice}
        isOpen={openSelector === 'event'}
        onOpen={() => onOpenSelector('event')}
        onClose={closeSheet}
      />
      <AthleteSheet
        isOpen={openSelector === 'athlete'}
        onClose={closeSheet}
        athletes={athletes}
        selected={athlete?.id}
        onSelect={draft.selectAthlete}
      />
      <DisciplineSheet
        isOpen={openSelector === 'discipline'}
        onClose={closeSheet}
        disciplines={disciplines}
        selectedId={discipline?.id}
        onSelect={draft.selectDiscipline}
        footer={<AddDisciplineButton onClose={closeSheet} />}
      />
    </>
  );
}
