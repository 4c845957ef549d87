import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '@/api/schema';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { createStyleHook } from '@/theme/createStyleHook';

const MAX_SEGMENT_COUNT = 36;

/** Shows one segment per recipient, or a continuous bar for a large club. */
export function ReadMeter({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { readCount, recipientCount } = message;
  return (
    <View style={styles.meter}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {t('messages.detail.readBy', { readCount, recipientCount })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('messages.detail.readers')}
        </Text>
      </View>
      {recipientCount > MAX_SEGMENT_COUNT ? (
        <ProgressBar fraction={readCount / recipientCount} />
      ) : (
        <View style={styles.segments}>
          {Array.from({ length: recipientCount }, (_, index) => (
            <View key={index} style={[styles.segment, index < readCount && styles.readSegment]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  meter: { gap: 8, paddingHorizontal: 2, paddingTop: 2 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.borderEmphasis },
  readSegment: { backgroundColor: colors.accent },
}));
