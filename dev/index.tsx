import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { DapsaApp } from '@/app/app';
import { registerBackgroundTasks } from '@/app/register-background-tasks';
import { createRuntime } from '@/services/runtime/runtime';

import { createBrowserDocuments } from './fakes/browser-documents';
import { createBrowserStorage } from './fakes/browser-storage';
import { createFakeServices } from './fakes/fake-services';
import { startSpeechTimer } from './fakes/fake-speech-timer';
import { Simulator } from './simulator/simulator';

/** Query parameters: `device` is `DeviceOptions` as JSON, and `catalog` names a served catalog directory. */
async function startPreview(parameters: URLSearchParams): Promise<void> {
  const storage = await createBrowserStorage(
    `/${encodeURIComponent(parameters.get('catalog') ?? 'catalog')}`,
  );
  const services = createFakeServices(storage, JSON.parse(parameters.get('device') ?? '{}'));
  const runtime = createRuntime({ ...services, documents: createBrowserDocuments() });
  startSpeechTimer(services.speech);
  // End-to-end tests drive the device through this at phone width, where the panel is hidden.
  Object.assign(window, { simulatedDevice: services });

  registerBackgroundTasks(runtime);
  registerRootComponent(() => (
    <Simulator services={services}>
      <DapsaApp runtime={runtime} />
    </Simulator>
  ));
}

void startPreview(new URLSearchParams(window.location.search));
