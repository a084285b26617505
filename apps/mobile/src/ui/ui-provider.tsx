import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './theme.ts';
import { ToastHost } from './toast.tsx';

export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = theme.dark ? DarkTheme : DefaultTheme;
  const { background, surface, primary, outlineVariant } = theme.colors;
  const navigationColors = {
    ...navigationTheme.colors,
    background,
    primary,
    card: surface,
    border: outlineVariant,
  };

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperProvider theme={theme}>
          <ThemeProvider value={{ ...navigationTheme, colors: navigationColors }}>
            <StatusBar style="auto" />
            {children}
            <ToastHost />
          </ThemeProvider>
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
