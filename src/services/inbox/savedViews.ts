import { api, getErrorMessage, getProblem, type SavedView } from '@/api';
import { filterCleared, selectAppliedViewId, viewApplied } from '@/store/slices/filterSlice';
import type { AppThunk } from '@/store/types';
import { showToast, showUndoToast } from '@/utils/toast';

import { getViewFilter, type TicketFilter } from './ticketFilter';

export const MAX_VIEW_NAME_LENGTH = 40;

/** Rejects with the ApiError of a failed request. */
export const createView =
  (name: string, filter: TicketFilter): AppThunk<Promise<SavedView>> =>
  (dispatch) =>
    dispatch(
      api.endpoints.createSavedView.initiate({ savedViewCreate: { name, ...filter } }),
    ).unwrap();

const restoreView =
  (view: SavedView, shouldApply: boolean): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      const restoredView = await dispatch(createView(view.name, getViewFilter(view)));
      if (shouldApply) {
        dispatch(viewApplied(restoredView));
      }
    } catch (error) {
      showToast(getErrorMessage(error, "Couldn't restore the view."), { tone: 'error' });
    }
  };

/** Resolves with whether the view is gone. Undo recreates it under a new id. */
export const deleteViewWithUndo =
  (view: SavedView): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { error } = await dispatch(api.endpoints.deleteSavedView.initiate({ viewId: view.id }));
    if (error && getProblem(error)?.code !== 'not_found') {
      showToast(getErrorMessage(error, "Couldn't delete the view. Try again."), { tone: 'error' });
      return false;
    }

    const wasApplied = selectAppliedViewId(getState()) === view.id;
    if (wasApplied) {
      dispatch(filterCleared());
    }
    showUndoToast({
      message: `Deleted “${view.name}”`,
      onUndo: () => void dispatch(restoreView(view, wasApplied)),
    });
    return true;
  };
