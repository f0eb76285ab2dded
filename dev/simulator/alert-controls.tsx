import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { MINUTE_MS } from '@/core/calendar/korea-date';
import type { Coordinates } from '@/core/geo/coordinates';

import { changeSystemSettings } from './device-controls';
import { PanelButton, PanelSection, PanelText, type ControlsProps } from './panel-controls';
import { listRoutePositions, WALKING_ROUTES } from './walking-routes';

/** The real time that one simulated minute of a walk takes. */
const STEP_DURATION_MS = 150;

const NOTIFICATION_STATUSES = ['undetermined', 'denied', 'granted'] as const;

function WalkControls({ services: { clock, location, tracking } }: ControlsProps): ReactNode {
  const { notice } = useStore(tracking.store);
  const [remainingPositions, setRemainingPositions] = useState<readonly Coordinates[]>([]);

  useEffect(() => {
    const [position, ...laterPositions] = remainingPositions;
    if (!position) return;
    const timer = setTimeout(() => {
      location.moveTo(position);
      clock.advanceBy(MINUTE_MS);
      setRemainingPositions(laterPositions);
    }, STEP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [clock, location, remainingPositions]);

  return (
    <PanelSection title="Walk">
      <PanelText>Background tracking: {notice ? `on (${notice.title})` : 'off'}</PanelText>
      {Object.entries(WALKING_ROUTES).map(([city, waypoints]) => (
        <PanelButton
          key={city}
          label={`Walk through ${city}`}
          onPress={() => setRemainingPositions(listRoutePositions(waypoints))}
        />
      ))}
      {remainingPositions.length > 0 && (
        <PanelButton
          isSelected
          label={`Stop walking (${remainingPositions.length} min left)`}
          onPress={() => setRemainingPositions([])}
        />
      )}
    </PanelSection>
  );
}

export function AlertControls({ services }: ControlsProps): ReactNode {
  const { appState, notifications } = services;
  const { status, delivered } = useStore(notifications.store);

  return (
    <>
      <WalkControls services={services} />
      <PanelSection title="Notification permission">
        {NOTIFICATION_STATUSES.map((value) => (
          <PanelButton
            key={value}
            label={value}
            isSelected={value === status}
            onPress={() =>
              changeSystemSettings(appState, () => notifications.store.setState({ status: value }))
            }
          />
        ))}
      </PanelSection>
      <PanelSection title="Delivered notifications">
        {delivered.length === 0 && <PanelText>None</PanelText>}
        {delivered.map((notification, index) => (
          <PanelButton
            key={index}
            label={`${notification.title}: ${notification.body}`}
            onPress={() => notifications.tapNotification(notification)}
          />
        ))}
      </PanelSection>
    </>
  );
}
