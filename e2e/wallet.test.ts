import {addDays, getIndiaInstant, listDates} from '@potli/common';
import {sendTransfer} from '../dev/testing/features/accounts';
import {
  listRuns,
  saveAllowance,
  WEEKDAYS,
} from '../dev/testing/features/allowances';
import {MONDAY} from '../dev/testing/features/dates';
import {MetalTradeClient} from '../dev/testing/features/metals';
import {createJar, depositIntoJar} from '../dev/testing/features/savings';
import {saveCard} from '../dev/testing/features/wallet';
import {expect, test} from './support/fixtures';
import {addMoney} from './support/flows';

test('an automatic top-up pays eight weeks with no action and no skipped payday', async ({
  server,
  openPhone,
}) => {
  const family = await server.createFamily();
  await saveAllowance(family, {
    amountPaise: 300_00,
    weekday: WEEKDAYS.wednesday,
  });
  await saveCard(family.parent);
  const phone = await openPhone(family.parent);
  await phone.tapButton('Add Money');
  await phone.tapText('Automatic top-up');
  await phone.getField('CVV').fill('123');
  await phone.tapButton('Turn on');
  await expect(phone.getText('₹600 · •••• 1111')).toBeVisible();

  for (const date of listDates(MONDAY, 8 * 7)) {
    await server.runJobs(getIndiaInstant(date, '18:00'));
    await server.runJobs(getIndiaInstant(addDays(date, 1), '06:00'));
  }

  expect((await listRuns(family)).map(run => run.skipReason)).toEqual(
    Array(8).fill(null),
  );
  await phone.goBack();
  await expect(phone.getValue('Balance')).toHaveText('₹2,400');
});

test('Delete Account leads a funded family to its end', async ({
  server,
  openPhone,
}) => {
  const family = await server.createFamily();
  const phone = await openPhone(family.parent);
  await addMoney(phone, '500');
  await expect(phone.getValue('Wallet balance')).toHaveText('₹500');
  await sendTransfer(family, 200_00);
  await depositIntoJar(family.child, await createJar(family.child), 50_00);
  await new MetalTradeClient(server).completeTrade(family.child, {
    side: 'buy',
    milligrams: 10,
  });
  await family.parent.put('/dev/metal-price', {
    metal: 'gold',
    buyPerGramPaise: 9_000_00,
    sellPerGramPaise: 8_210_00,
  });

  await phone.openTab('Settings');
  await phone.tapText('Delete my account');
  await phone.tapText("Delete Kabir's account.");
  await phone.tapText(/^Sell the/);
  await phone.tapButton('Use all 0.010 g');
  await phone.tapButton('Continue');
  await phone.tapButton('Confirm sale');
  await phone.tapButton('Done');
  await server.operator.settleTrades();
  await expect(phone.getText(/^Move the ₹160/)).toBeVisible();
  await phone.tapText(/^Take ₹50 out/);
  await phone.getRadio('₹50').tap();
  await phone.tapButton('Take it out');
  await phone.tapText(/^Move the ₹210/);
  await phone.getRadio('₹210').tap();
  await phone.tapButton('Move to my wallet');
  await phone.tapButton('Yes, move it back');
  await phone.tapButton('Done');
  await phone.tapButton("Delete Kabir's account");
  await phone.tapButton('Yes, delete for good');
  await phone.tapText(/^Take out the ₹510/);
  await phone.getRadio('₹510').tap();
  await phone.tapButton('Continue');
  await expect(phone.getText('Bank transfer')).toBeVisible();
  await phone.tapButton('Yes, take it out');
  await phone.tapButton('Done');
  await expect(phone.getText(/^Wait until the ₹10/)).toBeVisible();
  await server.operator.payBankPayouts();
  await phone.tapButton('Delete my account');
  await phone.tapButton('Yes, delete for good');

  await expect(phone.getButton('Get started')).toBeVisible();
  expect(server.paymentGateway.totalChargedPaise).toBe(0);
});
