import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';

import type { SavedView } from '@/api';
import { SavedViewList } from '@/components/savedViews/SavedViewList';
import { SavedViewListSkeleton } from '@/components/savedViews/SavedViewListSkeleton';
import { ViewNameSheet } from '@/components/savedViews/ViewNameSheet';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  PullToRefresh,
  Screen,
  ScreenHeader,
  StateScrollView,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSavedViews } from '@/hooks/inbox/useSavedViews';
import { usePendingTask } from '@/hooks/usePendingTask';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { viewApplied } from '@/store/slices/filterSlice';

export function SavedViewsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const { views, hasFailed, refresh, renameView, deleteView } = useSavedViews();
  const [isRefreshing, startRefresh] = usePendingTask(refresh);
  // The view outlives `isOpen`, so that the sheet keeps its text while it closes.
  const [renaming, setRenaming] = useState<{ view: SavedView; isOpen: boolean } | null>(null);

  const refreshControl = <PullToRefresh refreshing={isRefreshing} onRefresh={startRefresh} />;
  const openInbox = () => navigation.navigate('Tabs', { screen: 'Inbox' });

  function renderState(): ReactElement {
    if (views) {
      return (
        <EmptyState
          icon={Bookmark}
          title="Save a filter from the Inbox."
          description="It will be here, one tap away, on each of your phones."
          action={{ label: 'Go to the Inbox', onPress: openInbox }}
        />
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon={CloudOff}
          tone="neutral"
          title="Your views aren't on this phone yet"
          description="They load when you're back online."
        />
      );
    }
    if (hasFailed) {
      return <ErrorState title="Couldn't load your views" onRetry={startRefresh} />;
    }
    return <SavedViewListSkeleton />;
  }

  return (
    <Screen>
      <ScreenHeader
        title="Saved Views"
        subtitle={
          views?.length && isOnline ? 'Tap to apply. Swipe to rename or delete.' : undefined
        }
      />
      {!isOnline && (
        <OfflineBanner
          title="Offline — views can't be changed"
          style={{ marginHorizontal: SPACING.md, marginBottom: SPACING.sm }}
        />
      )}
      {views?.length ? (
        <SavedViewList
          views={views}
          isEditable={isOnline}
          refreshControl={refreshControl}
          onApply={(view) => {
            dispatch(viewApplied(view));
            openInbox();
          }}
          onRename={(view) => setRenaming({ view, isOpen: true })}
          onDelete={(view) => void deleteView(view)}
        />
      ) : (
        <StateScrollView refreshControl={refreshControl}>{renderState()}</StateScrollView>
      )}
      {renaming && (
        <ViewNameSheet
          isVisible={renaming.isOpen}
          title="Rename view"
          initialName={renaming.view.name}
          onSave={async (name) => {
            await renameView(renaming.view, name);
            setRenaming({ ...renaming, isOpen: false });
          }}
          onClose={() => setRenaming({ ...renaming, isOpen: false })}
        />
      )}
    </Screen>
  );
}
