import { getMenu } from '@/database/menu.repository';
import { getVenue } from '@/database/venue.repository';
import { useDatabaseQuery } from './useDatabaseQuery';

export const MENU_QUERY_NAME = 'menuWithVenue';

/** Loads a whole menu. Screens that show the same menu share one copy of it. */
export function useMenuWithVenue(menuId: string) {
  return useDatabaseQuery([MENU_QUERY_NAME, menuId], async (transaction) => {
    const menu = await getMenu(transaction, menuId);
    return { menu, venue: await getVenue(transaction, menu.venueId) };
  });
}
