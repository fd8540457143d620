import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Location from 'expo-location';
import { Image, Platform } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { ZoomView } from '@/components/photos/ZoomView';
import { compressPhoto } from '@/lib/compress-photo';
import { getDevicePosition } from '@/lib/location';
import { LISTING_DRAFT_ID, listingDrafts } from '@/store/listing-draft';
import { storeListingDraft } from './listing-draft';
import { renderApp, USER_ID } from './render-app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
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
  await storeListingDraft(USER_ID, stepName);
  await renderApp('/listing/new');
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

if (Platform.OS === 'android') {
  test('a pinch zooms a photo, up to four times', async () => {
    render(<ZoomView />);
    await act(async () => {
      fireGestureHandler(getByGestureTestId('pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
        { scale: 9 },
      ]);
      await jest.advanceTimersByTimeAsync(50);
    });
    const { transform } = getAnimatedStyle(screen.getByTestId('zoomed-content'));
    expect(transform).toContainEqual({ scale: 4 });
  });
}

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

test('a position that never arrives times out', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
  const position = getDevicePosition();
  await act(() => jest.advanceTimersByTimeAsync(16_000));
  expect(await position).toBe('unavailable');
});

test('a position that is kilometres off is refused', async () => {
  const coords = { latitude: 42.27, longitude: -83.74, accuracy: 3000 };
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords });
  await switchOnDevicePosition({ granted: true });
  await screen.findByText(/too rough to use/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});
