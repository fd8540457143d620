import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Image } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import { compressPhoto } from '@/lib/compress-photo';
import { LISTING_DRAFT_ID, listingDrafts } from '@/store/listing-draft';
import { photoDrafts } from '@/store/photo-drafts';
import { apiMock, renderApp, USER_ID } from './render-app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///picked.heic' }] })),
}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 42.27, longitude: -83.74 },
  })),
}));
jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn(async () => 'file:///compressed.jpg') },
}));

async function openEditorStep(stepName) {
  const draft = { clientId: USER_ID, stepName, values: {} };
  const state = { [`${USER_ID}/${LISTING_DRAFT_ID}`]: draft };
  const storedDraft = JSON.stringify({ state, version: 2 });
  await AsyncStorage.setItem('semestay.listing-draft', storedDraft);
  await renderApp('/listing/new');
}

async function pressAddPhotos(permission) {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(permission);
  await openEditorStep('photos');
  fireEvent.press(await screen.findByText('Add photos'));
}

async function switchOnDevicePosition(permission) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  await openEditorStep('place');
  fireEvent.press(await screen.findByText('I’m at the place now'));
}

function mockManipulator(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///scaled.${format}` });
  const context = { resize: jest.fn(), renderAsync: async () => ({ saveAsync }) };
  ImageManipulator.manipulate.mockReturnValue(context);
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(width, height));
  return context;
}

test('denied photo access is explained, with a link to Settings', async () => {
  const openSettings = jest.spyOn(require('expo-linking'), 'openSettings');
  await pressAddPhotos({ granted: false });
  await screen.findByText('Photo access is off');
  fireEvent.press(screen.getByText('Open Settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a picked HEIC photo is uploaded as a compressed JPEG', async () => {
  const appendToForm = jest.spyOn(FormData.prototype, 'append');
  const url = 'https://api.semestay.test/media/1';
  apiMock.onPost('/media').reply(200, { id: '1', url });
  await pressAddPhotos({ granted: true });
  await waitFor(() => expect(photoDrafts.getDraft(LISTING_DRAFT_ID)).toMatchObject([{ url }]));

  expect(ImageCompressor.compress).toHaveBeenCalledWith(
    'file:///picked.heic',
    expect.objectContaining({ output: 'jpg', maxWidth: 1600, maxHeight: 1600 }),
  );
  expect(appendToForm).toHaveBeenCalledWith(
    'file',
    expect.objectContaining({ uri: 'file:///compressed.jpg', type: 'image/jpeg' }),
  );
});

test('Expo Go, which lacks the compressor, scales a photo with the image manipulator', async () => {
  const context = mockManipulator(3000, 4000);
  isRunningInExpoGo.mockReturnValueOnce(true);

  expect(await compressPhoto('file:///picked.heic')).toBe('file:///scaled.jpeg');
  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
});

test('a small HEIC photo that the compressor returns unchanged is converted', async () => {
  mockManipulator(800, 600);
  ImageCompressor.compress.mockResolvedValueOnce('file:///picked.heic');

  expect(await compressPhoto('file:///picked.heic')).toBe('file:///scaled.jpeg');
});

test('a PNG stays a PNG, so that its transparent pixels do not turn black', async () => {
  mockManipulator(800, 600);
  expect(await compressPhoto('file:///floor-plan.png')).toBe('file:///scaled.png');
});

test('a draft of store version 1 keeps its step and its photos', async () => {
  const photoUrls = ['https://api.semestay.test/media/1'];
  const draft = { clientId: USER_ID, stepIndex: 3, values: {}, photoUrls };
  await AsyncStorage.setItem(
    'semestay.listing-draft',
    JSON.stringify({ state: { draft }, version: 1 }),
  );
  await renderApp('/listing/new');
  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeTruthy();
});

test('denied location access is explained and leaves the switch off', async () => {
  await switchOnDevicePosition({ granted: false });
  await screen.findByText('Location access is off');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test("granted location access puts the device's position into the listing", async () => {
  await switchOnDevicePosition({ granted: true });
  await waitFor(() => {
    const { devicePosition } = listingDrafts.getDraft(LISTING_DRAFT_ID).values;
    expect(devicePosition).toEqual({ lat: 42.27, lng: -83.74 });
  });
});

test('a position that is kilometres off is refused', async () => {
  const coords = { latitude: 42.27, longitude: -83.74, accuracy: 3000 };
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords });
  await switchOnDevicePosition({ granted: true });
  await screen.findByText(/too rough to use/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});
