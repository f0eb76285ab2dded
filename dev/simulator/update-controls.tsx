import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelSection, type ControlsProps } from './panel-controls';

export function UpdateControls({ services: { periodicTask } }: ControlsProps): ReactNode {
  const { isScheduled } = useStore(periodicTask.store);
  if (!isScheduled) return null;

  return (
    <PanelSection title="Background update">
      <PanelButton label="Run task" onPress={periodicTask.runTask} />
      <PanelButton label="Expire task" onPress={periodicTask.expireTask} />
    </PanelSection>
  );
}
