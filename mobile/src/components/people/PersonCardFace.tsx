import type { PersonCard } from '@semestay/contract/discovery';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardFact, CardLayout, CardText } from '@/components/deck/CardLayout';
import { useIsCompactCard } from '@/components/deck/useIsCompactCard';
import { ScoreRing } from '@/components/discovery/ScoreRing';
import { getSchoolLine } from '@/components/profile/school-line';
import { getDisplayName, getPortraitUrl, listPersonFacts } from './person-facts';
import { TopicSummaryBadge } from './TopicBadges';

export const PersonCardFace = memo(function PersonCardFace({
  card,
}: {
  card: PersonCard;
}): ReactElement {
  const photoUrl = getPortraitUrl(card);
  const schoolLine = getSchoolLine(card);
  const isCompact = useIsCompactCard();
  return (
    <CardLayout photoUrl={photoUrl} fallbackIllustration="people" badges={card.badges}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <CardText variant="heading" isFixedSize numberOfLines={2}>
            {getDisplayName(card)}
          </CardText>
          {schoolLine ? (
            <CardText variant="label" numberOfLines={1}>
              {schoolLine}
            </CardText>
          ) : null}
          {listPersonFacts(card).map((fact) => (
            <CardFact key={fact.icon} {...fact} />
          ))}
        </View>
        <View className="items-center gap-0.5">
          <ScoreRing
            label="Compatibility"
            score={card.compatibility}
            variant={photoUrl ? 'onPhoto' : 'regular'}
          />
          <CardText aria-hidden variant="caption" isFixedSize>
            Compatibility
          </CardText>
        </View>
      </View>
      {!isCompact && card.agreesOn.length + card.differsOn.length > 0 && (
        <View className="gap-1.5 pt-1.5">
          <TopicSummaryBadge kind="agree" topicKeys={card.agreesOn} />
          <TopicSummaryBadge kind="differ" topicKeys={card.differsOn} />
        </View>
      )}
    </CardLayout>
  );
});
