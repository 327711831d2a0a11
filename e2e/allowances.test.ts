import {saveAllowance, WEEKDAYS} from '../dev/testing/features/allowances';
import type {Phone} from './support/Phone';
import {expect, test} from './support/fixtures';
import {payByCard} from './support/flows';

const SKIPPED_MESSAGE = "Kabir's ₹100 pocket money was skipped on Mon, 1 Mar";

async function fillMondayAllowance(phone: Phone): Promise<void> {
  await phone.tapButton('Set up weekly pocket money');
  await phone.getField('Amount each week').fill('100');
  await phone.getRadio('Mon').tap();
}

test.describe('before 06:00', () => {
  test.use({startTime: '2027-03-01T05:00:00+05:30'});

  test("check 5: today's run is skipped at 06:00 when the wallet is short", async ({
    server,
    openPhone,
  }) => {
    const {parent} = await server.createFamily({walletBalancePaise: 50_00});
    const phone = await openPhone(parent);
    await fillMondayAllowance(phone);
    await phone.tapButton('Save');
    await expect(
      phone.getText('₹100 pocket money on Mon, 1 Mar'),
    ).toBeVisible();

    await server.runJobs('2027-03-01T06:00:00+05:30');

    await expect(
      phone.getText('₹100 pocket money on Mon, 8 Mar'),
    ).toBeVisible();
    await expect(phone.getValue('Wallet balance')).toHaveText('₹50');
    await phone.openInbox();
    await expect(phone.getButton(/was skipped/)).toContainText(SKIPPED_MESSAGE);
  });
});

test.describe('after 06:00', () => {
  test("check 5: today's run is skipped on saving when the wallet is short", async ({
    server,
    openPhone,
  }) => {
    const {parent} = await server.createFamily({walletBalancePaise: 50_00});
    const phone = await openPhone(parent);
    await fillMondayAllowance(phone);
    await expect(phone.getText(/Today's will be skipped/)).toBeVisible();

    await phone.tapButton('Save');

    await expect(
      phone.getText('₹100 pocket money on Mon, 8 Mar'),
    ).toBeVisible();
    await expect(phone.getValue('Wallet balance')).toHaveText('₹50');
    await phone.openInbox();
    await expect(phone.getButton(/was skipped/)).toContainText(SKIPPED_MESSAGE);
  });
});

test('"Pay now" pays a skipped run', async ({server, openPhone}) => {
  const family = await server.createFamily();
  await saveAllowance(family, {amountPaise: 100_00, weekday: WEEKDAYS.monday});
  await family.parent.setBalance(500_00);
  const parentPhone = await openPhone(family.parent);
  const childPhone = await openPhone(family.child);
  await expect(parentPhone.getText(SKIPPED_MESSAGE)).toBeVisible();

  await parentPhone.tapButton('Pay now');

  await expect(childPhone.getValue('Your balance')).toHaveText('₹100');
  await expect(parentPhone.getValue('Wallet balance')).toHaveText('₹400');
  await expect(parentPhone.getText(SKIPPED_MESSAGE)).toBeHidden();
});

test('skipped runs and the next payday share one figure, and its top-up leads to paying them all', async ({
  server,
  openPhone,
}) => {
  const family = await server.createFamily({walletBalancePaise: 50_00});
  await saveAllowance(family, {weekday: WEEKDAYS.monday});
  await server.runJobs('2027-03-22T06:00:00+05:30');
  const phone = await openPhone(family.parent);
  await expect(
    phone.getText(/^4 paydays were skipped, ₹400 in all/),
  ).toBeVisible();

  await phone.tapButton('Add ₹450');
  await payByCard(phone);
  await phone.tapButton('Pay all ₹400');

  await expect.poll(() => family.child.getBalance()).toBe(400_00);
});
