import { useQueryClient } from '@tanstack/react-query';

import type { Transaction } from '@/database/database';
import { deleteOrphanedPhotos } from '@/services/delete-orphaned-photos';
import { useAction, type Action, type ActionOptions } from './useAction';
import { MENU_QUERY_NAME } from './useMenuWithVenue';
import { useServices } from './useServices';

interface WriteOptions<Input, Result> extends ActionOptions<Input, Result> {
  /** Set for a write that can delete photo rows, so that their files go after the commit. */
  deletesPhotos?: boolean;
  /** Set for a write that changes no menu or venue, to spare reloading a large menu. */
  keepsMenus?: boolean;
}

/** Runs `write` in one transaction, then reloads the queries in use and calls `onSuccess`. */
export function useDatabaseWrite<Input = void, Result = void>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
  {
    deletesPhotos = false,
    keepsMenus = false,
    errorMessage,
    onSuccess,
  }: WriteOptions<Input, Result>,
): Action<Input> {
  const { database, haptics, photos } = useServices();
  const queryClient = useQueryClient();

  async function commitAndReload(input: Input) {
    const result = await database.runTransaction((transaction) => write(transaction, input));
    haptics.playConfirmation();
    if (deletesPhotos) await deleteOrphanedPhotos(database, photos);
    await queryClient.invalidateQueries({
      predicate: ({ queryKey }) => !keepsMenus || queryKey[0] !== MENU_QUERY_NAME,
    });
    return result;
  }

  return useAction(commitAndReload, { errorMessage, onSuccess });
}
