import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { Avatar, Chip, EmptyState, OptionSheet } from '@/components/ui';
import { getAssigneeLabel } from '@/services/inbox/filterLabels';
import { ASSIGNEE_LABELS, isAssigneeKeyword } from '@/services/inbox/ticketFilter';

import { type FilterFieldProps, FilterSection } from './FilterSection';

export function AssigneeFilter({ filter, labelContext, onChange }: FilterFieldProps): ReactElement {
  const [isListVisible, setIsListVisible] = useState(false);
  const { staff } = labelContext;
  const hasNamedAgent = !isAssigneeKeyword(filter.assignee);

  return (
    <FilterSection title="Assignee">
      {Object.entries(ASSIGNEE_LABELS).map(([assignee, label]) => (
        <Chip
          key={assignee}
          role="radio"
          label={label}
          isChecked={filter.assignee === assignee}
          onPress={() => onChange({ ...filter, assignee })}
        />
      ))}
      <Chip
        role="radio"
        label={hasNamedAgent ? getAssigneeLabel(filter.assignee, labelContext) : 'Agent'}
        isChecked={hasNamedAgent}
        trailingIcon={ChevronDown}
        onPress={() => setIsListVisible(true)}
      />
      <OptionSheet
        isVisible={isListVisible}
        title="Assigned to"
        options={(staff ?? []).map(({ id, name }) => ({
          value: id,
          label: name,
          leading: <Avatar name={name} size={36} />,
        }))}
        selectedValues={[filter.assignee]}
        onSelect={(assignee) => onChange({ ...filter, assignee })}
        onClose={() => setIsListVisible(false)}
      >
        {!staff?.length && (
          <EmptyState
            icon={Users}
            tone="neutral"
            title={
              staff ? 'Nobody else supports your stores' : "Your colleagues haven't loaded yet"
            }
            description={staff ? undefined : 'They appear once the server answers.'}
          />
        )}
      </OptionSheet>
    </FilterSection>
  );
}
