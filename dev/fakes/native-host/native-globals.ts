import { noop } from 'es-toolkit';

import { FABRIC_UI_MANAGER } from './shadow-tree';

const DISPLAY_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };

const MODULE_METHODS: Record<string, Record<string, () => unknown>> = {
  DeviceInfo: { getConstants: () => ({ Dimensions: { window: DISPLAY_METRICS, screen: DISPLAY_METRICS } }) },
  // React Native logs a failed render and reports it here. Without the exit, the failure would be timed.
  ExceptionsManager: { reportException: () => process.exit(1) },
  SourceCode: { getConstants: () => ({ scriptURL: 'assets://index.android.bundle' }) },
};

/** A method that `MODULE_METHODS` lacks does nothing. */
function createNativeModule(name: string): object {
  const methods = { getConstants: () => ({}), ...MODULE_METHODS[name] };
  return new Proxy(methods, { get: (target, methodName) => Reflect.get(target, methodName) ?? noop });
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
