import { act } from '@testing-library/react-native';

/** Returns a function that calls `callback` and renders its state updates before it returns. */
export function wrapInAct<Callback extends (...values: never[]) => void>(callback: Callback): Callback {
  return new Proxy(callback, {
    apply: (target, thisValue, values) => void act(() => void Reflect.apply(target, thisValue, values)),
  });
}
