import type { PersonCard } from '@semestay/contract/discovery';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardFact, CardLayout } from '@/components/deck/CardLayout';
import { ScoreRing } from '@/components/discovery/ScoreRing';
import { AppText } from '@/components/ui';
import { getDisplayName, getPortraitUrl, listPersonFacts } from './person-facts';
import { TopicSummaryBadge } from './TopicBadges';

export const PersonCardFace = memo(function PersonCardFace({
  card,
}: {
  card: PersonCard;
}): ReactElement {
  return (
    <CardLayout photoUrl={getPortraitUrl(card)} fallbackIllustration="people" badges={card.badges}>
      <View className="flex-row items-center gap-3 pb-1">
        <View className="flex-1">
          <AppText variant="heading" color="on-photo" numberOfLines={2}>
            {getDisplayName(card)}
          </AppText>
          {card.school ? (
            <AppText variant="label" color="on-photo" numberOfLines={1}>
              {card.school}
            </AppText>
          ) : null}
        </View>
        <ScoreRing label="Compatibility" score={card.compatibility} variant="onPhoto" />
      </View>
      {listPersonFacts(card).map((fact) => (
        <CardFact key={fact.icon} {...fact} />
      ))}
      {card.agreesOn.length + card.differsOn.length > 0 && (
        <View className="gap-1.5 pt-1.5">
          <TopicSummaryBadge kind="agree" topicKeys={card.agreesOn} />
          <TopicSummaryBadge kind="differ" topicKeys={card.differsOn} />
        </View>
      )}
    </CardLayout>
  );
});
