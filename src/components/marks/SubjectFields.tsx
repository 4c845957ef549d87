import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Discipline, Member } from '@/api/schema';
import { useMarkLabels } from '@/hooks/useMarkLabels';

import { GroupIconTile } from '../GroupIconTile';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/IconTile';
import { SelectField } from '../ui/SelectField';

const ICON_SIZE = 32;

interface SubjectFieldsProps {
  athlete: Member | undefined;
  discipline: Discipline | undefined;
  /** The value of a field that has no athlete or no discipline. */
  placeholders: { athlete: string; discipline: string };
  onPress: (field: 'athlete' | 'discipline') => void;
  style?: StyleProp<ViewStyle>;
}

/** The athlete and discipline SelectFields, side by side. */
export function SubjectFields({
  athlete,
  discipline,
  placeholders,
  onPress,
  style,
}: SubjectFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDiscipline } = useMarkLabels();
  return (
    <View style={[styles.row, style]}>
      <SelectField
        label={t('marks.athlete')}
        value={athlete?.name ?? placeholders.athlete}
        leading={
          athlete ? (
            <Avatar name={athlete.name} hue={athlete.group} size={ICON_SIZE} />
          ) : (
            <IconTile icon="members" size={ICON_SIZE} />
          )
        }
        onPress={() => onPress('athlete')}
        style={styles.field}
      />
      <SelectField
        label={t('marks.discipline')}
        value={discipline ? formatDiscipline(discipline) : placeholders.discipline}
        leading={
          discipline ? (
            <GroupIconTile group={discipline.group} size={ICON_SIZE} />
          ) : (
            <IconTile icon="ruler" size={ICON_SIZE} />
          )
        }
        onPress={() => onPress('discipline')}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, field: { flex: 1 } });
