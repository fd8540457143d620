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
    if (isEnabled) return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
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
