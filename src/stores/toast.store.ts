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

export function hideErrorToast() {
  if (useToastStore.getState().toast?.isError) hideToast();
}

/** Returns the function that removes the host again. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
