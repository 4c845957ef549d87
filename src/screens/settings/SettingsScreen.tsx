import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileCard } from '@/components/ProfileCard';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useViewer } from '@/hooks/useViewer';
import { getFirstName } from '@/lib/names';
import type { ScreenProps } from '@/navigation/types';
import { signOut } from '@/services/session';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { showErrorToast } from '@/stores/toastStore';

import { NotificationSection } from './NotificationSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { user, club, isStaff, children } = useViewer();
  const settings = useSettingsStore();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const names = children.map((child) => getFirstName(child.name)).join(', ');
  const roleText =
    names && !isStaff ? t('members.guardianOf', { names }) : t(`common.roles.${user.role}`);
  return (
    <ScreenLayout title={t('settings.title')}>
      <ProfileCard caption={`${roleText} · ${club.name}`} />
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
            { value: 'light', label: t('settings.light') },
            { value: 'dark', label: t('settings.dark') },
          ]}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme }).catch(showErrorToast)}
        />
      </Section>
      <NotificationSection />
      <Section title={t('settings.privacy')}>
        <ListCard>
          {(user.role === 'guardian' || children.length > 0) && (
            <ListRow
              title={t('more.childData.title')}
              subtitle={t('more.childData.subtitle')}
              leading={<IconTile icon="admin" hue="sprints" />}
              onPress={() => navigation.navigate('ChildData')}
            />
          )}
          <ListRow
            title={t('auth.change.title')}
            subtitle={user.email}
            leading={<IconTile icon="lock" hue="sprints" />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListCard>
      </Section>
      <Button
        label={t('settings.signOut')}
        icon="signOut"
        hue="danger"
        onPress={() => setIsSignOutOpen(true)}
      />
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
