import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageDetail } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useMessageTimes } from '@/hooks/useMessageTimes';

import { RecipientList } from './RecipientList';
import { type RecipientEntry, useRecipientEntries } from './useRecipientEntries';

function getReadTimeMs({ readAt = '' }: RecipientEntry): number {
  return Date.parse(readAt);
}

/** Lists the unread athletes by name, and then the others with the latest reader first. */
export function RecipientSections({ detail }: { detail: MessageDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useMessageTimes();
  const entries = useRecipientEntries(detail.recipients);
  const unreadEntries = entries.filter((entry) => !entry.readAt);
  const readEntries = entries
    .filter((entry) => entry.readAt)
    .sort((a, b) => getReadTimeMs(b) - getReadTimeMs(a));
  const { poll } = detail.message;

  function describeResponse({ optionIndex = -1, readerName }: RecipientEntry): string {
    const lines = [
      poll && (poll.options[optionIndex] ?? t('messages.detail.noVote')),
      readerName && t('messages.detail.readByGuardian', { name: readerName }),
    ];
    return lines.filter(Boolean).join('\n');
  }

  return (
    <>
      {unreadEntries.length > 0 && (
        <Section title={t('messages.detail.unread', { count: unreadEntries.length })}>
          <RecipientList
            entries={unreadEntries}
            initialRowCount={8}
            renderTrailing={({ athlete }) => (
              <TextButton
                icon="messageOutline"
                label={t('messages.detail.write')}
                aria-label={t('messages.detail.writeTo', { name: athlete.name })}
                onPress={() => navigation.navigate('MessageCompose', { recipientId: athlete.id })}
                style={styles.button}
              />
            )}
          />
        </Section>
      )}
      {readEntries.length > 0 && (
        <Section title={t('messages.detail.read', { count: readEntries.length })}>
          <RecipientList
            entries={readEntries}
            initialRowCount={3}
            getSubtitle={describeResponse}
            renderTrailing={({ readAt }) => (
              <View style={styles.receipt}>
                <Text variant="caption" color="textSecondary" align="right" style={styles.time}>
                  {readAt && formatDayAndTime(readAt)}
                </Text>
                <Icon name="checkAll" size={18} color="accent" />
              </View>
            )}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the row's padding.
  button: { marginVertical: -8 },
  receipt: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '42%' },
  time: { flexShrink: 1 },
});
