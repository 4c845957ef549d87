import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import type { Discipline, Member } from '@/api/schema';
import { useMarkLabels } from '@/hooks/useMarkLabels';

import { GroupIconTile } from '../GroupIconTile';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/IconTile';
import { SelectField } from '../ui/SelectField';

const ICON_SIZE = 30;
const CHARACTER_WIDTH = 8.6;
// The width of a field's padding, icon and chevron, and of both fields' with the screen's gutters.
const FIELD_FRAME_WIDTH = 82;
const FRAME_WIDTH = 2 * FIELD_FRAME_WIDTH + 40;

interface SubjectFieldsProps {
  athlete: Member | undefined;
  discipline: Discipline | undefined;
  /** The value of a field that has no athlete or no discipline. */
  placeholders: { athlete: string; discipline: string };
  onPress: (field: 'athlete' | 'discipline') => void;
  style?: StyleProp<ViewStyle>;
}

function getFieldStyle(value: string): ViewStyle {
  return { flex: FIELD_FRAME_WIDTH + value.length * CHARACTER_WIDTH };
}

/** The athlete and discipline SelectFields, sized by their names. Long names displace the icons. */
export function SubjectFields({
  athlete,
  discipline,
  placeholders,
  onPress,
  style,
}: SubjectFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDiscipline } = useMarkLabels();
  const { width } = useWindowDimensions();
  const athleteName = athlete?.name ?? placeholders.athlete;
  const disciplineName = discipline ? formatDiscipline(discipline) : placeholders.discipline;
  const hasIcons = (athleteName + disciplineName).length * CHARACTER_WIDTH + FRAME_WIDTH <= width;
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
    <View style={[styles.row, style]}>
      <SelectField
        label={t('marks.athlete')}
        value={athleteName}
        leading={hasIcons && athleteIcon}
        onPress={() => onPress('athlete')}
        style={getFieldStyle(athleteName)}
      />
      <SelectField
        label={t('marks.discipline')}
        value={disciplineName}
        leading={hasIcons && disciplineIcon}
        onPress={() => onPress('discipline')}
        style={getFieldStyle(disciplineName)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
});
