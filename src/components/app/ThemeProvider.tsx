import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectAppearance } from '@/store/slices/preferencesSlice';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  // Native dialogs, pickers and the keyboard follow the window's appearance, not the palette.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
