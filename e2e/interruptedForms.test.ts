import type {Route} from '@playwright/test';
import {DEFAULT_LIMITS} from '@potli/common';
import type {Phone} from './support/Phone';
import {expect, test} from './support/fixtures';
import {openChildDetail, sendMoney} from './support/flows';

/** Holds the requests to `url`. The returned function waits for the first one. */
async function holdRequests(
  phone: Phone,
  url: string,
): Promise<() => Promise<Route>> {
  const routes: Route[] = [];
  await phone.page.route(url, route => void routes.push(route));
  return async () => {
    await expect.poll(() => routes.length).toBeGreaterThan(0);
    return routes[0];
  };
}

async function openLimits(phone: Phone): Promise<void> {
  await openChildDetail(phone);
  await phone.tapText('Spending limits');
}

test('going back during a save that gets no answer says that it may have gone through', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily();
  const phone = await openPhone(parent);
  await openLimits(phone);
  await phone.getSwitch('Online payments').tap();
  const getHeldRequest = await holdRequests(phone, '**/limits');
  await phone.tapButton('Save');
  const request = await getHeldRequest();

  await phone.goBack();
  await request.abort();

  await expect(phone.getText(/this may have gone through/)).toBeVisible();
});

test("saving limits keeps another phone's change to a field that was not edited", async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily();
  const phone = await openPhone(parent);
  await openLimits(phone);
  await phone.getField('Daily limit').fill('300');
  await parent.put('/limits', {
    ...DEFAULT_LIMITS,
    childUserId: child.id,
    onlineEnabled: false,
  });
  await expect(phone.getSwitch('Online payments')).not.toBeChecked();

  await phone.tapButton('Save');

  await expect(
    phone.getText('₹300 a day · ₹200 a payment · online off'),
  ).toBeVisible();
});

test('a task whose response is lost is created once', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily();
  const phone = await openPhone(parent);
  await openChildDetail(phone);
  await phone.tapButton('New Task');
  await phone.getRadio('Make your bed').tap();
  await phone.page.route(
    '**/tasks',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await phone.tapButton('Save task');

  await expect(phone.getButton('Save task')).toBeHidden();
  expect((await child.get('/tasks')).body).toMatchObject({
    items: [{title: 'Make your bed'}],
  });
});

test('a transfer whose screen is left shows as pending, and then its receipt', async ({
  server,
  openPhone,
}) => {
  const {parent} = await server.createFamily({walletBalancePaise: 500_00});
  const phone = await openPhone(parent);
  const getHeldRequest = await holdRequests(phone, '**/transfers');
  await sendMoney(phone, '200');
  const request = await getHeldRequest();

  await phone.goBack();
  await expect(
    phone.getText('Pending: checking your ₹200 transfer to Kabir…'),
  ).toBeVisible();
  await request.continue();

  await expect(phone.getText('₹200 sent to Kabir')).toBeVisible();
});

test('correcting an amount removes the refusal of the previous one', async ({
  server,
  openPhone,
}) => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  const phone = await openPhone(child);
  await phone.openTab('Save');
  await phone.tapText('24k gold');
  await phone.tapButton('Buy gold');
  await phone.getField('Amount').fill('100');
  await expect(phone.getText(/the balance is ₹3 short/)).toBeVisible();

  await phone.getField('Amount').fill('70');

  await expect(phone.getText(/the balance is ₹3 short/)).toBeHidden();
});
