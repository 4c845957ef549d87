import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useViewer } from '@/hooks/useViewer';
import type { ScreenProps } from '@/navigation/types';
import { signOut } from '@/services/session';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { showErrorToast } from '@/stores/toastStore';

import { NotificationSection } from './NotificationSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useViewer();
  const settings = useSettingsStore();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <ScreenLayout title={t('settings.title')}>
      <Section title={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          options={[
            { value: 'system', label: t('settings.automatic') },
            { value: 'en', label: t('common.languages.en') },
            { value: 'es', label: t('common.languages.es') },
          ]}
          value={settings.language}
          onChange={(language) => updateSettings({ language }).catch(showErrorToast)}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={[
            { value: 'system', label: t('settings.automatic') },
            { value: 'dark', label: t('settings.dark') },
            { value: 'light', label: t('settings.light') },
          ]}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme }).catch(showErrorToast)}
        />
      </Section>
      <NotificationSection />
      <Section title={t('settings.account')} caption={user.email}>
        <ListCard>
          <ListRow
            title={t('auth.change.title')}
            leading={<IconTile icon="lock" hue="sprints" />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            title={t('settings.signOut')}
            titleColor="danger"
            leading={<IconTile icon="signOut" hue="danger" />}
            hasChevron={false}
            onPress={() => setIsSignOutOpen(true)}
          />
        </ListCard>
      </Section>
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
      <ConfirmSheet
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        action={{
          label: t('settings.signOut'),
          icon: 'signOut',
          hue: 'danger',
          onPress: () => signOut().catch(showErrorToast),
        }}
      />
    </ScreenLayout>
  );
}
