import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with onPress. */
  hasChevron?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = onPress !== undefined,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodySemibold" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevronRight" size={18} color="textSecondary" />}
    </>
  );
  if (!onPress)
    return (
      <View {...props} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable {...props} style={styles.row} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  texts: { flex: 1, gap: 1 },
});
