import {fireEvent, screen} from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the button is enabled, and presses it. A row's title also names it. */
export async function pressButton(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
}

export function openTab(title: string): Promise<void> {
  return pressButton(new RegExp(`^${title}, `));
}

/** Selects a chip, a segment or a quiz answer. */
export async function selectOption(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', {name}));
}

export async function toggleSwitch(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('switch', {name, disabled: false}));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function enterPin(pin: string): Promise<void> {
  await screen.findByLabelText('0 of 4 digits entered');
  for (const digit of pin) {
    await pressButton(digit);
  }
}

/** Waits until the visible screen shows `text`. */
export async function expectText(text: Name): Promise<void> {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}
