import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

/** The local URIs of up to `maxCount` photos that the user picks; none if they cancel. */
export async function pickPhotoUris(maxCount: number): Promise<string[] | 'denied'> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return 'denied';

  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}
