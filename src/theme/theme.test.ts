import {memberColorSchema} from '@potli/common';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {StyleSheet, useColorScheme} from 'react-native';
import {createParent} from '../../dev/client/testFamilies';
import {setUpTestApp} from '../../dev/testing/app/testApp';
import {
  openSettings,
  openTab,
  pressButton,
  selectOption,
} from '../../dev/testing/app/userActions';
import {saveAllowance, WEEKDAYS} from '../../dev/testing/features/allowances';
import {
  createSubmittedTask,
  rejectTask,
} from '../../dev/testing/features/tasks';
import palettes from './colors.json';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['link', 'positive', 'negative', 'warning'];
const TEXT_AND_BACKGROUND_ROLES = [
  ...['foreground', 'secondary', ...TONES].flatMap(role => [
    [role, 'page'],
    [role, 'card'],
  ]),
  ...TONES.flatMap(tone => [
    [tone, `${tone}-tint`],
    ['foreground', `${tone}-tint`],
    ['link', `${tone}-tint`],
  ]),
  ['inverse', 'primary'],
  ...memberColorSchema.options.map(color => ['inverse', `member-${color}`]),
  ['inverse', 'primary-dark'],
  ['accent-foreground', 'accent'],
];

const app = setUpTestApp();

/** WCAG 2 relative luminance of `#rrggbb`. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasTextContrast(color, backgroundColor) {
  const luminances = [color, backgroundColor].map(getLuminance);
  return (
    (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >=
    MIN_TEXT_CONTRAST
  );
}

/** Returns `property` of the nearest native view, from `node` upwards, that sets it. */
function findColor(node, property) {
  const style =
    typeof node.type === 'string'
      ? StyleSheet.flatten(node.props.style)
      : undefined;
  const color = style?.[property] ?? 'transparent';
  return color === 'transparent' ? findColor(node.parent, property) : color;
}

function getTextColors(node) {
  return {
    text: node.children.join(''),
    color: findColor(node, 'color'),
    backgroundColor: findColor(node, 'backgroundColor'),
  };
}

/** Skips the header's title, whose background is a sibling view. */
function listLowContrastTexts() {
  return screen
    .getAllByText(/\S/)
    .filter(node => node.props['aria-level'] === undefined)
    .map(getTextColors)
    .filter(
      ({color, backgroundColor}) => !hasTextContrast(color, backgroundColor),
    );
}

describe.each(['light', 'dark'])('the %s theme', scheme => {
  const colors = palettes[scheme];

  beforeEach(() => useColorScheme.mockReturnValue(scheme));

  test('gives each text colour a contrast of 4.5 on its backgrounds', () => {
    const lowContrastPairs = TEXT_AND_BACKGROUND_ROLES.filter(
      ([text, background]) =>
        !hasTextContrast(colors[text], colors[background]),
    );

    expect(lowContrastPairs).toEqual([]);
  });

  test('resolves to native colours on a screen and in its sheet', async () => {
    const expected = {color: colors.foreground, backgroundColor: colors.card};
    await app.launchAs(await createParent(app.server.url));

    await openSettings();
    await pressButton('Sign out');

    expect(getTextColors(screen.getByText('Theme'))).toMatchObject(expected);
    expect(
      getTextColors(screen.getByText('Sign out of this phone?')),
    ).toMatchObject(expected);
  });

  test.each([
    ['parent', ['Home', 'Approvals', 'Activity', 'Locker', 'Settings']],
    ['child', ['Home', 'Tasks', 'Save', 'Spend', 'Learn']],
  ])(
    'renders all text on the %s’s tabs with a contrast of 4.5',
    async (role, tabs) => {
      const family = await app.server.createFamily({
        walletBalancePaise: 10_00,
        childBalancePaise: 90_00,
      });
      await createSubmittedTask(family);
      await rejectTask(family, await createSubmittedTask(family));
      await saveAllowance(family, {weekday: WEEKDAYS.monday});
      await app.launchAs(family[role]);

      for (const tab of tabs) {
        await openTab(tab);
        await waitFor(() =>
          expect(screen.queryAllByLabelText('Loading').length).toBe(0),
        );

        expect(listLowContrastTexts()).toEqual([]);
      }
    },
  );
});

test('the chosen theme overrides the system’s and survives a restart', async () => {
  useColorScheme.mockReturnValue('light');
  await app.launchAs(await createParent(app.server.url));
  await openSettings();

  await selectOption('Dark');
  app.restartApp();

  expect(await screen.findByText('Add your first child')).toHaveStyle({
    color: palettes.dark.foreground,
  });
});

test('a button dims while it is pressed', async () => {
  app.launchApp();
  const button = await screen.findByRole('button', {name: 'Get started'});

  fireEvent(button, 'pressIn');

  expect(StyleSheet.flatten(button.props.style).opacity).toBeLessThan(1);
});
