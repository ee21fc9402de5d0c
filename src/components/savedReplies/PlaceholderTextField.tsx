import Plus from 'lucide-react-native/icons/plus';
import { type ComponentProps, type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { AppText, Chip, TextField } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { PLACEHOLDER_LABELS } from '@/services/savedReplies/placeholders';

import { getStyles } from './SavedReplyFields.styles';

interface PlaceholderTextFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  onChangeText: (text: string) => void;
}

/** A multiline field with chips that insert a placeholder at the cursor. */
export function PlaceholderTextField(fieldProps: PlaceholderTextFieldProps): ReactElement {
  const { value, onChangeText } = fieldProps;
  const styles = useStyles(getStyles);
  const cursorIndexRef = useRef<number | null>(null);

  function insertPlaceholder(name: string): void {
    const index = cursorIndexRef.current ?? value.length;
    const textBeforeCursor = `${value.slice(0, index)}{${name}}`;
    cursorIndexRef.current = textBeforeCursor.length;
    onChangeText(textBeforeCursor + value.slice(index));
  }

  return (
    <>
      <TextField
        multiline
        onSelectionChange={({ nativeEvent }) => {
          cursorIndexRef.current = nativeEvent.selection.end;
        }}
        {...fieldProps}
      />
      <View style={styles.field}>
        <AppText variant="meta" weight="600" color="textMuted">
          Filled in for each ticket
        </AppText>
        <View style={styles.chips}>
          {Object.entries(PLACEHOLDER_LABELS).map(([name, label]) => (
            <Chip key={name} icon={Plus} label={label} onPress={() => insertPlaceholder(name)} />
          ))}
        </View>
      </View>
    </>
  );
}
