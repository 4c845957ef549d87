import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarkUnit } from '@/api/schema';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { MarkNotation } from '@/lib/markInput';

// `flag` is true for the option `whenSet`. Labels and options are keys of `marks.entry`.
const CONTROLS = {
  seconds: {
    label: 'timing',
    flag: 'isHandTimed',
    options: ['hand', 'automatic'],
    whenSet: 'hand',
  },
  meters: {
    label: 'units',
    flag: 'isImperial',
    options: ['metric', 'imperial'],
    whenSet: 'imperial',
  },
} as const;

interface NotationControlProps {
  unit: MarkUnit;
  notation: MarkNotation;
  onChange: (change: Partial<MarkNotation>) => void;
}

/** Chooses hand or automatic timing for a time, and meters or feet for a distance. */
export function NotationControl({ unit, notation, onChange }: NotationControlProps): ReactElement {
  const { t } = useTranslation();
  const { label, flag, options, whenSet } = CONTROLS[unit];
  return (
    <SegmentedControl
      isContentSized
      label={t(`marks.entry.${label}`)}
      options={options.map((option) => ({
        value: option === whenSet ? 'set' : 'unset',
        label: t(`marks.entry.${option}`),
      }))}
      value={notation[flag] ? 'set' : 'unset'}
      onChange={(value) => onChange({ [flag]: value === 'set' })}
    />
  );
}
