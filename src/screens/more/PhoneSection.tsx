import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubPickerSheet } from '@/components/ClubPickerSheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useUnsentCounts } from '@/hooks/useUnsentChanges';
import { useViewer } from '@/hooks/useViewer';
import { switchClub } from '@/services/session';
import { useAuthStore } from '@/stores/authStore';
import { showErrorToast } from '@/stores/toastStore';

function SyncBadge(): ReactElement | null {
  const { t } = useTranslation();
  const { failedCount, waitingCount } = useUnsentCounts();
  if (failedCount > 0) return <Badge hue="danger" label={t('more.failedCount', { failedCount })} />;
  return waitingCount > 0 ? (
    <Badge hue="warning" label={t('more.waitingCount', { waitingCount })} />
  ) : null;
}

export function PhoneSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, club } = useViewer();
  const sessions = useAuthStore((state) => state.sessions);
  const [isClubPickerOpen, setIsClubPickerOpen] = useState(false);

  function selectClub(clubId: string): void {
    if (clubId !== club.id) switchClub(clubId).catch(showErrorToast);
  }

  function addClub(): void {
    setIsClubPickerOpen(false);
    navigation.navigate('SignIn', { email: user.email });
  }

  return (
    <Section title={t('more.sections.phone')}>
      <ListCard>
        <ListRow
          title={t('more.syncStatus')}
          leading={<IconTile icon="sync" />}
          trailing={<SyncBadge />}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow
          title={t('more.switchClub')}
          leading={<IconTile icon="swap" />}
          onPress={() => setIsClubPickerOpen(true)}
        />
        <ListRow
          title={t('more.settings')}
          leading={<IconTile icon="settings" />}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListCard>
      <ClubPickerSheet
        isOpen={isClubPickerOpen}
        onClose={() => setIsClubPickerOpen(false)}
        sessions={sessions.map((session) =>
          session.club.id === club.id ? { ...session, user, club } : session,
        )}
        selected={club.id}
        onSelect={selectClub}
        footer={<Button icon="add" label={t('auth.clubPicker.addClub')} onPress={addClub} />}
      />
    </Section>
  );
}
