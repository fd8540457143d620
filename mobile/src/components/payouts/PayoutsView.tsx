import { PAYOUT_DELAY_DAYS, type PayoutSummary } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IdentityCard } from '@/components/identity/IdentityCard';
import { InstrumentCard } from '@/components/payments/InstrumentCard';
import { EmptyState, SegmentedTabs } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { refreshBookingQueries } from '@/lib/api/bookings';
import { useInstrument } from '@/lib/api/payments';
import { usePayouts, type PayoutGroup } from '@/lib/api/payouts';
import { BalanceCard } from './BalanceCard';
import { DepositChargeCard, PayoutCard } from './PayoutCard';
import { PayoutChart } from './PayoutChart';

const tabs = [
  { value: 'upcoming', label: 'Schedule' },
  { value: 'history', label: 'History' },
] as const;
const depositsTab = { value: 'deposits', label: 'Deposits' } as const;

export function PayoutsView({ summary }: { summary: PayoutSummary }): ReactElement {
  const [group, setGroup] = useState<PayoutGroup>('upcoming');
  const query = usePayouts(group);
  const hasNoAccount = useInstrument('payoutAccount').data?.label === null;
  // The first payout is listed only once its escrow is released.
  const emptyScheduleTitle = summary.nextPayout ? 'No later payouts' : 'No payouts scheduled';
  const isVerified = summary.idStatus === 'verified';

  const header = (
    <>
      {!isVerified && <IdentityCard summary={summary} />}
      <BalanceCard summary={summary} />
      <InstrumentCard
        type="payoutAccount"
        description={hasNoAccount ? 'Payouts are held until you add one' : 'Receives your payouts'}
      />
      <PayoutChart months={summary.months} />
      {isVerified && <IdentityCard summary={summary} />}
      <View className="-mx-4 -mt-2">
        <SegmentedTabs
          tabs={summary.depositChargedCents > 0 ? [...tabs, depositsTab] : tabs}
          value={group}
          onChange={setGroup}
        />
      </View>
    </>
  );

  return (
    <PagedList
      query={query}
      onRefresh={refreshBookingQueries}
      header={header}
      getKey={({ id }) => id}
      renderItem={(item) =>
        'state' in item ? <PayoutCard payout={item} /> : <DepositChargeCard charge={item} />
      }
      empty={
        <EmptyState
          illustration="wallet"
          title={group === 'upcoming' ? emptyScheduleTitle : 'No payouts yet'}
          message={`Your first payout comes when a tenant moves in. After that, rent is paid out ${PAYOUT_DELAY_DAYS} days after each monthly charge.`}
          action={{ label: 'Go to My Listings', onPress: () => router.dismissTo('/my-listings') }}
        />
      }
    />
  );
}
