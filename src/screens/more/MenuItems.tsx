import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { MENU_ENTRIES, type MenuEntryKey } from './menuEntries';

interface MenuItemProps {
  entryKey: MenuEntryKey;
  /** Replaces the entry's fixed subtitle. */
  subtitle?: string;
}

interface MenuItemContent {
  title: string;
  subtitle: string;
  leading: ReactElement;
  onPress: () => void;
}

function useMenuItem({ entryKey, subtitle }: MenuItemProps, iconSize: number): MenuItemContent {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = MENU_ENTRIES[entryKey];
  return {
    title: t(`more.${entryKey}.title`),
    subtitle: subtitle ?? t(`more.${entryKey}.subtitle`),
    leading: <IconTile icon={entry.icon} hue={entry.hue} size={iconSize} />,
    onPress: () =>
      navigation.dispatch(
        CommonActions.navigate(entry.screen, 'params' in entry ? entry.params : undefined),
      ),
  };
}

export function MenuRow(props: MenuItemProps): ReactElement {
  return <ListRow {...useMenuItem(props, 36)} />;
}

export function MenuTile(props: MenuItemProps): ReactElement {
  const styles = useStyles();
  const { title, subtitle, leading, onPress } = useMenuItem(props, 44);
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      {leading}
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flex: 1,
    padding: 12,
    paddingRight: 2,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { marginTop: 10 },
}));
