import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { Transaction } from '@/database/database';
import { useServices } from './useServices';

/** Reads from the database, and again after each write. `queryKey` must name all that `read` uses. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (transaction: Transaction) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({ queryKey, queryFn: () => database.runTransaction(read) });
}
