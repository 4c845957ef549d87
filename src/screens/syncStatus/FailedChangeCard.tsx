import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { translateErrorCode } from '@/i18n/translateErrorCode';

import { isRowChange, type UnsentChange } from './unsentChanges';
import { useChangeDescription } from './useChangeDescription';

interface FailedChangeCardProps {
  change: UnsentChange;
  onRetry: () => void;
  onDiscard: () => void;
}

export function FailedChangeCard({
  change,
  onRetry,
  onDiscard,
}: FailedChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, caption } = useChangeDescription(change);
  const reason =
    change.failureCode === 'access_denied'
      ? t('sync.notAllowed')
      : translateErrorCode(change.failureCode ?? 'unknown');
  return (
    <Card hue="danger" style={styles.card}>
      <ListRow
        title={title}
        subtitle={caption}
        leading={<IconTile icon="alert" hue="danger" size={40} />}
      />
      <View style={styles.details}>
        {isRowChange(change) && change.table === 'notes' && (
          <Text selectable>{change.payload.body}</Text>
        )}
        <Text
          variant="bodySmall"
          color="textSecondary"
        >{`${reason} ${t('sync.othersStillSync')}`}</Text>
        <ButtonRow>
          <Button
            icon="deleteOutline"
            hue="danger"
            label={t('common.discard')}
            onPress={onDiscard}
          />
          <Button icon="retry" hue="accent" label={t('common.retry')} onPress={onRetry} />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: 6, marginBottom: 8 },
  details: { gap: 10, paddingHorizontal: 14 },
});
