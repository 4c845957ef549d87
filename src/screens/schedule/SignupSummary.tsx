import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useViewer } from '@/hooks/useViewer';
import { translateErrorCode } from '@/i18n/translateErrorCode';
import { discardSlotEdits } from '@/services/slotEditQueue';
import type { QueuedSlotEdits } from '@/stores/slotEditStore';
import { showErrorToast } from '@/stores/toastStore';

import type { SignupSlots } from './useSignupSlots';

/** The state of an event's sign-up sheet, and the slots that the viewer's family holds. */
export function SignupSummary({
  signup: { slots, query, queuedEdits },
}: {
  signup: SignupSlots;
}): ReactElement | null {
  const { t } = useTranslation();
  const { user, children } = useViewer();
  const openLabels = slots.filter((slot) => !slot.userId).map((slot) => slot.label);
  const filledCount = slots.length - openLabels.length;
  // The server denies an event that it has not received yet, and such an event has no stored slots.
  const hasLoadFailed = query.isLoadingError && getErrorCode(query.error) !== 'access_denied';

  if (slots.length === 0 && !queuedEdits && !hasLoadFailed) {
    return query.isPending ? (
      <Skeleton>
        <SkeletonRows rowCount={1} />
      </Skeleton>
    ) : null;
  }

  return (
    <Section title={t('schedule.signup.title')}>
      <ListCard>
        {slots.length > 0 && (
          <View style={styles.progress}>
            <Text variant="bodySemibold">
              {t('schedule.signup.filledSlots', { filledCount, count: slots.length })}
            </Text>
            <ProgressBar fraction={filledCount / slots.length} />
            {openLabels.length > 0 && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {t('schedule.signup.openLabels', { labels: openLabels.join(' · ') })}
              </Text>
            )}
          </View>
        )}
        {slots.map((slot) => {
          const holder = [user, ...children].find(({ id }) => id === slot.userId);
          return (
            holder && (
              <ListRow
                key={slot.id}
                title={slot.label}
                subtitle={holder.name}
                leading={<Avatar name={holder.name} hue="accent" />}
              />
            )
          );
        })}
        {queuedEdits && <QueuedEditsRow {...queuedEdits} />}
        {hasLoadFailed && !queuedEdits && (
          <ListRow
            title={t('schedule.signup.loadFailed')}
            subtitle={getErrorMessage(query.error)}
            leading={<IconTile icon="offline" hue="warning" />}
            trailing={<TextButton label={t('common.retry')} onPress={query.refetch} />}
          />
        )}
      </ListCard>
    </Section>
  );
}

function QueuedEditsRow({ eventId, failureCode }: QueuedSlotEdits): ReactElement {
  const { t } = useTranslation();
  if (!failureCode) {
    return (
      <ListRow
        title={t('schedule.signup.unsentTitle')}
        subtitle={t('schedule.signup.unsentMessage')}
        leading={<IconTile icon="upload" hue="warning" />}
      />
    );
  }
  return (
    <ListRow
      title={t('schedule.signup.refusedTitle')}
      subtitle={translateErrorCode(failureCode)}
      leading={<IconTile icon="alert" hue="danger" />}
      trailing={
        <TextButton
          label={t('common.discard')}
          hue="danger"
          onPress={() => discardSlotEdits(eventId).catch(showErrorToast)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ progress: { gap: 8, padding: 14 } });
