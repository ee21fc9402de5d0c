import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Input } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import type { DraftContent } from '@/store/draftMerging';

import { getStyles } from './ComposerInput.styles';

/** Of the space above the keyboard. */
const MAX_HEIGHT_RATIO = 0.36;

interface ComposerInputProps {
  draft: DraftContent;
  onChangeText: (body: string) => void;
  /** Buttons inside the frame, after the text. */
  children: ReactNode;
}

export function ComposerInput({ draft, onChangeText, children }: ComposerInputProps): ReactElement {
  const styles = useStyles(getStyles);
  const [isFocused, setIsFocused] = useState(false);
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isNote = draft.kind === 'note';

  return (
    <View
      style={[
        styles.frame,
        isNote && styles.noteFrame,
        isFocused && (isNote ? styles.focusedNoteFrame : styles.focusedFrame),
      ]}
    >
      {/* No maxLength: it would silently cut pasted text. */}
      <Input
        multiline
        aria-label={isNote ? 'Note' : 'Reply'}
        placeholder={isNote ? 'Write an internal note' : 'Write a reply'}
        value={draft.body}
        style={[styles.input, { maxHeight: (windowHeight - keyboardHeight) * MAX_HEIGHT_RATIO }]}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {children}
    </View>
  );
}
