import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/schema';
import { RoleIconTile } from '@/components/RoleIconTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useViewer } from '@/hooks/useViewer';
import { listImportableRoles } from '@/lib/rosterImport';

interface DefaultRoleQuestionProps {
  onSelect: (role: Role) => void;
  onChooseAnotherFile: () => void;
}

export function DefaultRoleQuestion({
  onSelect,
  onChooseAnotherFile,
}: DefaultRoleQuestionProps): ReactElement {
  const { t } = useTranslation();
  const roles = listImportableRoles(useViewer().isAdmin);
  return (
    <>
      <EmptyState
        icon="members"
        hue="distance"
        title={t('rosterImport.defaultRole.title')}
        message={t('rosterImport.defaultRole.message')}
      />
      <ListCard>
        {roles.map((role) => (
          <ListRow
            key={role}
            title={t(`rosterImport.defaultRole.options.${role}`)}
            leading={<RoleIconTile role={role} />}
            onPress={() => onSelect(role)}
          />
        ))}
      </ListCard>
      <TextButton label={t('rosterImport.file.chooseAnother')} onPress={onChooseAnotherFile} />
    </>
  );
}
