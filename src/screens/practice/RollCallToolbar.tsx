import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member, TrainingGroup } from '@/api/schema';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useActiveAthletes } from '@/hooks/useMembers';
import { TRAINING_GROUPS } from '@/lib/trainingGroups';
import { playHaptic } from '@/platform/haptics';
import { useSyncStore } from '@/stores/syncStore';
import { showErrorToast, showToast } from '@/stores/toastStore';
import { createStyleHook } from '@/theme/createStyleHook';

import { markRestPresent, selectAttendance, undoMarkRestPresent } from './attendanceActions';

interface RollCallToolbarProps {
  eventId: string;
  /** The athletes in the current filter. */
  listedAthletes: Member[];
  selectedGroup: TrainingGroup | null;
  onSelectGroup: (group: TrainingGroup | null) => void;
}

export function RollCallToolbar({
  eventId,
  listedAthletes,
  selectedGroup,
  onSelectGroup,
}: RollCallToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const ChipContainer = useIsTablet() ? WrappedChips : ChipRow;
  const athletes = useActiveAthletes();
  const hasUnmarked = useSyncStore((state) =>
    listedAthletes.some(({ id }) => !selectAttendance(state, eventId, id)),
  );
  const groups = TRAINING_GROUPS.filter(
    (group) => group === selectedGroup || athletes.some((athlete) => athlete.group === group),
  );

  async function fillUnmarked(): Promise<void> {
    const athleteIds = await markRestPresent(eventId, listedAthletes);
    playHaptic('success');
    showToast({
      message: t('practice.markedPresent', { count: athleteIds.length }),
      action: {
        label: t('common.undo'),
        onPress: () => undoMarkRestPresent(eventId, athleteIds).catch(showErrorToast),
      },
    });
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading">
          {t('practice.rollCall')}
        </Text>
        <TextButton
          icon="checkAll"
          label={t('practice.markRestPresent')}
          isDisabled={!hasUnmarked}
          onPress={() => fillUnmarked().catch(showErrorToast)}
          style={styles.action}
        />
      </View>
      {groups.length > 0 && (
        <ChipContainer>
          <Chip
            label={t('practice.allAthletes')}
            count={athletes.length}
            isSelected={selectedGroup === null}
            onPress={() => onSelectGroup(null)}
          />
          {groups.map((group) => (
            <Chip
              key={group}
              label={t(`common.groups.${group}`)}
              dotHue={group}
              isSelected={group === selectedGroup}
              onPress={() => onSelectGroup(group)}
            />
          ))}
        </ChipContainer>
      )}
    </View>
  );
}

function WrappedChips({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().wrappedChips}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  toolbar: { paddingBottom: 6, backgroundColor: colors.background },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: 2,
  },
  action: { flexShrink: 1 },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
