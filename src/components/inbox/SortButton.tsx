import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactElement, useState } from 'react';

import type { TicketSort } from '@/api';
import { IconButton, IconTile, OptionSheet, type SheetOption } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSort, sortChanged } from '@/store/slices/filterSlice';

const SORT_OPTIONS: SheetOption<TicketSort>[] = [
  {
    value: 'activity',
    label: 'Newest activity',
    description: 'Latest message first',
    leading: <IconTile icon={MessageSquare} tone="indigo" />,
  },
  {
    value: 'waiting',
    label: 'Longest wait',
    description: 'Oldest unanswered first',
    leading: <IconTile icon={Hourglass} tone="warning" />,
  },
];

export function SortButton(): ReactElement {
  const dispatch = useAppDispatch();
  const sort = useAppSelector(selectSort);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon={ArrowDownUp}
        label="Sort"
        size={20}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Sort by"
        options={SORT_OPTIONS}
        selectedValues={[sort]}
        onSelect={(value) => dispatch(sortChanged(value))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
