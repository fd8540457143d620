import type { BookingState, BookingSummary } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import { useIsLargeText } from '@/theme/useFontScale';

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
  const isLargeText = useIsLargeText();
  const reachedStepCount = reachedStepCounts[booking.state];
  if (reachedStepCount === undefined) return null;
  const summary = `${reachedStepCount} of ${stepLabels.length} steps reached`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${summary}: ${stepLabels.join(', ')}`}
      className="gap-1.5"
    >
      <View className="flex-row gap-1">
        {stepLabels.map((label, index) => {
          const isReached = index < reachedStepCount;
          return (
            <View key={label} className="flex-1 gap-1.5">
              <View className={`h-1.5 rounded-full ${isReached ? 'bg-good' : 'bg-hairline'}`} />
              {!isLargeText && (
                <AppText
                  variant="caption"
                  color={isReached ? 'good' : 'muted'}
                  className={isReached ? 'font-bold' : undefined}
                >
                  {label}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      {isLargeText && (
        <AppText variant="caption" color="muted">
          {summary}
        </AppText>
      )}
    </View>
  );
}
