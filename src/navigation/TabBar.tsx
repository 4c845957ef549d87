import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsTablet } from '@/hooks/useIsTablet';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { RADII, RAIL_MARGIN, RAIL_WIDTH } from '@/theme/layout';

import { LockerTabBadge } from './LockerTabBadge';
import type { TabParamList } from './types';
import { useTabNames } from './useTabNames';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Practice: { selected: 'stopwatch', unselected: 'stopwatchOutline' },
  Almanac: { selected: 'chart', unselected: 'chartOutline' },
  Messages: { selected: 'messages', unselected: 'messagesOutline' },
  Locker: { selected: 'locker', unselected: 'lockerOutline' },
  Progress: { selected: 'chart', unselected: 'chartOutline' },
  Timeline: { selected: 'timeline', unselected: 'timelineOutline' },
  Schedule: { selected: 'calendar', unselected: 'calendarOutline' },
  More: { selected: 'more', unselected: 'moreOutline' },
};

interface TabBarProps {
  selectedName: string | undefined;
  onSelect: (name: keyof TabParamList) => void;
}

/** A bar at the bottom of a phone, and a rail at the left of a tablet. */
export function TabBar({ selectedName, onSelect }: TabBarProps): ReactElement {
  const tabNames = useTabNames();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const frameStyle = isTablet
    ? [
        styles.rail,
        {
          marginTop: Math.max(insets.top, RAIL_MARGIN),
          marginBottom: Math.max(insets.bottom, RAIL_MARGIN),
          marginLeft: insets.left + RAIL_MARGIN,
        },
      ]
    : [
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];

  return (
    <View role="tablist" style={frameStyle}>
      {isTablet && (
        <View style={styles.logo}>
          <Logo size={44} />
        </View>
      )}
      {tabNames.map((name) => (
        <TabButton
          key={name}
          name={name}
          isSelected={name === selectedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, !isTablet && styles.barTab]}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
          size={21}
          color={color}
        />
        {name === 'Locker' && <LockerTabBadge />}
      </View>
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rail: {
    width: RAIL_WIDTH - RAIL_MARGIN,
    gap: 8,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  logo: { alignItems: 'center', paddingVertical: 16 },
  tab: { minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flex: 1 },
  iconPill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  selectedPill: { backgroundColor: hues.accent.tint },
}));
