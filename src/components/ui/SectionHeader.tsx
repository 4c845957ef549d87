import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

export interface SectionHeaderProps {
  title: string;
  caption?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, caption, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 8,
    minHeight: 22,
    marginBottom: 8,
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  caption: { flexShrink: 1 },
});
