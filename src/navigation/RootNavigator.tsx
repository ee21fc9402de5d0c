import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { SavedRepliesScreen } from '@/screens/SavedRepliesScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { TicketDetailScreen } from '@/screens/TicketDetailScreen';
import { useAppSelector } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';

import { navigationRef } from './navigationRef';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const { palette, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: palette.accentText,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: palette.danger,
      },
    }),
    [isDark, palette],
  );
}

export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const theme = useNavigationTheme();

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="TicketDetail"
              component={TicketDetailScreen}
              getId={({ params }) => params.ticketId}
            />
            <Stack.Screen name="SavedReplies" component={SavedRepliesScreen} />
          </>
        ) : (
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
