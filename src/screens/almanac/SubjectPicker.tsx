import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { AthleteSheet } from '@/components/AthleteSheet';
import { DisciplineSheet } from '@/components/DisciplineSheet';
import { AddDisciplineButton } from '@/components/marks/AddDisciplineButton';
import { SubjectFields } from '@/components/marks/SubjectFields';
import { IconTile } from '@/components/ui/IconTile';
import { ALL_ID } from '@/lib/almanacSubject';
import { listAthletes, listDisciplines } from '@/lib/markSeries';

import type { Almanac } from './useAlmanac';

interface SubjectPickerProps {
  almanac: Almanac;
  hasAllDisciplines?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Lists only the athletes and disciplines that have marks in the season. */
export function SubjectPicker({
  almanac: { summaries, subject, selectSubject },
  hasAllDisciplines = false,
  style,
}: SubjectPickerProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'athlete' | 'discipline'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const athletes = useMemo(() => listAthletes(summaries), [summaries]);
  const disciplines = useMemo(() => listDisciplines(subject.athleteSummaries), [subject]);
  const discipline = hasAllDisciplines
    ? subject.discipline
    : subject.disciplineSummaries[0]?.discipline;
  const allAthletes = {
    value: ALL_ID,
    label: t('almanac.allAthletes'),
    caption: t('almanac.rankingHint'),
    leading: <IconTile icon="members" hue="accent" />,
  };
  const allDisciplines = {
    value: ALL_ID,
    label: t('almanac.allDisciplines'),
    leading: <IconTile icon="ruler" hue="accent" />,
  };

  return (
    <>
      <SubjectFields
        athlete={subject.athlete}
        discipline={discipline}
        placeholders={{ athlete: allAthletes.label, discipline: allDisciplines.label }}
        onPress={setOpenSheet}
        style={style}
      />
      <AthleteSheet
        isOpen={openSheet === 'athlete'}
        onClose={closeSheet}
        athletes={athletes}
        leadingOptions={[allAthletes]}
        selected={subject.ids.athleteId}
        onSelect={(athleteId) => selectSubject({ athleteId })}
      />
      <DisciplineSheet
        isOpen={openSheet === 'discipline'}
        onClose={closeSheet}
        disciplines={disciplines}
        leadingOptions={hasAllDisciplines ? [allDisciplines] : []}
        selectedId={discipline?.id ?? ALL_ID}
        onSelect={(disciplineId) => selectSubject({ disciplineId })}
        footer={<AddDisciplineButton onClose={closeSheet} />}
      />
    </>
  );
}
