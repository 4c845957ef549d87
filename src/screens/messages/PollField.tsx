import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { getFieldError } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import type { Form } from '@/hooks/useForm';
import { useMessageTimes } from '@/hooks/useMessageTimes';
import { useViewer } from '@/hooks/useViewer';
import { getClosingInstant, type MessageDraft } from '@/lib/messageDraft';

import { PollSheet } from './PollSheet';

interface PollFieldProps {
  form: Form<MessageDraft>;
  isInitiallyOpen: boolean;
}

export function PollField({ form, isInitiallyOpen }: PollFieldProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useViewer().club;
  const { formatClosing } = useMessageTimes();
  const [isSheetOpen, setIsSheetOpen] = useState(isInitiallyOpen);
  const { id, poll } = form.values;
  return (
    <>
      {poll ? (
        <Card hue="jumps" style={styles.card}>
          <View style={styles.header}>
            <IconTile icon="poll" hue="jumps" />
            <View style={styles.titles}>
              <Text variant="bodySemibold">{t('messages.poll.title')}</Text>
              <Text variant="caption" color="textSecondary">
                {formatClosing({ closesAt: getClosingInstant(poll, timeZone), isClosed: false }) ??
                  t('messages.poll.staysOpen')}
              </Text>
            </View>
            <IconButton
              isPlain
              icon="edit"
              label={t('messages.poll.edit')}
              onPress={() => setIsSheetOpen(true)}
            />
            <IconButton
              isPlain
              icon="close"
              label={t('messages.poll.remove')}
              onPress={() => void form.setFieldValue('poll', null)}
            />
          </View>
          {poll.options.map((option) => (
            <View key={option} style={styles.option}>
              <Icon name="radioOff" size={18} color="jumps" />
              <Text style={styles.optionText}>{option}</Text>
            </View>
          ))}
        </Card>
      ) : (
        <Button icon="poll" label={t('messages.poll.add')} onPress={() => setIsSheetOpen(true)} />
      )}
      <InlineError message={getFieldError({ form, name: 'poll' })} />
      <PollSheet
        key={id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        initialPoll={poll}
        onAttach={(attachedPoll) => void form.setFieldValue('poll', attachedPoll)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 8, paddingRight: 4 },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingLeft: 12 },
  option: { flexDirection: 'row', alignItems: 'center', gap: 21, paddingHorizontal: 9 },
  optionText: { flex: 1 },
});
