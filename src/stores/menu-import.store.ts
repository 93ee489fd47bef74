import { createStore } from 'zustand';

import type { ImportField } from '@/domain/import/header-synonyms';
import {
  applyLayout,
  buildImportResult,
  type ImportFile,
  type ImportResult,
} from '@/domain/import/import-file';
import type { Layout } from '@/domain/import/layout';
import { assignColumns } from '@/domain/import/mapping';
import type { ImportMode } from '@/domain/import/target';

export const IMPORT_STEPS = ['FILE', 'COLUMNS', 'PREVIEW', 'TARGET', 'CONFIRM'] as const;

export type ImportStep = (typeof IMPORT_STEPS)[number];

export interface TargetChoice {
  mode: ImportMode;
  /** The menu to append to or replace; null while the venue has none. */
  menuId: string | null;
  /** The name typed for a new menu; null until it has been edited. */
  menuName: string | null;
}

interface MenuImportState {
  step: ImportStep;
  fileName: string;
  file: ImportFile | null;
  /** Null until the preview is opened, and again after each change to `file`. */
  result: ImportResult | null;
  target: TargetChoice;
  /** Set once the items are stored. */
  importedMenu: { id: string; name: string } | null;
  setFile(fileName: string, file: ImportFile): void;
  /** Throws `ImportRefusalError`, and changes nothing, when `layout` is over the row limit. */
  setLayout(layout: Layout): void;
  setColumns(field: ImportField, columnIndexes: readonly number[]): void;
  openPreview(): void;
  updateTarget(changes: Partial<TargetChoice>): void;
  goToStep(step: ImportStep): void;
  goToPreviousStep(): void;
  finishImport(importedMenu: { id: string; name: string }): void;
}

export function createMenuImportStore(initialTarget: TargetChoice) {
  return createStore<MenuImportState>((set) => ({
    step: 'FILE',
    fileName: '',
    file: null,
    result: null,
    target: initialTarget,
    importedMenu: null,
    setFile: (fileName, file) => set({ fileName, file, result: null, step: 'COLUMNS' }),
    setLayout: (layout) =>
      set(({ file }) => ({ file: file && applyLayout(file.spreadsheet, layout), result: null })),
    setColumns: (field, columnIndexes) =>
      set(({ file }) => ({
        file: file && { ...file, mapping: assignColumns(file.mapping, field, columnIndexes) },
        result: null,
      })),
    openPreview: () =>
      set(({ file, result }) => ({
        result: result ?? (file && buildImportResult(file)),
        step: 'PREVIEW',
      })),
    updateTarget: (changes) => set(({ target }) => ({ target: { ...target, ...changes } })),
    goToStep: (step) => set({ step }),
    goToPreviousStep: () =>
      set(({ step }) => ({ step: IMPORT_STEPS[IMPORT_STEPS.indexOf(step) - 1] ?? step })),
    finishImport: (importedMenu) => set({ importedMenu }),
  }));
}
