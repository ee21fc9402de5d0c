import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useTheme } from '@/hooks/useTheme';
import { is24HourClock } from '@/utils/time';

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** The accessible name of the picker. */
  label: string;
  /** Android resets an open picker when the time of `value` changes, so never pass the clock. */
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export function DeviceDateTimePicker({
  label,
  value,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { palette, isDark } = useTheme();
  return (
    <DateTimePickerModal
      date={value}
      accessibilityLabel={label}
      is24Hour={is24HourClock()}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      buttonTextColorIOS={palette.accentText}
      {...pickerProps}
    />
  );
}
