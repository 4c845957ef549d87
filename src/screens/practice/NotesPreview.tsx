import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingIcon } from '@/components/PendingIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsTablet } from '@/hooks/useIsTablet';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { usePracticeNotes } from './usePracticeNotes';

const TABLET_LINE_COUNT = 6;

export function NotesPreview({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { ownNote, otherNotes } = usePracticeNotes(eventId);
  return (
    <Touchable
      onPress={() => navigation.navigate('PracticeNotes', { eventId })}
      style={styles.card}
    >
      <Icon name="edit" color="accent" />
      <Text variant="label">{t('practice.notes.title')}</Text>
      <Text
        variant="bodySmall"
        color="textSecondary"
        numberOfLines={isTablet ? TABLET_LINE_COUNT : 1}
        style={styles.preview}
      >
        {ownNote?.body.trim() || t('practice.notes.add')}
      </Text>
      {otherNotes.length > 0 && (
        <Text variant="badge" color="sprints">
          {t('practice.notes.otherCount', { count: otherNotes.length })}
        </Text>
      )}
      <PendingIcon rowId={ownNote?.id} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  preview: { flex: 1 },
}));
