import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../config/theme';
import { useServices } from '../services/ServicesContext';

/** A pull-to-refresh control that spins only for a refresh that the user started. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const { imageCache } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    imageCache.clearAllFailures();
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.control}
    />
  );
}
