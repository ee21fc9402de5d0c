import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { getStyles } from './SelectionMark.styles';

interface SelectionMarkProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** Draws the state of a row that is itself the radio button or checkbox. */
export function SelectionMark({ role, isSelected }: SelectionMarkProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <View style={[styles.mark, styles[role], isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} color="onAccent" size={15} strokeWidth={3} />}
    </View>
  );
}
