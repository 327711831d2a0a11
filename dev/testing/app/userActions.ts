import {act, fireEvent, screen} from '@testing-library/react-native';
import type {ReactTestRendererNode} from 'react-test-renderer';

type Name = string | RegExp;

/** Lists the strings outside a `Text`, which a browser accepts and a phone does not. */
function listBareStrings(node: ReactTestRendererNode): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(listBareStrings);
}

/** Waits until the button is enabled, and presses it. A row's title also names it. */
export async function pressButton(name: Name): Promise<void> {
  const button = await screen.findByRole('button', {name, disabled: false});
  expect(listBareStrings(screen.toJSON())).toEqual([]);
  fireEvent.press(button);
}

export async function openTab(title: string): Promise<void> {
  // The tab bar is rendered after the screen, which can have a button of the same name.
  fireEvent.press((await screen.findAllByRole('button', {name: title})).at(-1));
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

function buildTouchEvent(previousPageX: number, currentPageX: number) {
  const timestamp = Math.abs(currentPageX) + 1;
  return {
    nativeEvent: {touches: [{}]},
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timestamp,
      touchBank: [
        {
          touchActive: true,
          currentTimeStamp: timestamp,
          previousPageX,
          currentPageX,
          previousPageY: 0,
          currentPageY: 0,
        },
      ],
    },
  };
}

/** Drags the card that shows `text` to the right by `distance`, and releases it. */
export async function swipeCard(text: string, distance: number): Promise<void> {
  let card = await screen.findByText(text);
  while (!card.props.onMoveShouldSetResponder) {
    card = card.parent;
  }
  act(() => void card.props.onResponderGrant(buildTouchEvent(0, 0)));
  act(() => card.props.onResponderMove(buildTouchEvent(0, distance)));
  act(() => card.props.onResponderRelease(buildTouchEvent(distance, distance)));
}

/** Waits until the visible screen shows `text`. */
export async function expectText(text: Name): Promise<void> {
  await screen.findAllByText(text);
  expect(listBareStrings(screen.toJSON())).toEqual([]);
}

/** Opens a parent's Settings tab or a child's Settings screen. */
export function openSettings(): Promise<void> {
  return pressButton('Settings');
}

export async function signOut(): Promise<void> {
  await openSettings();
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await expectText('Get started');
}

/** Goes from Parent Home through Add Money and its card sheet. */
export async function addMoneyByCard(
  rupees: string,
  cardNumber: string,
): Promise<void> {
  await pressButton('Add Money');
  await fillField('Amount', rupees);
  await pressButton('Continue to pay');
  await fillField('Card number', cardNumber);
  await fillField('Expiry', '1240');
  await fillField('CVV', '123');
  await pressButton(`Pay ₹${rupees}`);
}
