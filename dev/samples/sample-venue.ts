import type { Transaction } from '@/database/database';
import { insertMenuItems } from '@/database/menu-item.repository';
import { insertMenu } from '@/database/menu.repository';
import { savePaymentMix } from '@/database/payment-mix.repository';
import { insertStatement } from '@/database/statement.repository';
import { getVenue, insertVenue, updateRoutingSettings } from '@/database/venue.repository';
import type { MenuItemDraft } from '@/domain/menu/menu';
import type { PaymentMix } from '@/domain/payment-mix';
import type { StatementDraft } from '@/domain/statement/statement';
import type { RoutingSettings, VenueDetails } from '@/domain/venue';

export interface SampleVenue {
  details: VenueDetails;
  paymentMix?: PaymentMix;
  routingSettings?: Partial<RoutingSettings>;
  menus?: { name: string; items: MenuItemDraft[] }[];
  statements?: StatementDraft[];
}

export async function insertSampleVenue(transaction: Transaction, sample: SampleVenue) {
  const venueId = await insertVenue(transaction, sample.details);
  if (sample.paymentMix) await savePaymentMix(transaction, venueId, sample.paymentMix);
  if (sample.routingSettings) {
    const venue = await getVenue(transaction, venueId);
    await updateRoutingSettings(transaction, venueId, { ...venue, ...sample.routingSettings });
  }
  for (const statement of sample.statements ?? []) {
    await insertStatement(transaction, venueId, statement);
  }
  const menuIds: string[] = [];
  for (const { name, items } of sample.menus ?? []) {
    const menuId = await insertMenu(transaction, { venueId, name, source: 'MANUAL' });
    await insertMenuItems(transaction, menuId, items);
    menuIds.push(menuId);
  }
  return { venueId, menuIds };
}
