import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '@/src/lib/use-is-online';
import { colors } from '@/src/theme/colors';

/** Pull to refresh. The spinner follows the user's gesture only, not refetches in the background. */
export function useRefreshControl(refresh: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}
