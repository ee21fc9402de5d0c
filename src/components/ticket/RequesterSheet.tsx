import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import type { Requester } from '@/api';
import {
  Avatar,
  EmptyState,
  MAX_OPTIONS_WITHOUT_SEARCH,
  OptionRow,
  SearchField,
  Sheet,
  SheetPlaceholder,
} from '@/components/ui';
import { useRequesterSearch } from '@/hooks/ticket/useRequesterSearch';
import { MAX_SEARCH_LENGTH } from '@/services/inbox/ticketFilter';

interface RequesterSheetProps {
  isVisible: boolean;
  store: { id: string; name: string };
  selectedId: string;
  onSelect: (requester: Requester) => void;
  onClose: () => void;
}

export function RequesterSheet({
  isVisible,
  store,
  selectedId,
  onSelect,
  onClose,
}: RequesterSheetProps): ReactElement {
  const { query, requesters, searchText, setSearchText } = useRequesterSearch(store.id, isVisible);
  const [isSearchable, setIsSearchable] = useState(false);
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
