import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { type Tone, TONES } from '@/constants/theme';
import { useStyles, useToneColors } from '@/hooks/useTheme';

import { getStyles, MAX_HEADER_FONT_SCALE, PICKER_HIT_SLOP } from './TicketHeader.styles';

interface PickerButtonProps {
  fieldName: string;
  value: string;
  isValueHidden?: boolean;
  tone: Tone;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
  disabled: boolean;
  onPress: () => void;
}

export function PickerButton({
  fieldName,
  value,
  isValueHidden,
  tone,
  leading,
  style,
  disabled,
  onPress,
}: PickerButtonProps): ReactElement {
  const styles = useStyles(getStyles);
  const { background } = useToneColors(tone);
  const color = tone === 'neutral' ? 'text' : TONES[tone].foreground;

  return (
    <Touchable
      aria-label={`${fieldName}: ${value}`}
      hitSlop={PICKER_HIT_SLOP}
      disabled={disabled}
      style={[styles.picker, { backgroundColor: background }, style]}
      onPress={onPress}
    >
      {leading}
      {!isValueHidden && (
        <AppText
          variant="meta"
          weight="600"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.shrinkable}
        >
          {value}
        </AppText>
      )}
      {!disabled && <Icon icon={ChevronDown} color={color} size={15} />}
    </Touchable>
  );
}
