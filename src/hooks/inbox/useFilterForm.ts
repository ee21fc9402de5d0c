import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { createView } from '@/services/inbox/savedViews';
import { EMPTY_FILTER, type TicketFilter } from '@/services/inbox/ticketFilter';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  filterChanged,
  filterCleared,
  selectFilter,
  viewApplied,
} from '@/store/slices/filterSlice';
import { showToast } from '@/utils/toast';

type FilterFormStep = 'closed' | 'editing' | 'naming';

export interface FilterForm {
  step: FilterFormStep;
  /** The edited filter, which takes effect on `apply` or `saveAsView`. */
  draft: TicketFilter;
  setStep: (step: FilterFormStep) => void;
  setDraft: (draft: TicketFilter) => void;
  open: () => void;
  apply: () => void;
  clear: () => void;
  /** Rejects with the ApiError of a failed request. */
  saveAsView: (name: string) => Promise<void>;
}

export function useFilterForm(): FilterForm {
  const dispatch = useAppDispatch();
  const activeFilter = useAppSelector(selectFilter);
  const [step, setStep] = useState<FilterFormStep>('closed');
  const isFocused = useIsFocused();
  const [draft, setDraft] = useState(activeFilter);

  return {
    // Closing the name sheet returns to the filter sheet, which must not cover another screen.
    step: isFocused ? step : 'closed',
    draft,
    setStep,
    setDraft,
    open() {
      setDraft(activeFilter);
      setStep('editing');
    },
    apply() {
      dispatch(filterChanged(draft));
      setStep('closed');
    },
    clear() {
      dispatch(filterCleared());
      setDraft(EMPTY_FILTER);
    },
    async saveAsView(name) {
      const view = await dispatch(createView(name, draft));
      dispatch(viewApplied(view));
      setStep('closed');
      showToast(`Saved “${view.name}”`, { tone: 'success' });
    },
  };
}
