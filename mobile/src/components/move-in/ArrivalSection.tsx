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
import { AppText, Button, DisclosureRow, Icon } from '@/components/ui';
import { arrivalFields } from './arrival-fields';

function InstructionRows({ instructions }: { instructions: ArrivalInstructions }): ReactElement[] {
  return arrivalFields
    .filter(({ name }) => instructions[name])
    .map(({ name, label, icon }) => (
      <View key={name} className="flex-row gap-3">
        <View className="w-10 items-center">
          <Icon name={icon} color="accent" />
        </View>
        <View className="flex-1">
          <AppText variant="label" color="muted">
            {label}
          </AppText>
          <AppText selectable>{instructions[name]}</AppText>
        </View>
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
  const tenantNote = instructions
    ? 'Kept on this device, so you have them offline.'
    : `We remind ${getCounterpartName(booking)} before you move in, and tell you when they are here.`;

  return (
    <DisclosureRow
      icon="home"
      tone="neutral"
      label="Arrival instructions"
      description={instructions ? undefined : 'Not written yet'}
      isExpandedByDefault={state === 'paid_escrow' && (isProvider || instructions !== null)}
    >
      {instructions && <InstructionRows instructions={instructions} />}
      <AppText variant="label" color="muted" className="font-regular">
        {isProvider ? describeArrivalAudience(booking) : tenantNote}
      </AppText>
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
