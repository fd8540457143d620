import type { SwipeTargetType } from '@semestay/contract/discovery';
import type { Href } from 'expo-router';
import type { ComponentType } from 'react';

/** What differs between the deck of places and the deck of people. */
export interface DeckDefinition<Card> {
  targetType: SwipeTargetType;
  /** The stamp and the button name of a swipe to the right. */
  likeLabel: string;
  /** Fills the card, with a `CardLayout`. Memoize it: the deck renders again on every swipe. */
  CardFace: ComponentType<{ card: Card; photoIndex: number }>;
  listPhotoUrls: (card: Card) => string[];
  getHref: (card: Card) => Href;
}
