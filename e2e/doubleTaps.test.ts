import type {Locator} from '@playwright/test';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

/** Stops the app's timers, so the second tap counts as immediate however slow the machine is. */
async function pauseTimers(phone: Phone, button: Locator): Promise<void> {
  await expect(button).toBeEnabled();
  await phone.page.clock.pauseAt(Date.now() + 10_000);
}

test('a double tap on Approve cannot reach the item that moves up', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  await child.post('/money-requests', {amountPaise: 100_00, reason: 'Bus'});
  await child.post('/money-requests', {amountPaise: 100_00, reason: 'Lunch'});
  const phone = await openPhone(parent);
  await phone.openTab('Approvals');
  await pauseTimers(phone, phone.getButton('Approve: Lunch'));

  await phone.tapButton('Approve: Lunch');

  await expect(phone.getButton('Approve: Lunch')).toBeHidden();
  await expect(phone.getButton('Approve: Bus')).toBeDisabled();
});

test('a double tap on Send cannot dismiss the receipt', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});
  const phone = await openPhone(parent);
  await phone.tapButton('Send Money to Kabir');
  await phone.getField('Amount').fill('50');
  await pauseTimers(phone, phone.getButton('Send ₹50'));

  await phone.tapButton('Send ₹50');

  await expect(phone.getButton('Done')).toBeDisabled();
});
