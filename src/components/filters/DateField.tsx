import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText, Icon, IconButton, Touchable } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { useAdapters } from '@/services/adapters';
import { formatDate } from '@/utils/time';

import { getStyles } from './DateField.styles';

interface DateFieldProps {
  label: string;
  /** A calendar day in the device's time zone, as YYYY-MM-DD. */
  date: string | null;
  now: number;
  onChange: (date: string | null) => void;
}

export function DateField({ label, date, now, onChange }: DateFieldProps): ReactElement {
  const styles = useStyles(getStyles);
  const { DateTimePicker } = useAdapters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const dateText = date ? formatDate(date, now) : 'Any date';

  return (
    <View style={[styles.field, date !== null && styles.filledField]}>
      <Touchable
        aria-label={`${label}, ${dateText}`}
        style={styles.button}
        onPress={() => setIsPickerVisible(true)}
      >
        {date === null && <Icon icon={Calendar} />}
        <View style={styles.texts}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText weight={date ? '600' : '400'} color={date ? 'text' : 'textMuted'}>
            {dateText}
          </AppText>
        </View>
      </Touchable>
      {date !== null && (
        <IconButton
          icon={X}
          label={`Remove the ${label} date`}
          color="textMuted"
          size={18}
          onPress={() => onChange(null)}
        />
      )}
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        label={`Created ${label.toLowerCase()}`}
        value={moment(date ?? now)
          .startOf('day')
          .toDate()}
        maximumDate={moment(now).endOf('day').toDate()}
        onConfirm={(value) => {
          setIsPickerVisible(false);
          onChange(moment(value).format(moment.HTML5_FMT.DATE));
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
