import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { useTabBadges } from '@/hooks/useTabBadges';

export default function TabsLayout(): ReactElement {
  const badges = useTabBadges();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Swipe' }} />
      <Tabs.Screen name="people" options={{ title: 'People' }} />
      <Tabs.Screen name="inbox" options={{ title: 'Inbox', tabBarBadge: badges.inbox }} />
      <Tabs.Screen
        name="my-listings"
        options={{ title: 'My Listings', tabBarBadge: badges.myListings }}
      />
      <Tabs.Screen name="profile" options={{ title: 'Profile' }} />
    </Tabs>
  );
}
