import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconTile } from '@/components/ui/IconTile';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { useEvents } from '@/hooks/useEvents';
import { listFollowingEvents } from '@/lib/schedule/series';
import { saveRows } from '@/services/syncedData';
import { showErrorToast, showToast } from '@/stores/toastStore';

const CHANGES_BY_ACTION = {
  cancel: { isCancelled: true },
  reinstate: { isCancelled: false },
  delete: { isHidden: true },
  restore: { isHidden: false },
} satisfies Record<string, Partial<Event>>;

type StatusAction = keyof typeof CHANGES_BY_ACTION;

/** Cancels or deletes `event`, or reverses that. In a series it first asks how many events to change. */
export function EventStatusActions({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seriesEvents = [event, ...listFollowingEvents(event, useEvents())];
  const [isScopeOpen, setIsScopeOpen] = useState(false);
  const [requestedAction, setRequestedAction] = useState<StatusAction>('cancel');

  async function applyAction(action: StatusAction, events: Event[]): Promise<void> {
    await saveRows(
      'events',
      events.map((target) => ({ ...target, ...CHANGES_BY_ACTION[action] })),
    );
    showToast({
      message: t(`schedule.actions.${action}.done`, { count: events.length }),
      action: {
        label: t('common.undo'),
        onPress: () => saveRows('events', events).catch(showErrorToast),
      },
    });
    if (action === 'delete' && navigation.isFocused()) navigation.goBack();
  }

  function requestAction(action: StatusAction): void {
    setRequestedAction(action);
    if (seriesEvents.length > 1 && action !== 'restore') setIsScopeOpen(true);
    else applyAction(action, [event]).catch(showErrorToast);
  }

  if (event.isHidden) {
    return (
      <>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('schedule.deletedCaption')}
        </Text>
        <Button
          label={t('schedule.actions.restore.label')}
          icon="undo"
          onPress={() => requestAction('restore')}
        />
      </>
    );
  }
  const cancelAction = event.isCancelled ? 'reinstate' : 'cancel';
  return (
    <>
      <ButtonRow>
        <Button
          label={t(`schedule.actions.${cancelAction}.label`)}
          icon={event.isCancelled ? 'undo' : 'cancel'}
          onPress={() => requestAction(cancelAction)}
        />
        <Button
          label={t('schedule.actions.delete.label')}
          icon="deleteOutline"
          hue="danger"
          onPress={() => requestAction('delete')}
        />
      </ButtonRow>
      <OptionSheet
        isOpen={isScopeOpen}
        onClose={() => setIsScopeOpen(false)}
        title={t(`schedule.actions.${requestedAction}.label`)}
        subtitle={t('schedule.repeatsWeekly')}
        options={[
          {
            value: 'one',
            label: t('schedule.scope.one'),
            leading: <IconTile icon="calendarOutline" />,
          },
          {
            value: 'following',
            label: t('schedule.scope.following'),
            caption: t('schedule.eventCount', { count: seriesEvents.length }),
            leading: <IconTile icon="repeat" />,
          },
        ]}
        onSelect={(scope) =>
          applyAction(requestedAction, scope === 'one' ? [event] : seriesEvents).catch(
            showErrorToast,
          )
        }
      />
    </>
  );
}
