import type { ComponentType, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Runtime } from '@/services/runtime/runtime';

import { DapsaApp } from './app';

export function createPhoneRoot(runtime: Runtime): ComponentType {
  return function PhoneRoot(): ReactNode {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DapsaApp runtime={runtime} />
      </SafeAreaProvider>
    );
  };
}
