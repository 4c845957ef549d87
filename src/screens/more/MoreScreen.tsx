import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Section } from '@/components/ui/Section';
import { useViewer } from '@/hooks/useViewer';

import { MenuRow, MenuTile } from './MenuItems';
import { PhoneSection } from './PhoneSection';
import { ProfileCard } from './ProfileCard';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, club, isAdmin, isStaff } = useViewer();
  return (
    <ScreenLayout title={t('common.tabs.More')} overline={club.name}>
      <ProfileCard />
      {isStaff ? (
        <View style={styles.tiles}>
          <MenuTile entryKey="filmRoom" />
          <MenuTile entryKey="timeline" />
          <MenuTile entryKey="leaderboards" />
        </View>
      ) : (
        <ListCard>
          <MenuRow entryKey="leaderboards" />
        </ListCard>
      )}
      {user.role === 'guardian' && (
        <Section title={t('more.sections.family')}>
          <ListCard>
            <MenuRow entryKey="childData" />
          </ListCard>
        </Section>
      )}
      {isStaff && (
        <Section title={t('more.sections.club')}>
          <ListCard>
            <MenuRow entryKey="members" />
            <MenuRow entryKey="rosterImport" />
            <MenuRow entryKey="visibility" />
            <MenuRow entryKey="addMeet" />
            <MenuRow entryKey="resultsImport" />
            <MenuRow entryKey="dataExport" />
            {isAdmin && <MenuRow entryKey="clubSettings" />}
          </ListCard>
        </Section>
      )}
      <PhoneSection />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: 8 } });
