import { useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/calendar/korea-date';
import type { FakeAppState } from '@/dev/fakes/fake-app-state';
import type { LocationPermission } from '@/services/location/location-service';

import { LOCATION_PRESETS } from './location-presets';
import { PanelButton, PanelSection, PanelText, type ControlsProps } from './panel-controls';

const PERMISSION_STATUSES = ['undetermined', 'denied', 'while-using', 'always'] as const;
const CONNECTIONS = [
  ['Wi-Fi', 'wifi'],
  ['Cellular', 'metered'],
  ['Airplane mode', 'offline'],
] as const;
const CLOCK_STEPS_MS = {
  '-1 day': -DAY_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+30 days': 30 * DAY_MS,
};

/** A permission changes in the system settings, so the app sees it on its next resume. */
export function changeSystemSettings(appState: FakeAppState, applyChange: () => void): void {
  appState.setActive(false);
  applyChange();
  setTimeout(() => appState.setActive(true));
}

export function LocationControls({ services: { location, appState } }: ControlsProps): ReactNode {
  const { position, status, isPrecise, acceptsPrompts } = useStore(location.store);

  function changePermission(changes: Partial<Pick<LocationPermission, 'status' | 'isPrecise'>>): void {
    changeSystemSettings(appState, () => location.store.setState(changes));
  }

  return (
    <>
      <PanelSection title="Location">
        {Object.entries(LOCATION_PRESETS).map(([name, preset]) => (
          <PanelButton
            key={name}
            label={name}
            isSelected={preset === position}
            onPress={() => location.moveTo(preset)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Location permission">
        {PERMISSION_STATUSES.map((value) => (
          <PanelButton
            key={value}
            label={value}
            isSelected={value === status}
            onPress={() => changePermission({ status: value })}
          />
        ))}
        <PanelButton
          label="approximate"
          isSelected={!isPrecise}
          onPress={() => changePermission({ isPrecise: !isPrecise })}
        />
        <PanelButton
          label="refuse prompts"
          isSelected={!acceptsPrompts}
          onPress={() => location.store.setState({ acceptsPrompts: !acceptsPrompts })}
        />
      </PanelSection>
    </>
  );
}

export function NetworkControls({ services: { network } }: ControlsProps): ReactNode {
  const { connectionType } = useStore(network.store);
  return (
    <PanelSection title="Network">
      {CONNECTIONS.map(([label, value]) => (
        <PanelButton
          key={value}
          label={label}
          isSelected={value === connectionType}
          onPress={() => network.setConnectionType(value)}
        />
      ))}
    </PanelSection>
  );
}

export function ClockControls({ services: { clock } }: ControlsProps): ReactNode {
  const now = useSyncExternalStore(clock.subscribe, clock.getNow);
  return (
    <PanelSection title="Clock">
      <PanelText>
        {new Date(now).toLocaleString('en-GB', {
          timeZone: 'Asia/Seoul',
          dateStyle: 'full',
          timeStyle: 'short',
        })}{' '}
        in Korea
      </PanelText>
      {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
        <PanelButton key={label} label={label} onPress={() => clock.advanceBy(durationMs)} />
      ))}
      <PanelButton label="Now" onPress={() => clock.setNow(Date.now())} />
    </PanelSection>
  );
}

export function AppStateControls({ services: { appState } }: ControlsProps): ReactNode {
  const isActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  return (
    <PanelSection title="App state">
      <PanelButton label="Foreground" isSelected={isActive} onPress={() => appState.setActive(true)} />
      <PanelButton label="Background" isSelected={!isActive} onPress={() => appState.setActive(false)} />
    </PanelSection>
  );
}
