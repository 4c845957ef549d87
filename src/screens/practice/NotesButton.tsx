import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEventNotes } from '@/hooks/useRecords';
import { joinDetails } from '@/lib/markFormat';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

/** Stands in for NotesPreview on a short screen. */
export function NotesButton({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const noteCount = useEventNotes(eventId).length;
  return (
    <Touchable
      onPress={() => navigation.navigate('PracticeNotes', { eventId })}
      style={styles.button}
    >
      <Icon name="edit" color="accent" />
      <Text variant="badge">
        {joinDetails(t('practice.notes.title'), noteCount > 0 && String(noteCount))}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    alignItems: 'center',
    gap: 2,
    minWidth: 60,
    padding: 8,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
