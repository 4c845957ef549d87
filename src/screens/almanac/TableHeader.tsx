import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { TABLE_ROW_STYLE, type TableColumn } from './tableColumns';
import type { MarkTable } from './useMarkTable';

interface TableHeaderProps {
  columns: TableColumn[];
  table: MarkTable;
}

export function TableHeader({
  columns,
  table: { sort, sortByColumn },
}: TableHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = t(sort.isDescending ? 'almanac.table.descending' : 'almanac.table.ascending');
  const directionIcon = sort.isDescending ? 'arrowDown' : 'arrowUp';

  function renderColumn({ titleKey, sortColumn, style }: TableColumn): ReactElement {
    const isSorted = sortColumn === sort.column;
    const color = isSorted ? 'accent' : 'textSecondary';
    const title = (
      <Text
        variant="overline"
        color={color}
        align={style.justifyContent && 'right'}
        maxFontSizeMultiplier={1.1}
        style={styles.title}
      >
        {t(titleKey)}
      </Text>
    );
    if (!sortColumn) {
      return (
        <View key={titleKey} style={style}>
          {title}
        </View>
      );
    }
    const label = t('almanac.table.sortBy', { column: t(titleKey) });
    return (
      <Touchable
        key={titleKey}
        aria-label={isSorted ? `${label}, ${direction}` : label}
        haptic="selection"
        onPress={() => sortByColumn(sortColumn)}
        style={[style, styles.sortable]}
      >
        {title}
        <Icon name={isSorted ? directionIcon : 'sort'} size={13} color={color} />
      </Touchable>
    );
  }

  return <View style={styles.header}>{columns.map(renderColumn)}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { ...TABLE_ROW_STYLE, minHeight: MIN_TOUCH_SIZE, backgroundColor: colors.surfaceRaised },
  sortable: { gap: 1 },
  title: { flexShrink: 1, letterSpacing: 1.2 },
}));
