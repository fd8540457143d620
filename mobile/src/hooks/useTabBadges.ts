import { useUnreadCounts } from '@/lib/api/alerts';

export function useTabBadges(): { inbox: number; myListings: number } {
  const { messageCount, alertCount, requestCount } = useUnreadCounts();
  // A booking event is both a chat card and an alert, so a sum would count it twice.
  return { inbox: messageCount || alertCount, myListings: requestCount };
}
