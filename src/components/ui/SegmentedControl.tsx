import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import { playLightHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { getStyles, SEGMENT_HIT_SLOP } from './SegmentedControl.styles';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      hitSlop={SEGMENT_HIT_SLOP}
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={SEGMENT_HIT_SLOP}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => {
              playLightHaptic();
              onChange(option.value);
            }}
          >
            {option.icon && <Icon icon={option.icon} color={color} size={14} />}
            <AppText variant="meta" weight="600" color={color} maxFontSizeMultiplier={1.5}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
