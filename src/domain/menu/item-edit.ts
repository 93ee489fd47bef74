import type { ExtraDraft, MenuItemDraft, VariantDraft } from './menu';

export interface OptionEdit extends ExtraDraft {
  /** Null for a variant or an extra that the edit adds. */
  id: string | null;
}

/** The new contents of an item. Stored variants and extras keep their ids, which plans refer to. */
export interface MenuItemEdit extends MenuItemDraft {
  variants: (OptionEdit & VariantDraft)[];
  extras: OptionEdit[];
}
