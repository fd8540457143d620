import type { BookingState, BookingSummary } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, FontScaleLimit } from '@/components/ui';

const stepLabels = ['Accepted', 'Signed', 'In escrow', 'Released'];

const reachedStepCounts: Partial<Record<BookingState, number>> = {
  requested: 0,
  accepted: 1,
  signed: 2,
  paid_escrow: 3,
  disputed: 3,
};

/** The way from a request to the release of the first payment. Hidden after that release. */
export function EscrowProgress({ booking }: { booking: BookingSummary }): ReactElement | null {
  const reachedStepCount = reachedStepCounts[booking.state];
  if (reachedStepCount === undefined) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`${reachedStepCount} of ${stepLabels.length} steps reached: ${stepLabels.join(', ')}`}
      className="flex-row flex-wrap gap-x-1 gap-y-2"
    >
      {stepLabels.map((label, index) => {
        const isReached = index < reachedStepCount;
        return (
          <View key={label} className="min-w-[23%] grow gap-1.5">
            <View className={`h-1.5 rounded-full ${isReached ? 'bg-good' : 'bg-hairline'}`} />
            <FontScaleLimit>
              <AppText
                variant="caption"
                color={isReached ? 'good' : 'muted'}
                className={isReached ? 'pr-1 font-bold' : 'pr-1'}
              >
                {label}
              </AppText>
            </FontScaleLimit>
          </View>
        );
      })}
    </View>
  );
}
