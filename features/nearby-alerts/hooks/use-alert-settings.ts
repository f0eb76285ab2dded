import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
  findMissingAlertPermission,
  findMissingVisitPermission,
  getPermissions,
  requestPermissions,
  type LocationFeature,
  type MissingLocationPermission,
  type MissingPermission,
} from '@/features/nearby-alerts/utils/permissions';
import { useIsAppActive } from '@/services/app-state/use-is-app-active';
import { useRuntime } from '@/services/runtime/runtime-context';
import { useSetting, useUpdateSettings } from '@/services/runtime/use-settings';

type AlertSettingsState = Readonly<{
  areAlertsOn: boolean;
  areVisitsOn: boolean;
  /** Null unless the user chose the feature and it lacks a permission. */
  missingAlertPermission: MissingPermission | null;
  missingVisitPermission: MissingLocationPermission | null;
  /** Whether a system prompt may still grant `missingVisitPermission`. */
  canPromptForVisits: boolean;
  /** The feature whose explanation is shown before the system prompts. */
  explainedFeature: LocationFeature | null;
  setAlertsOn: (isOn: boolean) => void;
  setVisitsOn: (isOn: boolean) => void;
  acceptExplanation: (feature: LocationFeature) => void;
  closeExplanation: () => void;
  openSystemSettings: () => void;
}>;

export function useAlertSettings(): AlertSettingsState {
  const runtime = useRuntime();
  const { services, settings, locationStore } = runtime;
  const alertsOn = useSetting('alertsOn');
  const autoVisitOn = useSetting('autoVisitOn');
  const updateSettings = useUpdateSettings();
  const [explainedFeature, setExplainedFeature] = useState<LocationFeature | null>(null);

  // A stale query reloads whenever it becomes enabled, which is on every resume.
  const { data: permissions, refetch: reloadPermissions } = useQuery({
    queryKey: ['permissions'],
    queryFn: () => getPermissions(services),
    enabled: useIsAppActive(),
    staleTime: 0,
  });

  const permissionRequest = useMutation({
    async mutationFn(feature: LocationFeature) {
      // Stored first, because Android can end the process while its settings screen is open.
      if (feature === 'alerts') await settings.update({ alertsOn: true });
      await requestPermissions(runtime, feature);
    },
    async onSettled() {
      locationStore.setState({ permission: await services.location.getPermission() });
      await reloadPermissions();
    },
  });
  const systemSettings = useMutation({ mutationFn: () => services.openSystemSettings() });

  const missingAlertPermission = permissions ? findMissingAlertPermission(permissions) : null;
  const missingVisitPermission = permissions ? findMissingVisitPermission(permissions.location) : null;
  const isPromptAvailable =
    permissions?.location.status === 'undetermined' || missingVisitPermission === 'background';

  return {
    areAlertsOn: alertsOn && missingAlertPermission === null,
    areVisitsOn: autoVisitOn,
    missingAlertPermission: alertsOn && !permissionRequest.isPending ? missingAlertPermission : null,
    missingVisitPermission: autoVisitOn ? missingVisitPermission : null,
    canPromptForVisits: isPromptAvailable && permissionRequest.isIdle,
    explainedFeature,

    setAlertsOn(isOn) {
      if (isOn && missingAlertPermission) setExplainedFeature('alerts');
      else updateSettings({ alertsOn: isOn });
    },

    setVisitsOn(isOn) {
      updateSettings({ autoVisitOn: isOn });
      if (isOn && isPromptAvailable) setExplainedFeature('visits');
    },

    acceptExplanation(feature) {
      setExplainedFeature(null);
      permissionRequest.mutate(feature);
    },

    closeExplanation: () => setExplainedFeature(null),
    openSystemSettings: () => systemSettings.mutate(),
  };
}
