import type { Match } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Avatar, Button, FontScaleLimit, Icon } from '@/components/ui';
import { useMe } from '@/lib/api/me';
import { muteAlerts } from '@/store/alert-banner';
import { getDisplayName } from './person-facts';

const TITLE = 'It’s a match';
const ringClass = 'rounded-full border-4 border-accent p-1';

export function MatchMoment({
  match,
  onClose,
}: {
  match: Match;
  onClose: () => void;
}): ReactElement {
  const { data: user } = useMe();
  const insets = useSafeAreaInsets();
  const { counterpart } = match;
  const chatPath = `/chat/${match.threadId}`;
  useEffect(() => muteAlerts(chatPath), [chatPath]);

  function openChat(): void {
    onClose();
    router.push(chatPath);
  }

  return (
    <Modal
      aria-label={TITLE}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <ScrollView contentContainerClassName="w-full max-w-content grow self-center px-4">
          <View className="grow items-center justify-center gap-3 px-4 py-8">
            <Animated.View entering={ZoomIn}>
              <View className="flex-row items-end pb-5">
                <View className={ringClass}>
                  <Avatar name={user?.name ?? ''} photoUrl={user?.photoUrl} size="extraLarge" />
                </View>
                <View className="z-10 -mx-7 -mb-3 h-14 w-14 items-center justify-center rounded-full border-4 border-page bg-accent">
                  <Icon name="heart" size={26} color="on-accent" />
                </View>
                <View className={ringClass}>
                  <Avatar
                    name={counterpart.name}
                    photoUrl={counterpart.photoUrl}
                    size="extraLarge"
                  />
                </View>
              </View>
            </Animated.View>
            <AppText role="heading" variant="display" color="accent" className="text-center">
              {TITLE}
            </AppText>
            <AppText className="text-center">
              You and {getDisplayName(counterpart)} liked each other. Say hello, then look for a
              place together.
            </AppText>
          </View>
        </ScrollView>
        <View className="w-full max-w-content gap-2 self-center p-4">
          <FontScaleLimit>
            <Button label="Say hello" icon="chatbubble" onPress={openChat} />
            <Button label="Keep swiping" variant="ghost" onPress={onClose} />
          </FontScaleLimit>
        </View>
      </View>
    </Modal>
  );
}
