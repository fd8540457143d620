import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. A browser copies the link instead. */
export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web') {
    await setStringAsync(url);
    return 'copied';
  }
  // Android ignores `url`, so there the link is part of the message.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
  return 'shared';
}
