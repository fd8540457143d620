import { fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { apiMock, renderApp } from './render-app';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'success' })),
}));

const url = 'https://processor.test/setup/1';

test('Change opens the browser sheet, and shows the new card when it closes', async () => {
  const getLabel = () =>
    jest.mocked(openAuthSessionAsync).mock.calls.length > 0 ? 'New card' : 'Old card';
  apiMock.onGet('/me/payment-method').reply(() => [200, { label: getLabel() }]);
  apiMock
    .onPost('/me/payment-method/setup', { client: 'phone', returnPath: '/settings/payments' })
    .reply(200, { url });
  await renderApp('/settings/payments');

  fireEvent.press(await screen.findByLabelText('Change card or wallet'));

  expect(await screen.findByText('New card')).toBeTruthy();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(url, 'semestay://', expect.anything());
});
