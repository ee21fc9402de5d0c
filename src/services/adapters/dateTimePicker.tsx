import { type ReactElement, useEffect } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useModalQueue } from '@/hooks/useModalQueue';
import { useTheme } from '@/hooks/useTheme';
import { is24HourClock } from '@/utils/time';

// The iOS picker slides out for 300 ms. Android calls `onHide` only when the user closes the picker.
const DISMISS_DELAY_MS = 400;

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
  isVisible,
  label,
  value,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { palette, isDark } = useTheme();
  const { isPresented, markDismissed } = useModalQueue(isVisible, pickerProps.onCancel);

  useEffect(() => {
    if (isVisible || !isPresented) return;
    const timer = setTimeout(markDismissed, DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPresented, isVisible, markDismissed]);

  return (
    <DateTimePickerModal
      isVisible={isVisible && isPresented}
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
