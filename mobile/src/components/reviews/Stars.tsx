import { MAX_RATING } from '@semestay/contract/reviews';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldLayout, Icon, SpringPressable } from '@/components/ui';

const ratings = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
const ratingLabels = ['Poor', 'Not great', 'Okay', 'Good', 'Excellent'];

export function Stars({ rating }: { rating: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${rating} of ${MAX_RATING} stars`}
      className="flex-row gap-0.5"
    >
      {ratings.map((star) => (
        <Icon key={star} name={star <= rating ? 'star' : 'star-outline'} size={16} color="accent" />
      ))}
    </View>
  );
}

interface RatingFieldProps {
  value: number;
  onChange: (rating: number) => void;
  error?: string;
}

export function RatingField({ value, onChange, error }: RatingFieldProps): ReactElement {
  return (
    <FieldLayout label="Your rating" hint={ratingLabels[value - 1] ?? 'Tap a star'} error={error}>
      <View role="radiogroup" aria-label="Your rating" className="flex-row gap-1">
        {ratings.map((star) => (
          <SpringPressable
            key={star}
            role="radio"
            aria-label={`${star} of ${MAX_RATING} stars`}
            aria-checked={star === value}
            onPress={() => onChange(star)}
            className="h-12 w-12 items-center justify-center rounded-tile"
          >
            <Icon
              name={star <= value ? 'star' : 'star-outline'}
              size={36}
              color={star <= value ? 'accent' : 'outline'}
            />
          </SpringPressable>
        ))}
      </View>
    </FieldLayout>
  );
}
