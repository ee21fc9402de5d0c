import { addAppListener } from './hooks';
import type { AppThunk, RootState } from './types';

/** Resolves as soon as `predicate` holds, which may be at once. */
export const waitForState =
  (predicate: (state: RootState) => boolean): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    new Promise((resolve) => {
      if (predicate(getState())) return resolve();
      dispatch(
        addAppListener({
          predicate: (_action, state) => predicate(state),
          effect: (_action, { unsubscribe }) => {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
