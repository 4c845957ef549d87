import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deletionReceiptsQuery } from '@/api/childData';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useViewer } from '@/hooks/useViewer';
import { getFirstName } from '@/lib/names';

import { MenuRow } from './MenuItems';

export function ChildrenSection(): ReactElement | null {
  const { t } = useTranslation();
  const { user, isStaff, children, canSee } = useViewer();
  const hasChildren = children.length > 0;
  // A receipt stays reachable after the deletion of a staff member's only child.
  const { data: receipts = [] } = useQuery({
    ...deletionReceiptsQuery,
    enabled: isStaff && !hasChildren,
  });
  if (!hasChildren && receipts.length === 0 && user.role !== 'guardian') return null;
  return (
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
  );
}
