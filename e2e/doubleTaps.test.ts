import type {Locator} from '@playwright/test';
import {SECOND_MS} from '@potli/common';
import type {TestFamily} from '../dev/client/testFamilies';
import {listApprovals} from '../dev/testing/features/accounts';
import {createTask} from '../dev/testing/features/tasks';
import {Phone} from './support/Phone';
import {expect, test} from './support/fixtures';

/** Taps the centre of `button`, waits until `outcome` shows, and taps the same point again. */
async function tapTwice(
  phone: Phone,
  button: Locator,
  outcome: Locator,
): Promise<void> {
  await button.tap({trial: true});
  const {x, y, width, height} = await button.boundingBox();
  await button.tap();
  await outcome.waitFor();
  await phone.page.touchscreen.tap(x + width / 2, y + height / 2);
}

test.describe('with two requests', () => {
  let family: TestFamily;
  let phone: Phone;

  test.beforeEach(async ({server, openPhone}) => {
    family = await server.createFamily({walletBalancePaise: 500_00});
    await family.child.post('/money-requests', {
      amountPaise: 100_00,
      reason: 'Bus',
    });
    server.clock.advanceTime(SECOND_MS);
    await family.child.post('/money-requests', {
      amountPaise: 100_00,
      reason: 'Lunch',
    });
    phone = await openPhone(family.parent);
    await phone.openTab('Approvals');
  });

  test('a double tap on Approve pays one', async () => {
    await tapTwice(
      phone,
      phone.getButton('Approve: Lunch'),
      phone.getTab('Approvals, 1 waiting'),
    );

    await expect(phone.getButton('Approve: Bus')).toBeEnabled();
    expect(await family.child.getBalance()).toBe(100_00);
  });

  test('a swiped row keeps the next row where it is', async () => {
    const expectedBox = await phone.getButton('Approve: Bus').boundingBox();

    await phone.swipeText('Lunch', 'right');

    await phone.getTab('Approvals, 1 waiting').waitFor();
    expect(await phone.getButton('Approve: Bus').boundingBox()).toEqual(
      expectedBox,
    );
  });

  test('a request that arrives moves no row', async () => {
    const expectedBox = await phone.getButton('Approve: Bus').boundingBox();

    await family.child.post('/money-requests', {
      amountPaise: 100_00,
      reason: 'Film',
    });

    await phone.getButton('Approve: Film').waitFor();
    expect(await phone.getButton('Approve: Bus').boundingBox()).toEqual(
      expectedBox,
    );
  });
});

test('a double tap on Done submits one task', async ({server, openPhone}) => {
  const family = await server.createFamily();
  await createTask(family, {title: 'Read'});
  await createTask(family, {title: 'Sweep'});
  const phone = await openPhone(family.child);

  await tapTwice(
    phone,
    phone.getButton('Done: Read'),
    phone.getText(/Submitted/),
  );

  await expect(phone.getButton('Done: Sweep')).toBeEnabled();
  expect(await listApprovals(family.parent)).toHaveLength(1);
});

test('a double tap on Send cannot dismiss the receipt', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  const phone = await openPhone(parent);
  await phone.tapButton('Send Money to Kabir');
  await phone.getField('Amount').fill('50');
  const receiptTitle = phone.getText('₹50 sent to Kabir');

  await tapTwice(phone, phone.getButton('Send ₹50'), receiptTitle);

  expect(await child.getBalance()).toBe(50_00);
  await expect(receiptTitle).toBeVisible();
});
