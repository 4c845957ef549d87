import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import type { Discipline, Member } from '@/api/schema';
import { useMarkLabels } from '@/hooks/useMarkLabels';

import { FieldPair } from './FieldPair';
import { GroupIconTile } from '../GroupIconTile';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/IconTile';
import { SelectField } from '../ui/SelectField';

const ICON_SIZE = 30;
const CHARACTER_WIDTH = 8.6;
// The width of a field's padding, icon and chevron, with its share of the screen's gutters.
const FIELD_FRAME_WIDTH = 96;
const MAX_FIELD_FRACTION = 0.58;

interface SubjectFieldsProps {
  athlete: Member | undefined;
  discipline: Discipline | undefined;
  /** The value of a field that has no athlete or no discipline. */
  placeholders: { athlete: string; discipline: string };
  onPress: (field: 'athlete' | 'discipline') => void;
  style?: StyleProp<ViewStyle>;
}

/** The athlete and discipline SelectFields. Long names displace the icons. */
export function SubjectFields({
  athlete,
  discipline,
  placeholders,
  onPress,
  style,
}: SubjectFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDiscipline } = useMarkLabels();
  const { width, fontScale } = useWindowDimensions();
  const athleteName = athlete?.name ?? placeholders.athlete;
  const disciplineName = discipline ? formatDiscipline(discipline) : placeholders.discipline;
  const estimateWidth = (name: string): number =>
    FIELD_FRAME_WIDTH + name.length * CHARACTER_WIDTH * fontScale;
  const fieldWidths = [estimateWidth(athleteName), estimateWidth(disciplineName)] as const;
  const hasIcons =
    fieldWidths[0] + fieldWidths[1] <= width &&
    Math.max(...fieldWidths) <= width * MAX_FIELD_FRACTION;
  const athleteIcon = athlete ? (
    <Avatar name={athlete.name} hue={athlete.group} size={ICON_SIZE} />
  ) : (
    <IconTile icon="members" size={ICON_SIZE} />
  );
  const disciplineIcon = discipline ? (
    <GroupIconTile group={discipline.group} size={ICON_SIZE} />
  ) : (
    <IconTile icon="ruler" size={ICON_SIZE} />
  );

  return (
    <FieldPair growingIndex={fieldWidths[0] >= fieldWidths[1] ? 0 : 1} style={style}>
      <SelectField
        label={t('marks.athlete')}
        value={athleteName}
        leading={hasIcons && athleteIcon}
        onPress={() => onPress('athlete')}
        style={styles.field}
      />
      <SelectField
        label={t('marks.discipline')}
        value={disciplineName}
        leading={hasIcons && disciplineIcon}
        onPress={() => onPress('discipline')}
        style={styles.field}
      />
    </FieldPair>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
});
