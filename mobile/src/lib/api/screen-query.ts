import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** A covered screen stays mounted, so its query would otherwise still be stale when it returns. */
export function useRefetchOnFocus({
  refetch,
  isEnabled,
}: Pick<UseQueryResult, 'refetch' | 'isEnabled'>): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) return;
    // A new screen gets a focus event too, but `refetchOnMount` decides for it.
    let wasCovered = !navigation.isFocused();
    const unsubscribeCallbacks = [
      navigation.addListener('blur', () => (wasCovered = true)),
      navigation.addListener('focus', () => wasCovered && refetch({ cancelRefetch: false })),
    ];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }, [navigation, refetch, isEnabled]);
}

/** `useQuery` for server data that can change: it also refetches when its screen gains focus. */
export function useScreenQuery<Response, Data = Response, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Response, Error, Data, Key>,
): UseQueryResult<Data> {
  const query = useQuery(options);
  useRefetchOnFocus(query);
  return query;
}
