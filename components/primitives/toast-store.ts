import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LabeledAction } from './button';

type Toast = Readonly<{ message: string; action?: LabeledAction }>;

export type ToastStore = StoreApi<{
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}>;

export function createToastStore(): ToastStore {
  return createStore((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}

export const ToastContext = createContext(createToastStore());

/** Returns a stable function that shows a short message above the tab bar and the mini player. */
export function useShowToast(): (toast: Toast) => void {
  return use(ToastContext).getState().showToast;
}
