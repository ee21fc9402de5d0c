import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { useAdapters } from '@/services/adapters';
import { formatClockTime } from '@/utils/time';

import { getStyles } from './TimeButton.styles';

// Today could be a daylight-saving day, on which some times do not exist.
const REFERENCE_DAY = '2020-01-15';

interface TimeButtonProps {
  label: string;
  /** 'HH:mm'. */
  time: string;
  isDisabled: boolean;
  onChange: (time: string) => void;
}

export function TimeButton({ label, time, isDisabled, onChange }: TimeButtonProps): ReactElement {
  const styles = useStyles(getStyles);
  const { DateTimePicker } = useAdapters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const date = moment(`${REFERENCE_DAY}T${time}`).toDate();

  return (
    <>
      <Touchable
        aria-label={`${label}, ${formatClockTime(date)}`}
        disabled={isDisabled}
        style={styles.target}
        onPress={() => setIsPickerVisible(true)}
      >
        <View style={styles.pill}>
          <AppText variant="snippet" weight="600" color={isDisabled ? 'textMuted' : 'text'}>
            {formatClockTime(date)}
          </AppText>
        </View>
      </Touchable>
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="time"
        label={label}
        value={date}
        onConfirm={(pickedDate) => {
          setIsPickerVisible(false);
          onChange(moment(pickedDate).format('HH:mm'));
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
