import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { isBrowser } from './browser';

/** Where expo-print, expo-image-picker and expo-image-manipulator write, inside the cache. */
const LIBRARY_DIRECTORY_NAMES = ['Print', 'ImagePicker', 'ImageManipulator'];

/** The loose files are exports, PDFs and compressed photos, beside expo-asset's copies of fonts. */
function isAccountData(entry: Directory | File): boolean {
  return entry instanceof File
    ? !entry.name.startsWith('ExponentAsset')
    : LIBRARY_DIRECTORY_NAMES.includes(entry.name);
}

async function deleteAccountData(getDirectory: () => Directory): Promise<void> {
  for (const entry of getDirectory().list().filter(isAccountData)) entry.delete();
}

/** Removes the photos, PDFs and exports that an account left on the phone. It never rejects. */
export async function eraseCachedFiles(): Promise<void> {
  if (isBrowser) return;
  await Promise.allSettled([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    deleteAccountData(() => Paths.cache),
    // react-native-compressor writes to the app's temporary directory on iOS.
    Platform.OS === 'ios' &&
      deleteAccountData(() => new Directory(Paths.document.parentDirectory, 'tmp')),
  ]);
}
