import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { LEXEND_FONTS } from '@/core/theme/fonts';
import { CatalogGate } from '@/features/catalog-install/components/catalog-gate';
import { useLinkCapture } from '@/features/links/hooks/use-link-capture';
import { useNotificationTaps } from '@/features/nearby-alerts/hooks/use-notification-taps';
import { Onboarding } from '@/features/onboarding/components/onboarding';
import type { Runtime } from '@/services/runtime/runtime';
import { useRuntime } from '@/services/runtime/runtime-context';
import { useSetting } from '@/services/runtime/use-settings';

import { CrashScreen } from './crash-screen';
import { Providers } from './providers';
import { RootNavigator } from './root-navigator';

function Startup(): ReactNode {
  const { settings } = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(LEXEND_FONTS);
  const settingsQuery = useQuery({ queryKey: ['settings'], queryFn: settings.load, throwOnError: true });
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  useLinkCapture();
  useNotificationTaps();

  if (settingsQuery.isPending || (!areFontsLoaded && !fontError)) return null;
  if (!isOnboardingComplete) return <Onboarding />;
  return (
    <CatalogGate>
      <RootNavigator />
    </CatalogGate>
  );
}

export function DapsaApp({ runtime }: Readonly<{ runtime: Runtime }>): ReactNode {
  return (
    <Providers runtime={runtime}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <Startup />
      </ErrorBoundary>
    </Providers>
  );
}
