import type { MenuItemDraft } from '@/domain/menu/menu';
import type { PaymentRail, RailKind } from '@/domain/payment-mix';

export function buildItem(fields: Partial<MenuItemDraft> & { name: string }): MenuItemDraft {
  return {
    category: '',
    description: null,
    sku: null,
    priceCents: fields.variants?.[0]?.priceCents ?? 0,
    weeklyVolume: 0,
    variants: [],
    extras: [],
    ...fields,
  };
}

export function buildRail(
  kind: RailKind,
  sharePct: number,
  ratePct = 0,
  fields: Partial<PaymentRail> = {},
): PaymentRail {
  return { kind, sharePct, ratePct, fixedFeeCents: 0, surchargeable: kind !== 'CASH', ...fields };
}
