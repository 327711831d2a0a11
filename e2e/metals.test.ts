import {QUOTE_LIFETIME_MS} from '@potli/common';
import {listItems} from '../dev/testing/features/accounts';
import {MetalTradeClient} from '../dev/testing/features/metals';
import {expect, test} from './support/fixtures';

test('check 9: ₹10 buys 1 mg of gold at ₹7,000 a gram, plus GST', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});
  const phone = await openPhone(parent);
  await phone.openTab('Locker');
  await phone.tapButton('Buy gold');
  await expect(phone.getText('₹7,000 per gram')).toBeVisible();

  await phone.getField('Amount').fill('10');
  await phone.tapButton('Continue');
  await phone.tapButton('Confirm purchase');

  await expect(phone.getButton('Done')).toBeVisible();
  await expect(phone.getValue('Price')).toHaveText('₹10');
  await expect(phone.getValue('GST (3%)')).toHaveText('₹0.30');
  await expect(phone.getValue('Total')).toHaveText('₹10.30');

  await server.operator.settleTrades();
  await phone.tapButton('Done');

  await expect(phone.getValue('24k gold')).toHaveText('0.001 g');
  expect(await parent.getBalance()).toBe(489_70);
});

test('check 10: confirming an expired quote prompts for a refresh and makes no trade', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});
  const phone = await openPhone(parent);
  await phone.openTab('Locker');
  await phone.tapButton('Buy gold');
  await phone.getField('Amount').fill('70');

  await server.runJobs('2027-03-01T10:05:01+05:30');
  await phone.tapButton('Continue');
  await phone.tapButton('Confirm purchase');

  await expect(
    phone.getText('This price has expired. Refresh it to continue'),
  ).toBeVisible();
  await expect(phone.getButton('Refresh price')).toBeEnabled();
  expect(await listItems(parent, '/metal/trades')).toEqual([]);
});

test("an under-13's purchase is confirmed by the parent and paid from the child's balance", async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    childAge: 11,
    childBalancePaise: 100_00,
  });
  const parentPhone = await openPhone(parent);
  const childPhone = await openPhone(child);
  await childPhone.openTab('Save');
  await childPhone.tapText('24k gold');
  await childPhone.tapButton('Buy gold');
  await childPhone.getField('Amount').fill('70');
  await childPhone.tapButton('Continue');
  await childPhone.tapButton('Ask my parent');
  await expect(childPhone.getText('Sent to your parent')).toBeVisible();
  await childPhone.tapButton('Done');

  await parentPhone.openTab('Approvals');
  await parentPhone.tapButton('See price');
  await parentPhone.tapButton('Continue');
  await parentPhone.tapButton('Confirm purchase');
  await parentPhone.tapButton('Done');
  await server.operator.settleTrades();

  await expect(parentPhone.getText("You're all caught up")).toBeVisible();
  await expect(childPhone.getValue('24k gold')).toHaveText('0.010 g');
  expect(await child.getBalance()).toBe(27_90);
});

test('selling a whole holding pays the wallet at the sell price', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily({walletBalancePaise: 721_00});
  await new MetalTradeClient(server).completeTrade(
    parent,
    {side: 'buy', milligrams: 100},
    {buyPerGramPaise: 7_000_00, sellPerGramPaise: 6_800_00},
  );
  const phone = await openPhone(parent);
  await phone.openTab('Locker');

  await phone.tapButton('Sell gold');
  await phone.tapButton('Use all 0.100 g');
  await phone.tapButton('Continue');
  await phone.tapButton('Confirm sale');
  await phone.tapButton('Done');
  await server.operator.settleTrades();

  await expect(phone.getValue('24k gold')).toHaveText('0.000 g');
  await phone.openTab('Home');
  await expect(phone.getValue('Wallet balance')).toHaveText('₹680');
});

test('with no fresh price the locker shows grams and pauses trading', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});
  server.clock.advanceTime(QUOTE_LIFETIME_MS);
  const phone = await openPhone(parent);

  await phone.openTab('Locker');

  await expect(phone.getText(/trading is paused$/)).toBeVisible();
  await expect(phone.getValue('24k gold')).toHaveText('0.000 g');
  await expect(phone.getButton('Buy gold')).toBeDisabled();
});
