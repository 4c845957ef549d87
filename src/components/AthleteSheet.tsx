import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/schema';
import { useActiveAthletes } from '@/hooks/useMembers';

import { Avatar } from './ui/Avatar';
import { OptionSheet, type SheetOption } from './ui/OptionSheet';
import { PrimaryButton } from './ui/PrimaryButton';

interface AthleteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Defaults to the club's active athletes. */
  athletes?: readonly Member[];
  /** Listed above the athletes, such as "Whole club". */
  leadingOptions?: readonly SheetOption[];
  /** An array of ids makes it a multiple choice, in which `onSelect` reports the toggled id. */
  selected?: string | readonly string[] | null;
  onSelect: (athleteId: string) => void;
  /** Defaults to a Done button in a multiple choice. */
  footer?: ReactNode;
}

export function AthleteSheet({
  title,
  athletes,
  leadingOptions = [],
  footer,
  ...sheetProps
}: AthleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const activeAthletes = useActiveAthletes();
  const listedAthletes = athletes ?? activeAthletes;
  const isMultiple = Array.isArray(sheetProps.selected);
  const options = useMemo(
    () =>
      listedAthletes.map(({ id, name, group }) => ({
        value: id,
        label: name,
        caption: group && t(`common.groups.${group}`),
        leading: <Avatar name={name} hue={group} />,
      })),
    [listedAthletes, t],
  );
  return (
    <OptionSheet
      {...sheetProps}
      title={title ?? t(isMultiple ? 'practice.chooseAthletes' : 'practice.chooseAthlete')}
      options={[...leadingOptions, ...options]}
      emptyMessage={t('practice.noAthletes')}
      footer={
        footer ??
        (isMultiple && (
          <PrimaryButton label={t('common.done')} icon="check" onPress={sheetProps.onClose} />
        ))
      }
    />
  );
}
