import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VisibilityInput, VisibilityResource } from '@/api/schema';
import { useVisibilityRules } from '@/hooks/useClubData';
import { setVisibility } from '@/services/clubAdministration';
import { showErrorToast, showToast } from '@/stores/toastStore';

export const MATRIX_ROLES = ['coach', 'athlete', 'guardian'] as const;
export const MATRIX_RESOURCES = ['marks', 'attendance', 'clips', 'leaderboards'] as const;

export type MatrixRole = (typeof MATRIX_ROLES)[number];

interface CellChange extends VisibilityInput {
  role: MatrixRole;
}

export interface VisibilityMatrix {
  /** The role of the last changed cell. */
  activeRole: MatrixRole;
  /** Includes changes that are being sent. */
  isVisible: (resource: VisibilityResource, role: MatrixRole) => boolean;
  /** Does nothing while a change to the same cell is being sent. */
  toggleCell: (resource: VisibilityResource, role: MatrixRole) => void;
}

export function useVisibilityMatrix(): VisibilityMatrix {
  const { t } = useTranslation();
  const rules = useVisibilityRules();
  const [activeRole, setActiveRole] = useState<MatrixRole>('athlete');
  const [pendingChanges, setPendingChanges] = useState<CellChange[]>([]);

  function findPendingChange(
    resource: VisibilityResource,
    role: MatrixRole,
  ): CellChange | undefined {
    return pendingChanges.find((change) => change.resource === resource && change.role === role);
  }

  function isVisible(resource: VisibilityResource, role: MatrixRole): boolean {
    const rule = rules.find((candidate) => candidate.resource === resource);
    return findPendingChange(resource, role)?.isVisible ?? rule?.roles.includes(role) ?? true;
  }

  async function applyChange(change: CellChange): Promise<void> {
    setActiveRole(change.role);
    setPendingChanges((changes) => [...changes, change]);
    try {
      await setVisibility(change);
      showToast({
        message: t(change.isVisible ? 'club.visibility.shown' : 'club.visibility.hidden', {
          resource: t(`club.visibility.resources.${change.resource}`),
          roles: t(`club.visibility.pluralRoles.${change.role}`),
        }),
        action: {
          label: t('common.undo'),
          onPress: () => void applyChange({ ...change, isVisible: !change.isVisible }),
        },
      });
    } catch (error) {
      showErrorToast(error);
    }
    setPendingChanges((changes) => changes.filter((other) => other !== change));
  }

  function toggleCell(resource: VisibilityResource, role: MatrixRole): void {
    if (!findPendingChange(resource, role))
      void applyChange({ resource, role, isVisible: !isVisible(resource, role) });
  }

  return { activeRole, isVisible, toggleCell };
}
