import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A TextInput in the theme's colors, without a frame. */
export function Input({ style, ...inputProps }: InputProps): ReactElement {
  const { palette, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[{ color: palette.text, fontSize: TYPOGRAPHY.input.fontSize }, style]}
      {...inputProps}
    />
  );
}
