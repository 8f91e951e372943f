import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for each of `texts` in turn, and presses the control that shows it. */
export async function pressTexts(...texts: string[]) {
  for (const text of texts) fireEvent.press(await screen.findByText(text));
}
