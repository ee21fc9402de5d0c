import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { getStyles } from './SearchField.styles';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  maxLength?: number;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  placeholder = label,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles(getStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon icon={Search} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        numberOfLines={1}
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          color="textMuted"
          size={18}
          style={styles.clearButton}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
