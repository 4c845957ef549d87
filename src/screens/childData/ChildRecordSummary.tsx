import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildData } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useViewer } from '@/hooks/useViewer';

import { DeletionCard } from './DeletionCard';
import { RecordCountCard } from './RecordCountCard';
import { sumCounts } from './recordKinds';
import type { ChildDeletion } from './useChildDeletion';
import { useRecordFormatter } from './useRecordFormatter';

export function ChildRecordSummary({
  data,
  deletion,
}: {
  data: ChildData;
  deletion: ChildDeletion;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { club } = useViewer();
  const { formatProfile } = useRecordFormatter();
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  const child = data.profile;
  const counts = data.groups.map(({ kind, records }) => ({ kind, count: records.length }));
  return (
    <>
      <RecordCountCard
        hue={child.group ?? 'sprints'}
        title={child.name}
        subtitle={t('childData.heldBy', { club: club.name })}
        leading={<Avatar name={child.name} hue={child.group} size={44} />}
        counts={counts}
        onOpenHeader={() => setIsProfileOpen(true)}
        onOpenKind={(kind) => navigation.navigate('ChildRecords', { athleteId: child.id, kind })}
      />
      <DeletionCard child={child} recordCount={sumCounts(counts)} deletion={deletion} />
      <BottomSheet
        isOpen={isProfileOpen}
        onClose={() => setIsProfileOpen(false)}
        title={t('childData.profile.title')}
      >
        <ListCard>
          {formatProfile(data).map(({ record, context }) => (
            <ListRow key={context} title={record} subtitle={context} />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}
