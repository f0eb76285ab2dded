import { useCallback } from 'react';

import { useRuntime } from '@/services/runtime/runtime-context';

import { isLocationGranted } from './location-service';

/** Returns the action of an "Enable location" button: the system prompt where one can help, else the settings. */
export function useEnableLocation(): () => Promise<void> {
  const { services, locationStore } = useRuntime();

  return useCallback(async () => {
    const permission = await services.location.getPermission();
    if (permission.canAskAgain && !isLocationGranted(permission)) {
      locationStore.setState({ permission: await services.location.requestForegroundPermission() });
    } else {
      await services.openSystemSettings();
    }
  }, [services, locationStore]);
}
