import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit, ListRow } from '@/components/ui';
import { useServerInfo } from '@/lib/api/server-info';
import { composeSupportMail } from '@/lib/compose-support-mail';
import { useIsLargeText } from '@/theme/useFontScale';

/** `bookingId` goes into the mail's subject, so that support can find the booking. */
export function SupportRow({ bookingId }: { bookingId?: string }): ReactElement | null {
  const address = useServerInfo().data?.supportEmail;
  const isLargeText = useIsLargeText();
  if (!address) return null;
  const subject = bookingId ? `Booking ${bookingId}` : 'Help with Semestay';
  return (
    <ListRow
      icon="help-buoy"
      tone="note"
      label="Contact support"
      // At large text the address would take several lines.
      description={isLargeText ? undefined : address}
      onPress={() => composeSupportMail(address, subject)}
    />
  );
}

/** A SupportRow pinned to the bottom of a screen. */
export function SupportBar(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-hairline px-4" style={{ paddingBottom: insets.bottom }}>
      <FontScaleLimit>
        <SupportRow />
      </FontScaleLimit>
    </View>
  );
}
