import { addCalendarDays, calendarDateSchema, idSchema } from '@semestay/contract/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { RequestGuard } from '@/components/request/RequestGuard';
import { SplitStayForm } from '@/components/split-stay/SplitStayForm';
import { QueryState, Screen } from '@/components/ui';
import { useListing } from '@/lib/api/listings';

const planSchema = z.object({
  firstId: idSchema,
  secondId: idSchema,
  startDate: calendarDateSchema,
  movingDate: calendarDateSchema,
  endDate: calendarDateSchema,
});

function SplitStayBody({
  firstId,
  secondId,
  startDate,
  movingDate,
  endDate,
}: z.infer<typeof planSchema>): ReactElement {
  const firstQuery = useListing(firstId);
  const secondQuery = useListing(secondId);
  return (
    <QueryState query={firstQuery}>
      {(first) => (
        <QueryState query={secondQuery}>
          {(second) => (
            <RequestGuard listings={[first, second]}>
              <SplitStayForm
                first={{ listing: first, startDate, endDate: addCalendarDays(movingDate, -1) }}
                second={{ listing: second, startDate: movingDate, endDate }}
              />
            </RequestGuard>
          )}
        </QueryState>
      )}
    </QueryState>
  );
}

export function SplitStayScreen(): ReactElement {
  const plan = planSchema.safeParse(useLocalSearchParams()).data;
  if (!plan) return <Redirect href="/" />;
  return (
    <Screen title="Request two sublets">
      <SplitStayBody {...plan} />
    </Screen>
  );
}
