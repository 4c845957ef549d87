import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface PreviewRowProps {
  rowNumber: number;
  title: string;
  subtitle: string;
  /** Further lines, which span the row's width. */
  details: string[];
  trailing: ReactNode;
  onPress?: () => void;
  children: ReactNode;
}

export function PreviewRow({
  rowNumber,
  title,
  subtitle,
  details,
  trailing,
  onPress,
  children,
}: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <>
      <Text
        aria-label={t('rosterImport.file.rowNumber', { rowNumber })}
        variant="numeralS"
        color="textSecondary"
        style={styles.number}
      >
        {rowNumber}
      </Text>
      <View style={styles.fill}>
        <View style={styles.summary}>
          <View style={styles.fill}>
            <Text variant="bodySemibold" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
          <View style={styles.trailing}>{trailing}</View>
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        ))}
        {children}
      </View>
    </>
  );
  return onPress ? (
    <Touchable testID="import-row" style={styles.row} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible testID="import-row" style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, minHeight: 56, paddingHorizontal: 14, paddingVertical: 10 },
  number: { minWidth: 22 },
  fill: { flex: 1, gap: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    maxWidth: '50%',
  },
});
