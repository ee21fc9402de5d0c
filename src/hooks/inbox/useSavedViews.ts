import { useState } from 'react';

import { type SavedView, useListSavedViewsQuery, useRenameSavedViewMutation } from '@/api';
import { deleteViewWithUndo } from '@/services/inbox/savedViews';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectReferenceData } from '@/store/slices/referenceDataSlice';

export interface SavedViews {
  /** The cached views until the first response, and undefined when there are none. */
  views: SavedView[] | undefined;
  hasFailed: boolean;
  refresh: () => Promise<unknown>;
  /** Rejects with the ApiError of a failed request. */
  renameView: (view: SavedView, name: string) => Promise<void>;
  deleteView: (view: SavedView) => Promise<void>;
}

export function useSavedViews(): SavedViews {
  const dispatch = useAppDispatch();
  const { isError, isFetching, refetch } = useListSavedViewsQuery();
  const storedViews = useAppSelector((state) => selectReferenceData(state).savedViews?.items);
  const [renameSavedView] = useRenameSavedViewMutation();
  const [deletedIds, setDeletedIds] = useState<string[]>([]);

  return {
    views: storedViews?.filter(({ id }) => !deletedIds.includes(id)),
    hasFailed: isError && !isFetching,
    refresh: refetch,
    async renameView(view, name) {
      await renameSavedView({ viewId: view.id, savedViewRename: { name } }).unwrap();
    },
    async deleteView(view) {
      setDeletedIds((ids) => [...ids, view.id]);
      if (!(await dispatch(deleteViewWithUndo(view)))) {
        setDeletedIds((ids) => ids.filter((id) => id !== view.id));
      }
    },
  };
}
