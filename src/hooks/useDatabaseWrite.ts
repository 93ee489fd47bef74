import { useQueryClient } from '@tanstack/react-query';

import type { Transaction } from '@/database/database';
import { deleteOrphanedPhotos } from '@/services/delete-orphaned-photos';
import { useAction, type Action, type ActionOptions } from './useAction';
import { useServices } from './useServices';

interface WriteOptions<Input, Result> extends ActionOptions<Input, Result> {
  /** Set for a write that can delete photo rows, so that their files go after the commit. */
  deletesPhotos?: boolean;
}

/** Runs `write` in one transaction, then reloads the queries in use and calls `onSuccess`. */
export function useDatabaseWrite<Input = void, Result = void>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
  { deletesPhotos = false, errorMessage, onSuccess }: WriteOptions<Input, Result>,
): Action<Input> {
  const { database, haptics, photos } = useServices();
  const queryClient = useQueryClient();

  async function commitAndReload(input: Input) {
    const result = await database.runTransaction((transaction) => write(transaction, input));
    haptics.playConfirmation();
    if (deletesPhotos) await deleteOrphanedPhotos(database, photos);
    await queryClient.invalidateQueries();
    return result;
  }

  return useAction(commitAndReload, { errorMessage, onSuccess });
}
