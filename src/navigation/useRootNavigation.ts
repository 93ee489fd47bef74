import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from './routes';

/** `useNavigation` with the root stack's own actions, such as `popTo` and `replace`. */
export function useRootNavigation() {
  return useNavigation<RootNavigation>();
}
