import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PushCategory } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getPlatformServices } from '@/platform/platformServices';
import { requestPushPermission } from '@/services/push/pushRegistration';
import { PUSH_CATEGORIES } from '@/services/push/registerPushToken';
import { usePushStore } from '@/stores/pushStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { showErrorToast } from '@/stores/toastStore';

const CATEGORY_TILES = {
  announcements: { icon: 'announcement', hue: 'hurdles' },
  results: { icon: 'star', hue: 'personalRecord' },
  messages: { icon: 'messages', hue: 'jumps' },
} as const;

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const mutedCategories = useSettingsStore((settings) => settings.mutedPushCategories);
  const { permission, hasRegistrationFailed } = usePushStore();

  function setCategory(category: PushCategory, isOn: boolean): void {
    const others = mutedCategories.filter((muted) => muted !== category);
    const mutedPushCategories = isOn ? others : [...others, category];
    updateSettings({ mutedPushCategories }).catch(showErrorToast);
  }

  return (
    <Section title={t('notifications.title')}>
      <View style={styles.blocks}>
        {permission && permission !== 'granted' && (
          <PermissionCard isDenied={permission === 'denied'} />
        )}
        <ListCard>
          {PUSH_CATEGORIES.map((category) => (
            <SwitchRow
              key={category}
              title={t(`notifications.categories.${category}.title`)}
              subtitle={t(`notifications.categories.${category}.caption`)}
              leading={<IconTile {...CATEGORY_TILES[category]} />}
              isOn={!mutedCategories.includes(category)}
              onChange={(isOn) => setCategory(category, isOn)}
            />
          ))}
        </ListCard>
        {hasRegistrationFailed && (
          <Text variant="caption" color="warning">
            {t('notifications.notRegistered')}
          </Text>
        )}
      </View>
    </Section>
  );
}

function PermissionCard({ isDenied }: { isDenied: boolean }): ReactElement {
  const { t } = useTranslation();
  const { pushGateway } = getPlatformServices();
  return (
    <Card hue="warning" style={styles.card}>
      <View style={styles.explanation}>
        <IconTile icon="bellOff" hue="warning" />
        <View style={styles.texts}>
          <Text variant="bodySemibold">{t('notifications.offTitle')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('notifications.offMessage')}
          </Text>
        </View>
      </View>
      <Button
        label={t(isDenied ? 'notifications.openSettings' : 'notifications.allow')}
        onPress={() =>
          (isDenied ? pushGateway.openSettings() : requestPushPermission()).catch(showErrorToast)
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 8 },
  card: { gap: 12 },
  explanation: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
