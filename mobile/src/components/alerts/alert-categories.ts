import type { AlertCategory } from '@semestay/contract/chat';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme/tones';

interface CategoryStyle {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const categoryStyles: Record<AlertCategory, CategoryStyle> = {
  message: {
    label: 'Messages',
    description: 'Texts, photos and shared places',
    icon: 'chatbubble',
    tone: 'accent',
  },
  match: {
    label: 'Matches',
    description: 'New roommates and team invitations',
    icon: 'heart',
    tone: 'accent',
  },
  booking: {
    label: 'Bookings',
    description: 'Requests, agreements and deadlines',
    icon: 'calendar',
    tone: 'note',
  },
  money: {
    label: 'Money',
    description: 'Payments, payouts and refunds',
    icon: 'wallet',
    tone: 'good',
  },
  search: {
    label: 'Saved searches',
    description: 'New places that fit',
    icon: 'search',
    tone: 'caution',
  },
};
