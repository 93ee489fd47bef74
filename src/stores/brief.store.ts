import { createStore } from 'zustand';

import type { Brief } from '@/domain/brief/brief';
import { hideStatusToast, showToast } from './toast.store';

interface BriefState {
  /** Null until the owner first changes the brief. */
  brief: Brief | null;
  hasSaveFailed: boolean;
  /** Shows `brief` at once and saves it. Never rejects. */
  setBrief(brief: Brief): Promise<void>;
}

/**
 * Each change is written without a debounce, so that none is pending when the app is left or
 * suspended. Calls of `writeBrief` must settle in order.
 */
export function createBriefStore(
  savedBrief: Brief | null,
  writeBrief: (brief: Brief) => Promise<void>,
) {
  return createStore<BriefState>((set, get) => ({
    brief: savedBrief,
    hasSaveFailed: false,
    async setBrief(brief) {
      set({ brief });
      try {
        await writeBrief(brief);
        if (!get().hasSaveFailed) return;
        hideStatusToast();
        set({ hasSaveFailed: false });
      } catch {
        if (get().hasSaveFailed) return;
        // The screen that shows `hasSaveFailed` may have closed by now.
        showToast({ message: 'Your letter could not be saved.', isError: true });
        set({ hasSaveFailed: true });
      }
    },
  }));
}

export type BriefStore = ReturnType<typeof createBriefStore>;
