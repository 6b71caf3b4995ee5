import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

/** Props for a refresh control that spins for a pull, but not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh };
}

/** Refetches when the user returns to a screen that stayed mounted. `refetch` must be stable. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const isFirstFocus = useRef(true);

  useFocusEffect(
    useCallback(() => {
      if (!isFirstFocus.current) refetch();
      isFirstFocus.current = false;
    }, [refetch]),
  );
}
