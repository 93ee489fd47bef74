import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast: Toast | null;
  /** The ids of the mounted toast hosts. The last one is the topmost and shows the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

export function showToast(toast: Toast) {
  useToastStore.setState({ toast });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

/** Hides a toast that a new action makes outdated. One that offers an undo stays. */
export function hideStatusToast() {
  if (!useToastStore.getState().toast?.action) hideToast();
}

/** Returns the function that removes the host again. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
