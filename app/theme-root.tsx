import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeContext, THEMES } from '@/core/theme/use-theme';
import { useServices } from '@/services/runtime/runtime-context';
import { useSetting } from '@/services/runtime/use-settings';

export function ThemeRoot({ children }: Readonly<PropsWithChildren>): ReactNode {
  const { setNativeColorScheme } = useServices();
  const themeMode = useSetting('themeMode');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeMode === 'system' ? systemScheme : themeMode];

  useEffect(() => {
    setNativeColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [setNativeColorScheme, themeMode]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        {children}
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
