import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { UnsentChange } from '@/hooks/useUnsentChanges';
import { translateErrorCode } from '@/i18n/translateErrorCode';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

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
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, caption, body } = useChangeDescription(change);
  const isPost = change.queue === 'uploads' && change.entry.target.type === 'post';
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
        trailing={
          isPost && (
            <IconButton
              icon="edit"
              label={t('common.edit')}
              onPress={() => navigation.navigate('PostCompose', { uploadId: change.id })}
            />
          )
        }
      />
      <View style={styles.details}>
        {body ? (
          <Text selectable variant="bodySmall" style={styles.body}>
            {body}
          </Text>
        ) : null}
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

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingHorizontal: 0, paddingTop: 6, marginBottom: 8 },
  details: { gap: 10, paddingHorizontal: 14 },
  body: { padding: 10, borderRadius: RADII.smallTile, backgroundColor: colors.surfaceRaised },
}));
