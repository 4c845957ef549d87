import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AthleteSheet } from '@/components/AthleteSheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useMember } from '@/hooks/useMembers';

interface AthleteFilterProps {
  athleteId: string | undefined;
  onChange: (athleteId: string | undefined) => void;
}

/** The heading of the clip grid, with the athlete whose clips it shows. */
export function AthleteFilter({ athleteId, onChange }: AthleteFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const allAthletesLabel = t('film.library.allAthletes');
  const label = useMember(athleteId)?.name ?? allAthletesLabel;
  return (
    <View style={styles.row}>
      <Text role="heading" variant="overline" color="textSecondary">
        {t('film.library.clips')}
      </Text>
      <TextButton
        label={label}
        icon="filter"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <AthleteSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        leadingOptions={[{ value: '', label: allAthletesLabel }]}
        selected={athleteId ?? ''}
        onSelect={(value) => onChange(value || undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: 2,
  },
  button: { flexShrink: 1 },
});
