import { useState } from 'react';

import { useToast } from '../components/ToastProvider';
import { useTheme } from '../theme/ThemeContext';

/** Props for a `RefreshControl` that runs `refresh` and reports its failure. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const { colors } = useTheme();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh();
    } catch {
      showToast({
        message: "Couldn't refresh",
        isError: true,
        action: { label: 'Retry', onPress: handleRefresh },
      });
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.textMuted,
  };
}
