import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileCard } from '@/components/ProfileCard';
import { Badge } from '@/components/ui/Badge';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useViewer } from '@/hooks/useViewer';
import { BLOCK_GAP } from '@/theme/layout';

import { ChildrenSection } from './ChildrenSection';
import { ClubAdminSection } from './ClubAdminSection';
import { ClubShortcuts } from './ClubShortcuts';
import { PhoneSection } from './PhoneSection';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, club, isAdmin, isStaff } = useViewer();
  const hasTwoColumns = useIsTablet() && isStaff;
  const rowStyle = [styles.blocks, hasTwoColumns && styles.row];
  const columnStyle = hasTwoColumns && styles.column;
  return (
    <ScreenLayout title={t('common.tabs.More')} overline={club.name} isFullWidth={hasTwoColumns}>
      <View style={rowStyle}>
        <View style={columnStyle}>
          <ProfileCard
            caption={t('more.clubCode', { code: club.code })}
            trailing={
              <Badge
                label={t(`common.roles.${user.role}`)}
                hue="sprints"
                icon={isAdmin ? 'admin' : undefined}
              />
            }
            style={styles.profile}
          />
        </View>
        <ClubShortcuts style={columnStyle} />
      </View>
      {!hasTwoColumns && <ChildrenSection />}
      <View style={rowStyle}>
        {isStaff && (
          <View style={columnStyle}>
            <ClubAdminSection />
          </View>
        )}
        <View style={[styles.blocks, columnStyle]}>
          {hasTwoColumns && <ChildrenSection />}
          <PhoneSection />
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: BLOCK_GAP },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  profile: { flexGrow: 1 },
});
