import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { Image } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import { LISTING_DRAFT_ID } from '@/store/listing-draft';
import { photoDrafts } from '@/store/photo-drafts';
import { storeListingDraft } from '../listing-draft';
import { pressText } from '../press-text';
import { launchApp, runFixture } from '../server/connect-app';

const pickedFile = new File(Paths.cache, 'picked.heic');

async function pickPhoto({ granted = true, edgePixels = 4000 } = {}) {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: pickedFile.uri }] });
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_uri, onSuccess) => onSuccess(edgePixels, edgePixels));
  const user = await runFixture('createUser');
  await storeListingDraft(user.id, 'photos');
  await launchApp(user, '/listing/new');
  await pressText('Add photos');
}

test('a picked HEIC photo is compressed and uploaded', async () => {
  const compressedFile = new File(Paths.cache, 'compressed.jpg');
  compressedFile.write(Uint8Array.from((await runFixture('generatePhoto')).data));
  ImageCompressor.compress.mockResolvedValue(compressedFile.uri);

  await pickPhoto();

  await waitFor(() =>
    expect(photoDrafts.getDraft(LISTING_DRAFT_ID)).toMatchObject([
      { url: expect.stringContaining('/media/') },
    ]),
  );
  expect(ImageCompressor.compress).toHaveBeenCalledWith(
    pickedFile.uri,
    expect.objectContaining({ output: 'jpg', maxWidth: 1600, maxHeight: 1600 }),
  );
});

test('an undecodable photo is refused without reaching the compressor', async () => {
  pickedFile.write('Not an image');
  await pickPhoto({ edgePixels: 0 });
  await screen.findByText('A photo didn’t upload');
  expect(ImageCompressor.compress).not.toHaveBeenCalled();
});

test('denied photo access is explained, with a link to Settings', async () => {
  await pickPhoto({ granted: false });
  await screen.findByText('Photo access is off');
  await pressText('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
