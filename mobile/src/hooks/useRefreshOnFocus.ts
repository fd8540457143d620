import type { QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { queryClient } from '@/lib/api/query-client';

/**
 * Refetches the queries under `queryKey`, which must be a constant, whenever the screen gains focus.
 * A covered screen stays mounted, so it would otherwise show stale data.
 */
export function useRefreshOnFocus(queryKey: QueryKey): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [queryKey]),
  );
}
