import {waitFor} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {listItems} from '../../../dev/testing/features/accounts';
import {saveAllowance} from '../../../dev/testing/features/allowances';

const app = setUpTestApp();

let family;

beforeEach(async () => {
  family = await app.server.createFamily();
  await app.launchAs(family.child);
  await app.waitForEventStream();
});

async function addCash() {
  await pressButton('Add cash');
  await fillField('Amount', '40');
  await selectOption('Food');
  await pressButton('Save');
}

function listCashEntries() {
  return listItems(family.child, '/activity?kind=cash');
}

test('an entry made offline survives a restart and is sent once', async () => {
  app.setOnline(false);
  await addCash();
  await expectText(/^Kept on this phone/);
  app.restartApp();

  app.setOnline(true);

  await waitFor(() => expect(app.getStoredText()).not.toContain('unsentCash'));
  expect(await listCashEntries()).toMatchObject([
    {amountPaise: 40_00, category: 'food'},
  ]);
});

test('an entry can be deleted from its row', async () => {
  await addCash();
  await expectText('Spent in cash, included above');
  await openTab('Spend');

  await pressButton('Food');
  await pressButton('Delete');
  await pressButton('Yes, delete it');

  await expectText('Nothing here yet');
});

test('a first plan is suggested from the pocket money, and a typed 0 clears a category', async () => {
  await saveAllowance(family, {amountPaise: 500_00});
  await expectText(/₹500 pocket money/);
  await openTab('Spend');
  await selectOption('Plan');
  await pressButton('Make a plan');

  await fillField('Other', '0');
  await pressButton('Save plan');

  await expectText('₹400 left of the ₹400 plan');
});
