import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Presses the last control with this text, once it is enabled. */
export async function pressText(text) {
  const getControl = () => screen.getAllByText(text).at(-1);
  await waitFor(() => expect(getControl()).toBeEnabled());
  fireEvent.press(getControl());
}
