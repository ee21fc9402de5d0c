import moment from 'moment';
import { type ReactElement, useRef } from 'react';

import { Button, Sheet } from '@/components/ui';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/services/adapters/dateTimePicker';

const INPUT_FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };

/** The browser's own date or time input, in a sheet. */
export function FakeDateTimePicker({
  isVisible,
  mode,
  label,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { palette } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const format = INPUT_FORMATS[mode];

  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(moment(inputRef.current.value, format).toDate());
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={label}
      onClose={onCancel}
      footer={<Button label="Confirm" style={{ flex: 1 }} onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        defaultValue={moment(value).format(format)}
        max={maximumDate && moment(maximumDate).format(format)}
        style={{
          padding: SPACING.ms,
          fontSize: TYPOGRAPHY.input.fontSize,
          color: palette.text,
          background: palette.inputBackground,
          border: `1px solid ${palette.borderStrong}`,
          borderRadius: RADIUS.card,
        }}
      />
    </Sheet>
  );
}
