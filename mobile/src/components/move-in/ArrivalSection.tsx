import {
  isAcceptedAndLive,
  isPaidState,
  type ArrivalInstructions,
  type Booking,
} from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCounterpartName } from '@/components/booking/party-names';
import { AppText, Button, DisclosureRow, Icon, useIsExtraLargeText } from '@/components/ui';
import { arrivalFields } from './arrival-fields';

function InstructionRows({ instructions }: { instructions: ArrivalInstructions }): ReactElement[] {
  // The column lines up with the row's icon tile, which extra-large text hides.
  const iconClass = useIsExtraLargeText() ? 'pt-2' : 'w-10 items-center';
  return arrivalFields
    .filter(({ name }) => instructions[name])
    .map(({ name, label, icon }) => (
      <View key={name} className="flex-row gap-3">
        <View accessible role="img" aria-label={label} className={iconClass}>
          <Icon name={icon} size={18} color="accent" />
        </View>
        <AppText selectable variant="label" className="flex-1 font-medium">
          {instructions[name]}
        </AppText>
      </View>
    ));
}

export function describeArrivalAudience(booking: Booking): string {
  const condition = isPaidState(booking.state) ? 'until the stay ends' : 'and only after paying';
  return `Only ${getCounterpartName(booking)} sees the instructions, ${condition}.`;
}

export function hasArrivalSection(booking: Booking): boolean {
  const { role, state, arrivalInstructions } = booking;
  // A tenant who has moved in without instructions is not waiting for any.
  const isRelevant = role === 'provider' || arrivalInstructions !== null || state === 'paid_escrow';
  return isAcceptedAndLive(booking) && isRelevant;
}

export function ArrivalSection({ booking }: { booking: Booking }): ReactElement {
  const { id, state, arrivalInstructions: instructions } = booking;
  const isProvider = booking.role === 'provider';
  const note = isProvider
    ? describeArrivalAudience(booking)
    : `We remind ${getCounterpartName(booking)} before you move in, and tell you when they are here.`;
  const needsAttention = isProvider ? instructions === null : instructions !== null;
  const writtenSummary = isProvider ? 'Saved' : 'Available offline';

  return (
    <DisclosureRow
      icon="home"
      tone="neutral"
      label="Arrival instructions"
      description={instructions ? writtenSummary : 'Not written yet'}
      isExpandedByDefault={state === 'paid_escrow' && needsAttention && !booking.proposal}
    >
      {instructions && <InstructionRows instructions={instructions} />}
      {(isProvider || !instructions) && (
        <AppText variant="label" color="muted" className="font-regular">
          {note}
        </AppText>
      )}
      {isProvider && (
        <Button
          label={instructions ? 'Edit instructions' : 'Write instructions'}
          variant="soft"
          size="small"
          onPress={() => router.navigate(`/booking/${id}/arrival`)}
        />
      )}
    </DisclosureRow>
  );
}
