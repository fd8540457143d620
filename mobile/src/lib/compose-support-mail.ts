import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { showToast } from '@/components/ui';

export async function composeSupportMail(address: string, subject: string): Promise<void> {
  try {
    await Linking.openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}`);
  } catch {
    // openURL rejects on a phone without a mail app.
    await Clipboard.setStringAsync(address);
    showToast('The support address is copied.');
  }
}
