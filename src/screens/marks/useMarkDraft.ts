import { useMemo, useState } from 'react';

import type { Discipline, Mark, Member } from '@/api/schema';
import { useDisciplinesById } from '@/hooks/useClubData';
import { useMember } from '@/hooks/useMembers';
import { useMarks } from '@/hooks/useRecords';
import { getDefaultNotation } from '@/lib/markDefaults';
import {
  applyKey,
  copyTimeToMeters,
  EMPTY_INPUT,
  formatMarkInput,
  getValueFields,
  type InputField,
  type KeypadKey,
  type MarkInput,
  type MarkNotation,
  type ParsedInput,
  parseMarkInput,
} from '@/lib/markInput';

import { type EventChoice, useEventChoice } from './useEventChoice';

export type MarkTarget = Partial<Pick<Mark, 'athleteId' | 'disciplineId' | 'eventId'>>;

export interface MarkDraft {
  athlete: Member | undefined;
  discipline: Discipline | undefined;
  eventChoice: EventChoice;
  notation: MarkNotation;
  input: MarkInput;
  /** The field that the keypad types into. */
  activeField: InputField;
  /** Undefined until a discipline is chosen. */
  parsedInput: ParsedInput | undefined;
  isDirty: boolean;
  selectAthlete: (athleteId: string) => void;
  selectDiscipline: (disciplineId: string) => void;
  changeNotation: (change: Partial<MarkNotation>) => void;
  focusField: (field: InputField) => void;
  pressKey: (key: KeypadKey) => void;
  toggleWindSign: () => void;
}

/** Holds the unsaved state of the entry form, starting from `editedMark` if there is one. */
export function useMarkDraft(target: MarkTarget, editedMark: Mark | undefined): MarkDraft {
  const marks = useMarks();
  const initialIds = editedMark ?? target;
  const [athleteId, selectAthlete] = useState(initialIds.athleteId);
  const [disciplineId, setDisciplineId] = useState(initialIds.disciplineId);
  const eventChoice = useEventChoice(initialIds.eventId);
  const eventId = eventChoice.event?.id;
  const discipline = useDisciplinesById().get(disciplineId ?? '');

  const [initialInput] = useState(() =>
    editedMark && discipline ? formatMarkInput(editedMark, discipline) : EMPTY_INPUT,
  );
  const [input, setInput] = useState(initialInput);
  const [focusedField, focusField] = useState<InputField>();
  const [notationChange, setNotationChange] = useState<Partial<MarkNotation>>({});
  // A mark that syncs in from another coach must not switch the units while this one is typed.
  const [initialMarks] = useState(marks);
  const defaultNotation = useMemo(() => {
    const disciplineMarks = initialMarks.filter((mark) => mark.disciplineId === disciplineId);
    return editedMark ?? getDefaultNotation(disciplineMarks, eventId);
  }, [editedMark, initialMarks, disciplineId, eventId]);
  const { isHandTimed, isImperial } = { ...defaultNotation, ...notationChange };
  const notation = { isHandTimed, isImperial };

  const valueFields = getValueFields(discipline, notation);
  const fields: InputField[] = discipline?.hasWind ? [...valueFields, 'wind'] : valueFields;
  const activeField = fields.find((field) => field === focusedField) ?? valueFields[0];
  const choices = { athleteId, disciplineId, eventId, ...notation };

  return {
    athlete: useMember(athleteId),
    discipline,
    eventChoice,
    notation,
    input,
    activeField,
    parsedInput: discipline && parseMarkInput(input, notation, discipline),
    isDirty: hasChanged(input, initialInput) || (!!editedMark && hasChanged(choices, editedMark)),
    selectAthlete,
    selectDiscipline(nextDisciplineId) {
      if (!discipline) setInput(copyTimeToMeters);
      setDisciplineId(nextDisciplineId);
    },
    changeNotation: (change) => setNotationChange({ ...notationChange, ...change }),
    focusField,
    pressKey(key) {
      if (activeField === 'feet' && key === '.') return focusField('inches');
      if (activeField === 'inches' && key === 'backspace' && input.inches === '') {
        return focusField('feet');
      }
      setInput((current) => ({
        ...current,
        [activeField]: applyKey(current[activeField], key, activeField),
      }));
    },
    toggleWindSign() {
      focusField('wind');
      setInput((current) => ({ ...current, isHeadwind: !current.isHeadwind }));
    },
  };
}

function hasChanged<Values extends object>(values: Values, initialValues: Values): boolean {
  return (Object.keys(values) as (keyof Values)[]).some(
    (key) => values[key] !== initialValues[key],
  );
}
