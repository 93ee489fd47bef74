import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Preferences } from '@/services/preference.service';
import { useAction } from './useAction';
import { useServices } from './useServices';

const QUERY_KEY = ['preferences'];

export function usePreferences() {
  const { preferences } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => preferences.load() });
}

export function useUpdatePreferences() {
  const { preferences } = useServices();
  const queryClient = useQueryClient();
  return useAction(
    async (changes: Partial<Preferences>) => {
      await preferences.update(changes);
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
    { errorMessage: 'That setting could not be saved. Try again.' },
  );
}
