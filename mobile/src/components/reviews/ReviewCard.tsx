import type { Review } from '@semestay/contract/reviews';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { roleLabels } from '@/components/booking/party-names';
import { AppText, Avatar, Card } from '@/components/ui';
import { Stars } from './Stars';

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { author, authorRole, rating, body, createdAt } = review;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={author.name} photoUrl={author.photoUrl} size="small" />
        <View className="flex-1">
          <AppText variant="label">{author.name || 'Former member'}</AppText>
          <AppText variant="caption" color="muted">
            {roleLabels[authorRole]} · {format(createdAt, 'MMMM yyyy')}
          </AppText>
        </View>
        <Stars rating={rating} />
      </View>
      {body ? <AppText>{body}</AppText> : null}
    </Card>
  );
}
