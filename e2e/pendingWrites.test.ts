import type {Route} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {sendMoney} from './support/flows';

const TRANSFER_URL = '**/transfers';
const RESOLUTION_URL = '**/idempotency-keys/*/resolve';

test('a transfer whose response is lost shows its receipt after a restart, and is sent once', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  const phone = await openPhone(parent);
  await phone.page.route(TRANSFER_URL, async route => {
    await route.fetch();
    await route.abort();
  });
  await phone.page.route(RESOLUTION_URL, route => route.abort());
  await sendMoney(phone, '200');
  const pendingBanner = phone.getText(
    'Pending: checking your ₹200 transfer to Kabir…',
  );
  await expect(pendingBanner).toBeVisible();

  await phone.restartApp();
  await expect(pendingBanner).toBeVisible();
  await phone.page.unroute(RESOLUTION_URL);

  await expect(phone.getText('₹200 sent to Kabir')).toBeVisible();
  expect(await child.getBalance()).toBe(200_00);
});

test('a transfer that never reaches the server is reported as not sent', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  const phone = await openPhone(parent);
  await phone.page.route(TRANSFER_URL, route => route.abort());

  await sendMoney(phone, '200');

  await expect(phone.getText(/Nothing was sent/)).toBeVisible();
  await expect(phone.getButton('Send ₹200')).toBeEnabled();
  expect(await child.getBalance()).toBe(0);
});

test('a double tap sends once', async ({server, openPhone}) => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  const phone = await openPhone(parent);
  await phone.tapButton('Send Money to Kabir');
  await phone.getField('Amount').fill('200');
  // Holding the requests keeps the form on screen for the second tap.
  const heldRoutes: Route[] = [];
  await phone.page.route(TRANSFER_URL, route => void heldRoutes.push(route));

  await phone.getButton('Send ₹200').dblclick();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await Promise.all(heldRoutes.map(route => route.continue()));

  await expect(phone.getText('₹200 sent to Kabir')).toBeVisible();
  expect(heldRoutes).toHaveLength(1);
  expect(await child.getBalance()).toBe(200_00);
});
