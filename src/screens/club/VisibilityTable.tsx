import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VisibilityResource } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useViewer } from '@/hooks/useViewer';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import {
  MATRIX_RESOURCES,
  MATRIX_ROLES,
  type MatrixRole,
  type VisibilityMatrix,
} from './useVisibilityMatrix';

const RESOURCE_TILES = {
  marks: { icon: 'chart', hue: 'sprints' },
  attendance: { icon: 'checkAll', hue: 'distance' },
  clips: { icon: 'film', hue: 'relays' },
  leaderboards: { icon: 'trophy', hue: 'personalRecord' },
} as const;

export function VisibilityTable({ matrix }: { matrix: VisibilityMatrix }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAdmin } = useViewer();
  const isTablet = useIsTablet();
  const roleColumnStyle = [styles.roleColumn, isTablet && styles.tabletRoleColumn];

  function renderCell(resource: VisibilityResource, role: MatrixRole): ReactElement {
    const isVisible = matrix.isVisible(resource, role);
    const isLocked = role === 'coach' && !isAdmin;
    return (
      <View key={role} style={roleColumnStyle}>
        <Touchable
          role="switch"
          aria-label={`${t(`club.visibility.resources.${resource}`)}: ${t(`common.roles.${role}`)}`}
          aria-checked={isVisible}
          disabled={isLocked}
          haptic="selection"
          onPress={() => matrix.toggleCell(resource, role)}
          style={[styles.cell, isVisible && styles.visibleCell, isLocked && styles.lockedCell]}
        >
          <Icon
            name={isVisible ? 'eye' : 'eyeOff'}
            size={22}
            color={isVisible && !isLocked ? 'accent' : 'textSecondary'}
          />
        </Touchable>
      </View>
    );
  }

  return (
    <ListCard>
      <View aria-hidden style={[styles.row, styles.header]}>
        <Text variant="overline" color="textSecondary" style={styles.resourceColumn}>
          {t('club.visibility.section')}
        </Text>
        {MATRIX_ROLES.map((role) => (
          <View key={role} style={roleColumnStyle}>
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {t(isTablet ? `common.roles.${role}` : `club.visibility.columns.${role}`)}
            </Text>
          </View>
        ))}
      </View>
      {MATRIX_RESOURCES.map((resource) => (
        <View key={resource} style={styles.row}>
          <View style={[styles.resourceColumn, isTablet && styles.tabletResourceColumn]}>
            <IconTile {...RESOURCE_TILES[resource]} size={isTablet ? 44 : 32} />
            <Text variant="bodySemibold" numberOfLines={1} adjustsFontSizeToFit>
              {t(`club.visibility.resources.${resource}`)}
            </Text>
          </View>
          {MATRIX_ROLES.map((role) => renderCell(resource, role))}
        </View>
      ))}
    </ListCard>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: 14, paddingRight: 6 },
  header: { backgroundColor: colors.surfaceRaised },
  resourceColumn: { flex: 1, gap: 4 },
  roleColumn: { width: 65, alignItems: 'center' },
  tabletResourceColumn: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tabletRoleColumn: { width: 120 },
  cell: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  visibleCell: {
    borderStyle: 'solid',
    borderColor: colors.accent,
    backgroundColor: hues.accent.tint,
  },
  lockedCell: { borderColor: colors.border, backgroundColor: colors.surfaceRaised },
}));
