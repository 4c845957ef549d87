import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChildData, ChildRecord, ChildRecordKind } from '@/api/schema';
import { GroupIconTile } from '@/components/GroupIconTile';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDisciplinesById } from '@/hooks/useClubData';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatWind, joinDetails } from '@/lib/markFormat';

import { KIND_ICONS } from './recordKinds';
import { useRecordFormatter } from './useRecordFormatter';

interface ChildRecordRowProps {
  data: ChildData;
  kind: ChildRecordKind;
  childRecord: ChildRecord;
}

export function ChildRecordRow({ data, kind, childRecord }: ChildRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useDateFormatter();
  const { occurredAt, clipId, wind, disciplineId = '' } = childRecord;
  const { record, result, context } = useRecordFormatter().formatRecord(kind, childRecord);
  const group = useDisciplinesById().get(disciplineId)?.group;
  const clip = data.clips.find(({ id }) => id === clipId);
  const athleteId = data.profile.id;
  return (
    <ListRow
      title={record}
      subtitle={joinDetails(
        occurredAt && formatInstant(occurredAt, 'dayAndYear'),
        context,
        clipId && !clip ? t('childData.showsAnotherAthlete') : undefined,
      )}
      leading={group ? <GroupIconTile group={group} /> : <IconTile {...KIND_ICONS[kind]} />}
      trailing={
        result !== undefined && (
          <View>
            <Text variant="numeralS" align="right">
              {result}
            </Text>
            {wind !== undefined && (
              <Text variant="caption" color="textSecondary" align="right">
                {formatWind(wind)} m/s
              </Text>
            )}
          </View>
        )
      }
      onPress={clip && (() => navigation.navigate('ChildClip', { athleteId, clip }))}
    />
  );
}
