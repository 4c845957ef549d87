import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '@/api/schema';
import { AthleteSheet } from '@/components/AthleteSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useViewer } from '@/hooks/useViewer';
import { getFirstName } from '@/lib/names';
import { selectChild } from '@/stores/selectedChildStore';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

/** Names the selected child in the header, and switches when the viewer has several. */
export function ChildPicker({ athlete }: { athlete: Member }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { children } = useViewer();
  const [isOpen, setIsOpen] = useState(false);
  const identity = (
    <>
      <Avatar name={athlete.name} hue={athlete.group} />
      <Text variant="bodySemibold" numberOfLines={1} style={styles.name}>
        {getFirstName(athlete.name)}
      </Text>
    </>
  );
  if (children.length < 2) return <View style={styles.pill}>{identity}</View>;
  return (
    <>
      <Touchable
        aria-label={`${t('progress.switchChild')}: ${athlete.name}`}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        {identity}
        <Icon name="chevronDown" size={16} color="accent" />
      </Touchable>
      <AthleteSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('progress.switchChild')}
        athletes={children}
        selected={athlete.id}
        onSelect={selectChild}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '42%',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 5,
    paddingRight: 12,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
