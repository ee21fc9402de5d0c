import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, SearchField } from '@/components/ui';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useStyles } from '@/hooks/useTheme';
import { MAX_SEARCH_LENGTH } from '@/services/inbox/ticketFilter';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { searchTextChanged, selectSearchText } from '@/store/slices/inboxSlice';

import { getStyles } from './InboxSearchBar.styles';

const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 375;

interface InboxSearchBarProps {
  filterCount: number;
  onOpenFilter: () => void;
}

export function InboxSearchBar({ filterCount, onOpenFilter }: InboxSearchBarProps): ReactElement {
  const styles = useStyles(getStyles);
  const dispatch = useAppDispatch();
  const searchText = useAppSelector(selectSearchText);
  const isNarrow = useIsNarrowScreen(MIN_WIDTH_FOR_FULL_PLACEHOLDER);

  return (
    <View style={styles.bar}>
      <SearchField
        label="Search tickets"
        placeholder={isNarrow ? 'Search tickets' : 'Search tickets, people or #number'}
        value={searchText}
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.searchField}
        onChangeText={(text) => dispatch(searchTextChanged(text))}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={filterCount > 0 ? `Filter, ${filterCount} active` : 'Filter'}
        tone={filterCount > 0 ? 'solid' : 'accent'}
        onPress={onOpenFilter}
      />
    </View>
  );
}
