import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Discipline, MarkUnit } from '@/api/schema';
import { useDisciplines } from '@/hooks/useClubData';
import { useLocale } from '@/hooks/useLocale';
import { getDisciplineName } from '@/lib/disciplines';

import { GroupIconTile } from './GroupIconTile';
import { OptionSheet, type SheetOption } from './ui/OptionSheet';

interface DisciplineSheetProps {
  isOpen: boolean;
  onClose: () => void;
  subtitle?: string;
  selectedId?: string | null;
  onSelect: (disciplineId: string) => void;
  /** Defaults to the club's disciplines. */
  disciplines?: readonly Discipline[];
  /** Lists only the disciplines that are measured in this unit. */
  unit?: MarkUnit;
  /** Listed above the disciplines, such as "All events". */
  leadingOptions?: readonly SheetOption[];
  footer?: ReactNode;
}

export function DisciplineSheet({
  selectedId,
  disciplines,
  unit,
  leadingOptions = [],
  ...sheetProps
}: DisciplineSheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const clubDisciplines = useDisciplines();
  const listedDisciplines = disciplines ?? clubDisciplines;
  const options = useMemo(
    () =>
      listedDisciplines
        .filter((discipline) => !unit || discipline.unit === unit)
        .map((discipline) => ({
          value: discipline.id,
          label: getDisciplineName(discipline, locale),
          caption: t(`common.groups.${discipline.group}`),
          leading: <GroupIconTile group={discipline.group} />,
        })),
    [listedDisciplines, unit, locale, t],
  );
  return (
    <OptionSheet
      {...sheetProps}
      title={t('marks.chooseDiscipline')}
      options={[...leadingOptions, ...options]}
      selected={selectedId}
    />
  );
}
