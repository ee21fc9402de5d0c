import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import type { FilterLabelContext } from '@/services/inbox/filterLabels';
import type { TicketFilter } from '@/services/inbox/ticketFilter';

import { getStyles } from './FilterSection.styles';

export interface FilterFieldProps {
  filter: TicketFilter;
  labelContext: FilterLabelContext;
  onChange: (filter: TicketFilter) => void;
}

interface FilterSectionProps {
  title: string;
  children: ReactNode;
}

export function FilterSection({ title, children }: FilterSectionProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <View role="group" aria-label={title}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}
