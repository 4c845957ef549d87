import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useMembers } from '@/hooks/useMembers';
import { useViewer } from '@/hooks/useViewer';

import { MenuRow } from './MenuItems';

export function ClubAdminSection(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, canSee } = useViewer();
  const memberCount = useMembers().filter((member) => !member.isArchived).length;
  return (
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
  );
}
