import { createStore } from 'zustand';

import { applyVolumeText, type VolumeEdits } from '@/domain/menu/volume-edits';
import type { VolumeFieldRow } from '@/domain/menu/volume-rows';

interface VolumeEditsState {
  edits: VolumeEdits;
  setText(row: VolumeFieldRow, text: string): void;
}

/** Each row subscribes to its own text, so a keystroke renders only the rows that it changes. */
export function createVolumeEditsStore() {
  return createStore<VolumeEditsState>((set) => ({
    edits: new Map(),
    setText: (row, text) => set(({ edits }) => ({ edits: applyVolumeText(edits, row, text) })),
  }));
}

export type VolumeEditsStore = ReturnType<typeof createVolumeEditsStore>;
