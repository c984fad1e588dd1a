import { useStoreSelector } from '../store/hooks';

export function useIsOnline(): boolean {
  return useStoreSelector(state => state.connectivity.isOnline);
}
