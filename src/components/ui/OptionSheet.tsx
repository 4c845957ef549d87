import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, View } from 'react-native';

import { matchesSearch } from '@/lib/search';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Icon } from './Icon';
import { ListCardCell } from './ListCardCell';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Text } from './Text';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface SheetOption<Value extends string = string> {
  value: Value;
  label: string;
  caption?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value extends string> {
  options: readonly SheetOption<Value>[];
  /** An array makes the options checkboxes, and the sheet then stays open after `onSelect`. */
  selected?: Value | readonly Value[] | null;
  onSelect: (value: Value) => void;
  emptyMessage?: string;
}

type OptionSheetProps<Value extends string> = OptionListProps<Value> &
  Omit<BottomSheetProps, 'children' | 'hasList'> & { footer?: ReactNode };

/** A sheet of choices. A long list is virtualized and gets a search field. */
export function OptionSheet<Value extends string>({
  options,
  selected,
  onSelect,
  emptyMessage,
  footer,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function handleSelect(value: Value): void {
    if (!Array.isArray(selected)) sheetProps.onClose();
    onSelect(value);
  }
  return (
    <BottomSheet {...sheetProps} hasList={options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH}>
      <OptionList
        options={options}
        selected={selected}
        onSelect={handleSelect}
        emptyMessage={emptyMessage}
      />
      {footer}
    </BottomSheet>
  );
}

function OptionList<Value extends string>({
  options,
  selected,
  onSelect,
  emptyMessage,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter((option) =>
    matchesSearch(`${option.label} ${option.caption ?? ''}`, query),
  );
  const isMultiple = Array.isArray(selected);
  const emptyText = (
    <Text color="textSecondary" align="center">
      {(query === '' && emptyMessage) || t('common.noMatches')}
    </Text>
  );

  // A stable callback lets the rows skip the render that a choice causes in the sheet's owner.
  const onSelectRef = useRef(onSelect);
  useEffect(() => {
    onSelectRef.current = onSelect;
  }, [onSelect]);
  const selectOption = useCallback((value: string) => onSelectRef.current(value as Value), []);

  function renderOption(option: SheetOption<Value>, index: number): ReactElement {
    return (
      <OptionRow
        key={option.value}
        option={option}
        isMultiple={isMultiple}
        isSelected={isMultiple ? selected.includes(option.value) : selected === option.value}
        isFirst={index === 0}
        isLast={index === matchingOptions.length - 1}
        onSelect={selectOption}
      />
    );
  }

  if (options.length === 0) return emptyText;
  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH)
    return <View>{matchingOptions.map(renderOption)}</View>;
  return (
    <>
      <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={matchingOptions}
        keyExtractor={(option: SheetOption<Value>) => option.value}
        renderItem={({ item, index }: ListRenderItemInfo<SheetOption<Value>>) =>
          renderOption(item, index)
        }
        initialNumToRender={14}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={emptyText}
      />
    </>
  );
}

interface OptionRowProps {
  option: SheetOption;
  isMultiple: boolean;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (value: string) => void;
}

const OptionRow = memo(function OptionRow({
  option,
  isMultiple,
  isSelected,
  onSelect,
  ...cellProps
}: OptionRowProps): ReactElement {
  return (
    <ListCardCell {...cellProps}>
      <ListRow
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.caption}
        leading={option.leading}
        trailing={
          (isSelected || isMultiple) && (
            <Icon
              name={isSelected ? 'checkCircle' : 'circle'}
              size={22}
              color={isSelected ? 'accent' : 'controlBorder'}
            />
          )
        }
        hasChevron={false}
        onPress={() => onSelect(option.value)}
      />
    </ListCardCell>
  );
});
