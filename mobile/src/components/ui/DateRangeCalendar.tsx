import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryState } from './QueryState';
import type { RangeDatePickerProps } from './RangeDatePicker';
import { Skeleton } from './Skeleton';

/** A range calendar over YYYY-MM-DD dates. Its library is large, so it loads on first use. */
export function DateRangeCalendar(props: RangeDatePickerProps): ReactElement {
  // Unlike React.lazy, a query can retry after a browser fails to download the module.
  const pickerModule = useQuery({
    queryKey: ['date-picker-module'],
    queryFn: async () => import('./RangeDatePicker'),
    networkMode: 'offlineFirst',
    staleTime: 'static',
    meta: { persist: false },
  });

  return (
    <QueryState query={pickerModule} skeleton={<Skeleton className="h-[364px] rounded-card" />}>
      {({ RangeDatePicker }) => <RangeDatePicker {...props} />}
    </QueryState>
  );
}
