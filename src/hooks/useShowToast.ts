import { useAppStore } from '../stores/storesContext';
import type { ToastState } from '../stores/toastStore';

export function useShowToast(): ToastState['showToast'] {
  return useAppStore('toast', (state) => state.showToast);
}
