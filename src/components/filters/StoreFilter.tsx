import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';

import { Button, Chip, MAX_OPTIONS_WITHOUT_SEARCH, OptionSheet } from '@/components/ui';
import { getStoreLabel } from '@/services/inbox/filterLabels';
import { toggleValue } from '@/services/inbox/ticketFilter';

import { type FilterFieldProps, FilterSection } from './FilterSection';

export function StoreFilter({ filter, labelContext, onChange }: FilterFieldProps): ReactElement {
  const [isListVisible, setIsListVisible] = useState(false);
  const { stores } = labelContext;
  const isSearchable = stores.length > MAX_OPTIONS_WITHOUT_SEARCH;
  // A selected store that is no longer available keeps its chip, so that it can be deselected.
  const chipStoreIds = isSearchable
    ? filter.storeIds
    : [...new Set([...stores.map(({ id }) => id), ...filter.storeIds])];

  function toggleStore(storeId: string): void {
    onChange({ ...filter, storeIds: toggleValue(filter.storeIds, storeId) });
  }

  return (
    <FilterSection title="Stores">
      {chipStoreIds.map((storeId) => (
        <Chip
          key={storeId}
          label={getStoreLabel(storeId, labelContext)}
          isChecked={filter.storeIds.includes(storeId)}
          onPress={() => toggleStore(storeId)}
        />
      ))}
      {isSearchable && (
        <Chip
          label={`Choose from ${stores.length} stores`}
          icon={Search}
          onPress={() => setIsListVisible(true)}
        />
      )}
      <OptionSheet
        isVisible={isListVisible}
        title="Stores"
        subtitle={filter.storeIds.length > 0 ? `${filter.storeIds.length} selected` : 'All stores'}
        optionRole="checkbox"
        options={stores.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValues={filter.storeIds}
        footer={<Button label="Done" style={{ flex: 1 }} onPress={() => setIsListVisible(false)} />}
        onSelect={toggleStore}
        onClose={() => setIsListVisible(false)}
      />
    </FilterSection>
  );
}
