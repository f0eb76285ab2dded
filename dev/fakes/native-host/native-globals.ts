import { noop } from 'es-toolkit';

import { FABRIC_UI_MANAGER } from './shadow-tree';

const DISPLAY_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };

const MODULE_CONSTANTS: Record<string, object> = {
  DeviceInfo: { Dimensions: { window: DISPLAY_METRICS, screen: DISPLAY_METRICS } },
  SourceCode: { scriptURL: 'assets://index.android.bundle' },
};

/** Every method but `getConstants` does nothing. */
function createNativeModule(name: string): object {
  const getConstants = (): object => MODULE_CONSTANTS[name] ?? {};
  return new Proxy(
    {},
    { get: (_module, methodName) => (methodName === 'getConstants' ? getConstants : noop) },
  );
}

/** What the native side of React Native defines before it runs a bundle. */
export const NATIVE_GLOBALS = {
  RN$Bridgeless: true,
  RN$enableMicrotasksInReact: true,
  RN$registerCallableModule: noop,
  nativeFabricUIManager: FABRIC_UI_MANAGER,
  nativeModuleProxy: new Proxy({}, { get: (_modules, name: string) => createNativeModule(name) }),
  __nativeComponentRegistry__hasComponent: (): boolean => true,
};
