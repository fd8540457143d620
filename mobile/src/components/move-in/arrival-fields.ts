import type { ArrivalInstructions } from '@semestay/contract/bookings';
import type { IconName } from '@/components/ui';

interface ArrivalField {
  name: keyof ArrivalInstructions;
  label: string;
  icon: IconName;
  placeholder: string;
}

export const arrivalFields: ArrivalField[] = [
  { name: 'keys', label: 'Keys', icon: 'key', placeholder: 'Where and when to get them' },
  {
    name: 'door',
    label: 'Door',
    icon: 'enter',
    placeholder: 'Which entrance and floor, and any code',
  },
  { name: 'wifi', label: 'Wi-Fi', icon: 'wifi', placeholder: 'Network and password' },
  {
    name: 'contact',
    label: 'Whom to call',
    icon: 'call',
    placeholder: 'A name and number for the day',
  },
];
