import { act, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Photo } from '@/components/ui';
import { endSession } from '@/store/session';
import { renderApp } from './render-app';

const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

async function signOut() {
  await renderApp('/settings/appearance');
  clearDiskCache.mockClear();
  await act(endSession);
}

test('sign-out leaves only fonts in the cache directory', async () => {
  const fontName = 'ExponentAsset-1.ttf';
  for (const name of [fontName, 'semestay-data.json', 'Print/1.pdf', 'ImagePicker/1.jpg']) {
    new File(Paths.cache, name).create({ intermediates: true });
  }
  await signOut();
  await waitFor(() => expect(Paths.cache.list().map(({ name }) => name)).toEqual([fontName]));
});

test('sign-out clears the photos that were shown', async () => {
  await signOut();
  expect(clearDiskCache).toHaveBeenCalled();
});

test('a signed photo is cached without its signature', () => {
  render(<Photo url="https://api.semestay.test/media/1?expires=2&signature=a-b_c&size=card" />);
  expect(screen.UNSAFE_getByType(Image).props.source.cacheKey).toBe(
    'https://api.semestay.test/media/1?size=card',
  );
});
