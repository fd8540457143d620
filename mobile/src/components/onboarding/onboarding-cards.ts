import { TENANT_ESCROW_PROMISE } from '@/components/checkout/escrow-promise';
import { AgreementScene } from './AgreementScene';
import { EscrowScene } from './EscrowScene';
import { PlacesScene } from './PlacesScene';
import { RoommatesScene } from './RoommatesScene';

export const onboardingCards = [
  {
    title: 'A place for the semester',
    message:
      'Swipe through rooms that fit your dates. Stay a month, a summer or longer, with no year-long lease.',
    washClass: 'bg-accent-wash',
    CardScene: PlacesScene,
  },
  {
    title: 'Find your kind of roommate',
    message:
      'Eight quick questions show how your habits fit with theirs. When you both swipe right, you can chat.',
    washClass: 'bg-note-wash',
    CardScene: RoommatesScene,
  },
  {
    title: 'Sublet without the paperwork',
    message:
      'Leaving town? Post your room for free, sign the agreement in the app and get paid each month.',
    washClass: 'bg-caution-wash',
    CardScene: AgreementScene,
  },
  {
    title: "You're protected",
    message: TENANT_ESCROW_PROMISE,
    washClass: 'bg-good-wash',
    CardScene: EscrowScene,
  },
] as const;
