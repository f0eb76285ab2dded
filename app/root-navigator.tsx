import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useMemo,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BottomDock, BottomDockProvider } from '@/components/navigation/bottom-dock';
import type { StackParamList } from '@/core/navigation/routes';
import { useTheme } from '@/core/theme/use-theme';
import { AudioGuideProvider } from '@/features/audio-guide/components/audio-guide-provider';
import { MiniPlayer } from '@/features/audio-guide/components/mini-player';
import { DriverCardScreen } from '@/features/place/components/driver-card-screen';
import { PlaceDetailScreen } from '@/features/place/components/place-detail-screen';
import { CollectionScreen } from '@/features/saved/components/collection-screen';
import { AboutScreen } from '@/features/settings/components/about-screen';
import { PrivacyScreen } from '@/features/settings/components/privacy-screen';
import { SettingsScreen } from '@/features/settings/components/settings-screen';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

function renderWithMiniPlayer({ children }: PropsWithChildren): ReactElement {
  return (
    <BottomDockProvider>
      {children}
      <BottomDock>
        <MiniPlayer />
      </BottomDock>
    </BottomDockProvider>
  );
}

/** Keeps the licence texts out of startup. */
function loadLicensesScreen(): ComponentType {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `getComponent` is synchronous.
  return require('@/features/settings/components/licenses-screen').LicensesScreen;
}

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <AudioGuideProvider>
        <PortalProvider>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group screenLayout={renderWithMiniPlayer}>
              <Stack.Screen
                name="PlaceDetail"
                component={PlaceDetailScreen}
                getId={({ params }) => params.placeId}
              />
              <Stack.Screen name="DriverCard" component={DriverCardScreen} />
              <Stack.Screen name="Collection" component={CollectionScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Screen name="Licenses" getComponent={loadLicensesScreen} />
            </Stack.Group>
          </Stack.Navigator>
        </PortalProvider>
      </AudioGuideProvider>
    </NavigationContainer>
  );
}
