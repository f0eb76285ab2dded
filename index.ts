import { registerRootComponent } from 'expo';

import { createPhoneRoot } from '@/app/phone-root';
import { registerBackgroundTasks } from '@/app/register-background-tasks';
import { TileMap } from '@/components/map/tile-map/tile-map';
import { createDeviceServices } from '@/services/device-services';
import { createRuntime } from '@/services/runtime/runtime';

const runtime = createRuntime(createDeviceServices(TileMap));

// A headless start renders nothing, so the tasks are defined while this file is evaluated.
registerBackgroundTasks(runtime);
registerRootComponent(createPhoneRoot(runtime));
