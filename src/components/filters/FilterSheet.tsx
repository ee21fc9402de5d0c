import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ReactElement } from 'react';

import { ViewNameSheet } from '@/components/savedViews/ViewNameSheet';
import { Button, Chip, Sheet } from '@/components/ui';
import { PRIORITIES, PRIORITY_DISPLAY, STATUS_DISPLAY, STATUSES } from '@/constants/tickets';
import type { FilterForm } from '@/hooks/inbox/useFilterForm';
import { useStyles } from '@/hooks/useTheme';
import { describeFilter, type FilterLabelContext } from '@/services/inbox/filterLabels';
import { toggleValue } from '@/services/inbox/ticketFilter';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

import { AssigneeFilter } from './AssigneeFilter';
import { DateRangeFilter } from './DateRangeFilter';
import { FilterSection } from './FilterSection';
import { getStyles } from './FilterSheet.styles';
import { StoreFilter } from './StoreFilter';

interface FilterSheetProps {
  form: FilterForm;
  labelContext: FilterLabelContext;
}

export function FilterSheet({ form, labelContext }: FilterSheetProps): ReactElement {
  const styles = useStyles(getStyles);
  const isOnline = useAppSelector(selectIsOnline);
  const { step, draft, setStep, setDraft } = form;
  const fieldProps = { filter: draft, labelContext, onChange: setDraft };

  return (
    <>
      <Sheet
        isVisible={step === 'editing'}
        title="Filter tickets"
        headerAction={<Button label="Clear" variant="text" size="compact" onPress={form.clear} />}
        footer={
          <>
            <Button
              label="Save as view"
              variant="outline"
              icon={BookmarkPlus}
              disabled={!isOnline}
              style={styles.saveButton}
              onPress={() => setStep('naming')}
            />
            <Button label="Apply" style={styles.applyButton} onPress={form.apply} />
          </>
        }
        contentStyle={styles.content}
        onClose={() => setStep('closed')}
      >
        <StoreFilter {...fieldProps} />
        <FilterSection title="Status">
          {STATUSES.map((status) => (
            <Chip
              key={status}
              label={STATUS_DISPLAY[status].label}
              isChecked={draft.statuses.includes(status)}
              onPress={() => setDraft({ ...draft, statuses: toggleValue(draft.statuses, status) })}
            />
          ))}
        </FilterSection>
        <FilterSection title="Priority">
          {PRIORITIES.map((priority) => (
            <Chip
              key={priority}
              label={PRIORITY_DISPLAY[priority].label}
              icon={PRIORITY_DISPLAY[priority].icon}
              iconColor={PRIORITY_DISPLAY[priority].color}
              isChecked={draft.priorities.includes(priority)}
              onPress={() =>
                setDraft({ ...draft, priorities: toggleValue(draft.priorities, priority) })
              }
            />
          ))}
        </FilterSection>
        <AssigneeFilter {...fieldProps} />
        <DateRangeFilter {...fieldProps} />
      </Sheet>
      <ViewNameSheet
        isVisible={step === 'naming'}
        title="Save as view"
        subtitle={describeFilter(draft, labelContext)}
        onSave={form.saveAsView}
        onClose={() => setStep('editing')}
      />
    </>
  );
}
