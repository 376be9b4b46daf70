import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button, presses it, and lets the promises that it starts settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  // A dialog's button comes after the button of the same name that opened it.
  await act(async () => fireEvent.press(buttons.at(-1)!));
}
