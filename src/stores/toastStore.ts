import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: (Toast & { id: number }) | null;
  showToast(toast: Toast): void;
  dismissToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  let toastCount = 0;
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast(toast) {
      toastCount += 1;
      set({ toast: { ...toast, id: toastCount } });
    },
    dismissToast: () => set({ toast: null }),
  }));
}
