import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deletionReceiptsQuery } from '@/api/childData';
import { ListCard } from '@/components/ui/ListCard';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Section } from '@/components/ui/Section';
import { useMembers } from '@/hooks/useMembers';
import { useViewer } from '@/hooks/useViewer';
import { getFirstName } from '@/lib/names';

import { ClubShortcuts } from './ClubShortcuts';
import { MenuRow } from './MenuItems';
import { PhoneSection } from './PhoneSection';
import { ProfileCard } from './ProfileCard';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, club, isAdmin, isStaff, children, canSee } = useViewer();
  const memberCount = useMembers().filter((member) => !member.isArchived).length;
  const hasChildren = children.length > 0;
  // A receipt stays reachable after the deletion of a staff member's only child.
  const { data: receipts = [] } = useQuery({
    ...deletionReceiptsQuery,
    enabled: isStaff && !hasChildren,
  });
  return (
    <ScreenLayout title={t('common.tabs.More')} overline={club.name}>
      <ProfileCard />
      <ClubShortcuts />
      {(hasChildren || receipts.length > 0 || user.role === 'guardian') && (
        <Section
          title={t('more.sections.family')}
          caption={children.map(({ name }) => getFirstName(name)).join(', ')}
        >
          <ListCard>
            {isStaff && hasChildren && <MenuRow entryKey="childLocker" />}
            {isStaff && hasChildren && (canSee('marks') || canSee('attendance')) && (
              <MenuRow entryKey="childProgress" />
            )}
            <MenuRow entryKey="childData" />
          </ListCard>
        </Section>
      )}
      {isStaff && (
        <Section title={t('more.sections.club')}>
          <ListCard>
            <MenuRow
              entryKey="members"
              subtitle={memberCount > 1 ? t('more.memberCount', { memberCount }) : undefined}
            />
            <MenuRow entryKey="rosterImport" />
            <MenuRow entryKey="visibility" />
            <MenuRow entryKey="addMeet" />
            {canSee('marks') && <MenuRow entryKey="resultsImport" />}
            <MenuRow entryKey="dataExport" />
            {isAdmin && <MenuRow entryKey="clubSettings" />}
          </ListCard>
        </Section>
      )}
      <PhoneSection />
    </ScreenLayout>
  );
}
