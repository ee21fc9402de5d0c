import { type ReactElement, useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import type { SavedView } from '@/api';
import { useFilterLabelContext } from '@/hooks/inbox/useFilterLabelContext';
import { useStyles } from '@/hooks/useTheme';
import { describeFilter } from '@/services/inbox/filterLabels';
import { useAppSelector } from '@/store/hooks';
import { selectAppliedViewId } from '@/store/slices/filterSlice';
import { playLightHaptic } from '@/utils/haptics';

import { SavedViewActions } from './SavedViewActions';
import { ACTIONS_WIDTH } from './SavedViewActions.styles';
import { getStyles } from './SavedViewList.styles';
import { SavedViewRow } from './SavedViewRow';

interface SavedViewListProps {
  views: SavedView[];
  isEditable: boolean;
  refreshControl: ReactElement<RefreshControlProps>;
  onApply: (view: SavedView) => void;
  onRename: (view: SavedView) => void;
  onDelete: (view: SavedView) => void;
}

export function SavedViewList({
  views,
  isEditable,
  refreshControl,
  onApply,
  onRename,
  onDelete,
}: SavedViewListProps): ReactElement {
  const styles = useStyles(getStyles);
  const labelContext = useFilterLabelContext();
  const appliedViewId = useAppSelector(selectAppliedViewId);
  const [openViewId, setOpenViewId] = useState<string | null>(null);
  const hasOpenRow = views.some(({ id }) => id === openViewId);

  return (
    <SwipeListView
      data={views}
      keyExtractor={({ id }) => id}
      renderItem={({ item: view }, rows) => (
        <SavedViewRow
          view={view}
          summary={describeFilter(view, labelContext)}
          isApplied={view.id === appliedViewId}
          isEditable={isEditable}
          // While a row is open, a press only closes it.
          onPress={() => !hasOpenRow && onApply(view)}
          onShowActions={() => rows[view.id]?.manuallySwipeRow(-ACTIONS_WIDTH)}
          onRename={() => onRename(view)}
          onDelete={() => onDelete(view)}
        />
      )}
      renderHiddenItem={({ item: view }, rows) => (
        <SavedViewActions
          isRevealed={view.id === openViewId}
          onRename={() => {
            rows[view.id]?.closeRow();
            onRename(view);
          }}
          onDelete={() => {
            rows[view.id]?.closeRow();
            onDelete(view);
          }}
        />
      )}
      rightOpenValue={-ACTIONS_WIDTH}
      swipeToOpenPercent={30}
      swipeToClosePercent={30}
      disableRightSwipe
      disableLeftSwipe={!isEditable}
      disableHiddenLayoutCalculation
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onRowOpen={(viewId) => {
        playLightHaptic();
        setOpenViewId(viewId);
      }}
      onRowClose={(viewId) => setOpenViewId((openId) => (openId === viewId ? null : openId))}
    />
  );
}
