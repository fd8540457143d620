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
import { AppText, Button, Card, CardHeader, IconTile, Section } from '@/components/ui';
import { arrivalFields } from './arrival-fields';

function InstructionRows({ instructions }: { instructions: ArrivalInstructions }): ReactElement[] {
  return arrivalFields
    .filter(({ name }) => instructions[name])
    .map(({ name, label, icon }) => (
      <View key={name} className="flex-row gap-3">
        <IconTile icon={icon} />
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

export function ArrivalSection({ booking }: { booking: Booking }): ReactElement | null {
  const { id, state, arrivalInstructions: instructions } = booking;
  const isProvider = booking.role === 'provider';
  // A tenant who has moved in without instructions is not waiting for any.
  const isRelevant = isProvider || instructions !== null || state === 'paid_escrow';
  if (!isAcceptedAndLive(booking) || !isRelevant) return null;

  const tenantNote = instructions
    ? 'Kept on this device, so you have them offline.'
    : `We remind ${getCounterpartName(booking)} before you move in, and tell you when they are here.`;
  const note = isProvider ? describeArrivalAudience(booking) : tenantNote;

  return (
    <Section title="Arrival instructions" description={instructions ? note : undefined}>
      <Card role="group" aria-label="Arrival instructions">
        {instructions ? (
          <InstructionRows instructions={instructions} />
        ) : (
          <CardHeader
            leading={<IconTile icon="key" />}
            title="Not written yet"
            description={note}
          />
        )}
        {isProvider && (
          <Button
            label={instructions ? 'Edit instructions' : 'Write instructions'}
            variant="soft"
            size="small"
            onPress={() => router.navigate(`/booking/${id}/arrival`)}
          />
        )}
      </Card>
    </Section>
  );
}
