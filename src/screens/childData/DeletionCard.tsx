import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useViewer } from '@/hooks/useViewer';
import { getFirstName } from '@/lib/names';

import type { ChildDeletion } from './useChildDeletion';

interface DeletionCardProps {
  child: Member;
  recordCount: number;
  deletion: ChildDeletion;
}

export function DeletionCard({ child, recordCount, deletion }: DeletionCardProps): ReactElement {
  const { t } = useTranslation();
  const siblings = useViewer().children.filter(({ id }) => id !== child.id);
  return (
    <Card hue="danger" style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="warning" hue="danger" />
        <Text role="heading" variant="heading" style={styles.title}>
          {t('childData.deletion.title')}
        </Text>
      </View>
      <Text color="textSecondary">
        {t('childData.deletion.message', { count: recordCount, name: getFirstName(child.name) })}{' '}
        {siblings[0] &&
          t('childData.deletion.siblings', {
            count: siblings.length,
            name: getFirstName(siblings[0].name),
          })}
      </Text>
      <TextField
        label={t('childData.deletion.confirm', { name: child.name })}
        value={deletion.typedName}
        onChangeText={deletion.setTypedName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          deletion.isConfirmed && (
            <View style={styles.check}>
              <Icon name="checkCircle" color="accent" />
            </View>
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
  check: { paddingRight: 12 },
});
