import { createContext, use, useMemo } from 'react';

import { type Palette, PALETTES, type Tone, TONES } from '@/constants/theme';

export const ColorSchemeContext = createContext<keyof typeof PALETTES>('light');

export function useTheme(): { palette: Palette; isDark: boolean } {
  const colorScheme = use(ColorSchemeContext);
  return { palette: PALETTES[colorScheme], isDark: colorScheme === 'dark' };
}

export function useStyles<Styles>(getStyles: (palette: Palette) => Styles): Styles {
  const { palette } = useTheme();
  return useMemo(() => getStyles(palette), [getStyles, palette]);
}

export function useToneColors(tone: Tone): { foreground: string; background: string } {
  const { palette } = useTheme();
  return {
    foreground: palette[TONES[tone].foreground],
    background: palette[TONES[tone].background],
  };
}
