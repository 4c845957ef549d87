import type { ParseKeys } from 'i18next';
import type { ViewStyle } from 'react-native';

import type { SortColumn } from '@/lib/markTable';

export interface TableColumn {
  titleKey: ParseKeys;
  sortColumn?: SortColumn;
  /** The size and alignment that the header and the cells share. */
  style: ViewStyle;
}

function createColumn(titleKey: ParseKeys, size: ViewStyle, sortColumn?: SortColumn): TableColumn {
  return {
    titleKey,
    sortColumn,
    style: { flexDirection: 'row', alignItems: 'center', gap: 6, ...size },
  };
}

const TRAILING: ViewStyle = { justifyContent: 'flex-end' };

export const COMPACT_COLUMNS = {
  athlete: createColumn('marks.athlete', { flex: 1 }, 'athlete'),
  date: createColumn('marks.date', { minWidth: 54 }, 'date'),
  mark: createColumn('marks.mark', { minWidth: 122, ...TRAILING }, 'mark'),
};

export const WIDE_COLUMNS = {
  date: createColumn('marks.date', { flex: 10 }, 'date'),
  athlete: createColumn('marks.athlete', { flex: 14 }, 'athlete'),
  discipline: createColumn('marks.discipline', { flex: 16 }, 'discipline'),
  event: createColumn('marks.meetOrPractice', { flex: 17 }, 'event'),
  timing: createColumn('almanac.table.timing', { flex: 9 }),
  wind: createColumn('marks.wind', { flex: 7, ...TRAILING }, 'wind'),
  mark: createColumn('marks.mark', { flex: 10, ...TRAILING }, 'mark'),
  margin: createColumn('almanac.table.margin', { flex: 13, ...TRAILING }),
  record: createColumn('almanac.table.record', { flex: 7, ...TRAILING }),
};

export const TABLE_ROW_STYLE: ViewStyle = { flexDirection: 'row', gap: 6, paddingHorizontal: 14 };
