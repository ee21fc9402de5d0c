import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { getStyles } from './SettingsRow.styles';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable, type TouchableProps } from './Touchable';

interface SettingsRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  description?: string;
  /** Defaults to a chevron on a row with `onPress`. */
  trailing?: ReactNode;
}

export function SettingsRow({
  icon,
  tone,
  label,
  description,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} />,
  ...touchableProps
}: SettingsRowProps): ReactElement {
  const styles = useStyles(getStyles);
  const content = (
    <>
      <IconTile icon={icon} tone={touchableProps.disabled ? 'neutral' : tone} size={34} />
      <View style={styles.texts}>
        <AppText
          variant="input"
          weight="500"
          color={touchableProps.disabled ? 'textMuted' : 'text'}
        >
          {label}
        </AppText>
        {description ? (
          <AppText variant="meta" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable style={styles.row} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
}

interface SettingsSwitchRowProps extends Omit<SettingsRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SettingsSwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SettingsSwitchRowProps): ReactElement {
  return (
    <SettingsRow
      role="switch"
      aria-label={rowProps.label}
      aria-checked={value}
      trailing={<SwitchIndicator isOn={value} isDisabled={Boolean(rowProps.disabled)} />}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}
