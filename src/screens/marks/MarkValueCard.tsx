import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mark } from '@/api/schema';
import { Divider } from '@/components/ui/Divider';
import { HeroCard } from '@/components/ui/HeroCard';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { translateErrorCode } from '@/i18n/translateErrorCode';
import { isVerticalJump } from '@/lib/disciplines';
import { formatMark } from '@/lib/markFormat';
import { getValueFields, type MarkInputError } from '@/lib/markInput';
import type { TextVariant } from '@/theme/typography';

import { formatConversion } from './formatConversion';
import { KeypadField } from './KeypadField';
import { NotationControl } from './NotationControl';
import type { MarkDraft } from './useMarkDraft';
import { WindRow } from './WindRow';

// The width, in characters, that the second field's unit and gap add.
const SECOND_FIELD_LENGTH = 3;
const MINUTES_HINT_MIN_DISTANCE = 400;

interface MarkValueCardProps {
  draft: MarkDraft;
  bestMark: Mark | undefined;
  error: MarkInputError | undefined;
  isCompact: boolean;
}

function chooseVariant(characterCount: number, isCompact: boolean): TextVariant {
  if (isCompact) {
    if (characterCount <= 5) return 'numeralL';
    return characterCount <= 8 ? 'display' : 'title';
  }
  if (characterCount <= 7) return 'timer';
  return characterCount <= 9 ? 'numeralDisplay' : 'numeralL';
}

export function MarkValueCard({
  draft,
  bestMark,
  error,
  isCompact,
}: MarkValueCardProps): ReactElement {
  const { t } = useTranslation();
  const { discipline, notation, input } = draft;
  const measurement = draft.parsedInput?.measurement;
  const fields = getValueFields(discipline, notation);
  const characterCount =
    fields.map((field) => input[field] || '0').join('').length +
    (fields.length - 1) * SECOND_FIELD_LENGTH;
  const hue = error ? 'danger' : (discipline?.group ?? 'neutral');

  function getHeading(): string {
    if (!discipline) return t('marks.mark');
    if (discipline.unit === 'seconds') return t('marks.entry.time');
    return t(isVerticalJump(discipline) ? 'marks.entry.height' : 'marks.entry.distance');
  }

  function getHint(): string | undefined {
    if (!discipline) return undefined;
    if (discipline.unit === 'meters') return measurement && formatConversion(measurement, t);
    if (measurement?.isHandTimed)
      return t('marks.entry.savesAs', { mark: formatMark(measurement, discipline) });
    const needsMinutes = (discipline.distanceMeters ?? Infinity) >= MINUTES_HINT_MIN_DISTANCE;
    return needsMinutes && !input.time.includes(':') ? t('marks.entry.minutesHint') : undefined;
  }

  const notationControl = discipline && (
    <NotationControl unit={discipline.unit} notation={notation} onChange={draft.changeNotation} />
  );

  return (
    <HeroCard hue={hue} style={styles.ring} contentStyle={styles.card}>
      <View style={[styles.value, isCompact && styles.compactValue]}>
        {!isCompact && (
          <View style={styles.headingRow}>
            <Text variant="overline" color={hue}>
              {getHeading()}
            </Text>
            {notationControl}
          </View>
        )}
        <View style={styles.valueRow}>
          <View style={[styles.fields, !isCompact && styles.tallFields]}>
            {fields.map((field) => (
              <KeypadField
                key={field}
                field={field}
                text={input[field]}
                placeholder="0"
                variant={chooseVariant(characterCount, isCompact)}
                isActive={draft.activeField === field}
                onPress={() => draft.focusField(field)}
              />
            ))}
          </View>
          {isCompact && notationControl}
        </View>
        {error ? (
          <InlineError message={translateErrorCode(error)} />
        ) : (
          <View style={styles.captions}>
            <Text variant="bodySmall" color="textSecondary">
              {getHint()}
            </Text>
            {discipline && bestMark && (
              <Text variant="bodySmall" color="textSecondary">
                {t('marks.entry.bestSoFar')}{' '}
                <Text variant="label" color="personalRecord">
                  {formatMark(bestMark, discipline)}
                </Text>
              </Text>
            )}
          </View>
        )}
      </View>
      {discipline?.hasWind && (
        <>
          <Divider />
          <WindRow draft={draft} isCompact={isCompact} />
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  ring: { flexGrow: 1 },
  card: { padding: 0 },
  value: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  compactValue: { justifyContent: 'center', gap: 2, paddingVertical: 6 },
  headingRow: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 50,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  fields: { flex: 1, flexDirection: 'row', gap: 6 },
  // The margins remove the empty space that the line has above and below its digits.
  tallFields: { minHeight: 80, marginVertical: -8 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    minHeight: 18,
  },
});
