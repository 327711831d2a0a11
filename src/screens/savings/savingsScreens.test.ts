import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {saveAllowance} from '../../../dev/testing/features/allowances';
import {createJar, depositIntoJar} from '../../../dev/testing/features/savings';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({childBalancePaise: 300_00});
  const jar = await createJar(family.child, {
    goalName: 'Bicycle',
    targetPaise: 100_00,
  });
  await depositIntoJar(family.child, jar, 90_00);
  await app.launchAs(family.child);
  await openTab('Save');
});

/** Finds NaN in text, labels and SVG paths. */
function findNodesWithNaN() {
  return screen.root.findAll(({props}) =>
    Object.values(props).some(
      value =>
        Number.isNaN(value) ||
        (typeof value === 'string' && value.includes('NaN')),
    ),
  );
}

test('a jar with no target takes a deposit and shows no NaN', async () => {
  await pressButton('My savings');
  await pressButton('Add money');
  await selectOption('₹10');
  await expectText('The jar will hold ₹10.');

  await pressButton('Add to jar');

  await expectText('+₹10');
  expect(findNodesWithNaN()).toHaveLength(0);
});

test('a jar can exceed its target', async () => {
  await pressButton('Add to Bicycle');

  await fillField('Amount', '20');
  await pressButton('Add to jar');

  await expectText('₹110 of ₹100');
});

test('a withdrawal above the jar’s balance is refused beside the field', async () => {
  await pressButton('Bicycle');
  await pressButton('Take out');

  await fillField('Amount', '90.01');
  await pressButton('Take it out');

  await expectText('There is only ₹90 to move');
});

test('one tap follows the advice for a new jar, and gives it a date', async () => {
  await saveAllowance(family, {amountPaise: 200_00});
  await pressButton('New jar');
  await fillField('What is it for?', 'Cricket bat');
  await fillField('Target (optional)', '1200');
  await pressButton('Save jar');

  await pressButton('Save ₹100 every payday');

  await expectText('₹1,200 to go · full on 18 May 2027');
});

test('closing a jar returns its money', async () => {
  await pressButton('Bicycle');
  await pressButton('Edit goal');

  await pressButton('Close jar');
  await pressButton('Yes, close it');

  await expectText('In all jars');
  expect(await family.child.getBalance()).toBe(300_00);
});
