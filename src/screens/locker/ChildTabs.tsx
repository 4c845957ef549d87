import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Member } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUnreadCounts } from '@/hooks/useUnreadCounts';
import { getFirstName } from '@/lib/names';
import { selectChild } from '@/stores/selectedChildStore';
import { createStyleHook } from '@/theme/createStyleHook';
import { BLOCK_GAP, PHONE_GUTTER, RADII } from '@/theme/layout';

interface ChildTabsProps {
  athletes: Member[];
  selectedId: string;
}

export function ChildTabs({ athletes, selectedId }: ChildTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCounts = useUnreadCounts();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('locker.children')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {athletes.map(({ id, name, group }) => {
        const count = unreadCounts.get(id) ?? 0;
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => selectChild(id)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Avatar name={name} hue={group} size={40} />
            <View style={styles.texts}>
              <Text variant="bodySemibold">{getFirstName(name)}</Text>
              <Text variant="caption" color="textSecondary">
                {count > 0 ? t('locker.unreadCount', { count }) : t('locker.allRead')}
              </Text>
            </View>
            <View style={styles.check}>
              {isSelected && <Icon name="checkCircle" size={20} color="accent" />}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -PHONE_GUTTER,
    marginBottom: BLOCK_GAP,
  },
  content: { flexGrow: 1, gap: 8, paddingHorizontal: PHONE_GUTTER },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 7,
    paddingRight: 12,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: hues.accent.tint },
  texts: { flexGrow: 1, minWidth: 72, paddingLeft: 8, paddingRight: 4 },
  check: { width: 20 },
}));
