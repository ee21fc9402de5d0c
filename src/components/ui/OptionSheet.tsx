import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';

import { matchesSearch } from '@/utils/text';

import { EmptyState } from './EmptyState';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';

export const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  disabled?: boolean;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'toolbar' | 'isFullHeight'> {
  options: SheetOption<Value>[];
  selectedValues: Value[];
  /** Selecting an option closes the sheet, unless the role is `checkbox`. */
  optionRole?: 'radio' | 'checkbox' | 'button';
  onSelect: (value: Value) => void;
}

/** `children` follow the options, and can hold a loading or error state. */
export function OptionSheet<Value extends string | null>({
  options,
  selectedValues,
  optionRole = 'radio',
  onSelect,
  onHidden,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const visibleOptions = options.filter(({ label }) => matchesSearch(label, searchText));

  function selectOption(value: Value): void {
    onSelect(value);
    if (optionRole !== 'checkbox') {
      sheetProps.onClose();
    }
  }

  return (
    <Sheet
      isFullHeight={isSearchable}
      toolbar={
        isSearchable && (
          <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
        )
      }
      contentStyle={{ gap: 2 }}
      onHidden={() => {
        setSearchText('');
        onHidden?.();
      }}
      {...sheetProps}
    >
      {visibleOptions.map(({ value, ...rowProps }) => (
        <OptionRow
          key={String(value)}
          role={optionRole}
          isSelected={selectedValues.includes(value)}
          onPress={() => selectOption(value)}
          {...rowProps}
        />
      ))}
      {isSearchable && visibleOptions.length === 0 && (
        <EmptyState icon={SearchX} title="No matches" description="Check the spelling." />
      )}
      {children}
    </Sheet>
  );
}
