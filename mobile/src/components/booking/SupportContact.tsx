import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListRow, showToast } from '@/components/ui';
import { useServerInfo } from '@/lib/api/server-info';

async function composeSupportMail(address: string, subject: string): Promise<void> {
  try {
    await Linking.openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}`);
  } catch {
    // openURL rejects on a phone without a mail app.
    await Clipboard.setStringAsync(address);
    showToast('The support address is copied.');
  }
}

/** `bookingId` goes into the mail's subject, so that support can find the booking. */
export function SupportRow({ bookingId }: { bookingId?: string }): ReactElement | null {
  const address = useServerInfo().data?.supportEmail;
  if (!address) return null;
  const subject = bookingId ? `Booking ${bookingId}` : 'Help with Semestay';
  return (
    <ListRow
      icon="help-buoy"
      tone="note"
      label="Contact support"
      description={address}
      onPress={() => composeSupportMail(address, subject)}
    />
  );
}

/** A SupportRow pinned to the bottom of a screen. */
export function SupportBar(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-hairline px-4" style={{ paddingBottom: insets.bottom }}>
      <SupportRow />
    </View>
  );
}
