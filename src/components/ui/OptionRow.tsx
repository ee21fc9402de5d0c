import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import { playLightHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { getStyles } from './OptionRow.styles';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  /** A `button` row is an action, and has no selection mark. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  leading,
  role = 'radio',
  isSelected = false,
  disabled,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles(getStyles);
  const isSelectable = role !== 'button';

  return (
    <Touchable
      role={role}
      aria-checked={isSelectable ? isSelected : undefined}
      disabled={disabled}
      style={[styles.row, isSelected && styles.selectedRow, disabled && styles.disabled]}
      onPress={() => {
        playLightHaptic();
        onPress();
      }}
    >
      {leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="meta" color="textMuted" numberOfLines={2}>
            {description}
          </AppText>
        ) : null}
      </View>
      {isSelectable ? (
        <SelectionMark role={role} isSelected={isSelected} />
      ) : (
        <Icon icon={ChevronRight} />
      )}
    </Touchable>
  );
}
