import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import type { FilterCriterion } from '@/services/inbox/filterLabels';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filterChanged, filterCleared, selectSort, sortChanged } from '@/store/slices/filterSlice';

// Keeps the remove icon of a long store name on screen.
const MAX_CHIP_WIDTH = 240;

export function ActiveFilterChips({
  criteria,
}: {
  criteria: FilterCriterion[];
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const isSortedByWait = useAppSelector(selectSort) === 'waiting';

  if (criteria.length === 0 && !isSortedByWait) {
    return null;
  }
  return (
    <ChipRow>
      {isSortedByWait && (
        <Chip
          variant="tinted"
          label="Longest wait"
          aria-label="Remove sort: Longest wait"
          icon={Hourglass}
          trailingIcon={X}
          onPress={() => dispatch(sortChanged('activity'))}
        />
      )}
      {criteria.map(({ key, label, remainingFilter }) => (
        <Chip
          key={key}
          variant="tinted"
          label={label}
          aria-label={`Remove filter: ${label}`}
          trailingIcon={X}
          style={{ maxWidth: MAX_CHIP_WIDTH }}
          onPress={() => dispatch(filterChanged(remainingFilter))}
        />
      ))}
      {criteria.length > 1 && <Chip label="Clear all" onPress={() => dispatch(filterCleared())} />}
    </ChipRow>
  );
}
