import {
  DEPOSIT_RETURN_DAYS,
  describeFirstPayment,
  type Booking,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Divider, KeyValueRow } from '@/components/ui';
import { tones, type Tone } from '@/theme/tones';
import { getCounterpartName, nameParty } from './party-names';

interface Balance {
  label: string;
  cents: number;
  tone: Tone;
}

function listBalances(booking: Booking): Balance[] {
  const { money, role } = booking;
  const provider = nameParty(booking, 'provider');
  const tenant = nameParty(booking, 'tenant');
  // A tenant would read "Owed to" as their own debt.
  const payoutLabel = role === 'provider' ? 'Owed to you' : `On its way to ${provider}`;
  const balances: Balance[] = [
    { label: 'In escrow', cents: money.escrowCents, tone: 'good' },
    { label: payoutLabel, cents: money.owedToProviderCents, tone: 'caution' },
    { label: `Paid out to ${provider}`, cents: money.paidOutCents, tone: 'neutral' },
    { label: `On its way to ${tenant}`, cents: money.owedToTenantCents, tone: 'accent' },
    { label: `Refunded to ${tenant}`, cents: money.refundedCents, tone: 'note' },
  ];
  return balances.filter(({ cents }) => cents > 0);
}

function describeUnpaidBooking(booking: Booking): string {
  if (booking.pendingChargeCents > 0)
    return `A payment of ${formatMoney(booking.pendingChargeCents)} is in progress.`;
  if (!booking.actions.includes('cancel')) return 'Nothing was paid.';
  const timing = booking.state === 'signed' ? 'Next' : 'Once you have both signed';
  return `Nothing has been paid yet. ${timing}, ${describeFirstPayment(booking)}.`;
}

function describeReleasedDeposit(booking: Booking): string | null {
  const { state, stayEndedAt, depositCents, depositReturn, role } = booking;
  const isReleased = state === 'released' || stayEndedAt !== null;
  const isReturned = depositReturn !== null && depositReturn.status !== 'due';
  if (!isReleased || isReturned || depositCents === 0) return null;
  const payer = role === 'provider' ? 'You pay' : `${getCounterpartName(booking)} pays`;
  return (
    `The ${formatMoney(depositCents)} deposit left escrow with the first month. ` +
    `${payer} it back in the app within ${DEPOSIT_RETURN_DAYS} days of the stay’s end.`
  );
}

/** Who paid the money in. Until the provider is charged for the deposit, only the tenant has. */
function PayerRows({ booking }: { booking: Booking }): ReactElement | null {
  const providerCents = booking.depositReturn?.chargedCents;
  if (!providerCents) return null;
  return (
    <>
      <Divider />
      <KeyValueRow
        label={`Paid in by ${nameParty(booking, 'tenant')}`}
        value={formatMoney(booking.money.chargedCents - providerCents)}
      />
      <KeyValueRow
        label={`Deposit charged to ${nameParty(booking, 'provider')}`}
        value={formatMoney(providerCents)}
      />
    </>
  );
}

function BalanceRows({
  booking,
  balances,
}: {
  booking: Booking;
  balances: Balance[];
}): ReactElement {
  const isSplit = balances.length > 1;
  const depositNote = describeReleasedDeposit(booking);
  return (
    <>
      {isSplit && (
        <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
          {balances.map(({ label, cents, tone }) => (
            <View key={label} className={tones[tone].solidClass} style={{ flexGrow: cents }} />
          ))}
        </View>
      )}
      {balances.map(({ label, cents, tone }) => (
        <View key={label} className="flex-row items-center gap-2">
          {isSplit && <View className={`h-2.5 w-2.5 rounded-full ${tones[tone].solidClass}`} />}
          <View className="flex-1">
            <KeyValueRow label={label} value={formatMoney(cents)} />
          </View>
        </View>
      ))}
      <PayerRows booking={booking} />
      {depositNote && (
        <AppText variant="caption" color="muted">
          {depositNote}
        </AppText>
      )}
    </>
  );
}

/** The booking's ledger balances. */
export function MoneySection({ booking }: { booking: Booking }): ReactElement {
  const balances = listBalances(booking);
  return (
    <Card role="group" aria-label="Where the money is" variant="raised">
      <AppText role="heading" variant="title">
        Where the money is
      </AppText>
      {balances.length > 0 ? (
        <BalanceRows booking={booking} balances={balances} />
      ) : (
        <AppText color="muted">{describeUnpaidBooking(booking)}</AppText>
      )}
    </Card>
  );
}
