import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Input, type InputProps } from './Input';
import { getStyles } from './TextField.styles';

interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles(getStyles);
  const [isFocused, setIsFocused] = useState(false);
  const helperText = error || hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="meta" weight="600" color="textMuted">
        {label}
      </AppText>
      <Input
        aria-label={label}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {helperText ? (
        <AppText variant="meta" color={error ? 'danger' : 'textMuted'}>
          {helperText}
        </AppText>
      ) : null}
    </View>
  );
}
