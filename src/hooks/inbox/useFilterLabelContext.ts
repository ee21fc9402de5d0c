import { useListStaffQuery } from '@/api';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import type { FilterLabelContext } from '@/services/inbox/filterLabels';
import { useAppSelector } from '@/store/hooks';
import { selectReferenceData } from '@/store/slices/referenceDataSlice';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

export function useFilterLabelContext(): FilterLabelContext {
  useListStaffQuery();
  const staff = useAppSelector((state) => selectReferenceData(state).staff?.items);
  const user = useAppSelector(selectCurrentUser);
  const now = useCurrentMinute();
  return { stores: user?.stores ?? [], staff, now };
}
