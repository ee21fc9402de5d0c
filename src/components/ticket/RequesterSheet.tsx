import { skipToken } from '@reduxjs/toolkit/query';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { type Requester, useListRequestersQuery } from '@/api';
import {
  Avatar,
  EmptyState,
  MAX_OPTIONS_WITHOUT_SEARCH,
  OptionRow,
  SearchField,
  Sheet,
  SheetPlaceholder,
} from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 200;

interface RequesterSheetProps {
  isVisible: boolean;
  store: { id: string; name: string };
  selectedId: string;
  onSelect: (requester: Requester) => void;
  onClose: () => void;
}

/** A store can have more requesters than one response holds, so the server does the search. */
export function RequesterSheet({
  isVisible,
  store,
  selectedId,
  onSelect,
  onClose,
}: RequesterSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [isSearchable, setIsSearchable] = useState(false);
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useListRequestersQuery(
    isVisible ? { storeId: store.id, query: searchQuery } : skipToken,
  );
  // `data` outlives its arguments, and may hold the requesters of the store chosen before.
  const isStale = query.isError || query.data?.items.some(({ storeId }) => storeId !== store.id);
  const requesters = isStale ? undefined : query.data?.items;
  const hasManyRequesters = (requesters?.length ?? 0) > MAX_OPTIONS_WITHOUT_SEARCH;
  if (hasManyRequesters && !isSearchable) setIsSearchable(true);

  return (
    <Sheet
      isVisible={isVisible}
      title="Requester"
      subtitle={`People at ${store.name}`}
      isFullHeight={isSearchable}
      toolbar={
        isSearchable && (
          <SearchField
            label="Search by name or contact"
            value={searchText}
            maxLength={MAX_SEARCH_LENGTH}
            onChangeText={setSearchText}
          />
        )
      }
      contentStyle={{ gap: 2 }}
      onClose={onClose}
      onHidden={() => setSearchText('')}
    >
      {!requesters && <SheetPlaceholder contentName="requesters" query={query} />}
      {requesters?.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No requesters found"
          description="People appear here after their first request."
        />
      )}
      {requesters?.map((requester) => (
        <OptionRow
          key={requester.id}
          label={`${requester.name}, ${requester.kind}`}
          description={requester.contact}
          leading={<Avatar name={requester.name} size={40} />}
          isSelected={requester.id === selectedId}
          onPress={() => {
            onSelect(requester);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
