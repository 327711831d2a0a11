import {requireSuccess} from '../dev/client/ApiClient';
import {expect, test} from './support/fixtures';

test("a swipe to the right approves a child's request for money", async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  const parentPhone = await openPhone(parent);
  const childPhone = await openPhone(child);
  await parentPhone.openTab('Approvals');
  await childPhone.tapButton('Ask for money');
  await childPhone.getField('Amount').fill('80');
  await childPhone.getField("What's it for?").fill('Geometry box');
  await childPhone.tapButton('Ask Priya');

  await parentPhone.swipeText('Geometry box', 'right');

  await expect(parentPhone.getText("You're all caught up")).toBeVisible();
  await expect(childPhone.getValue('Your balance')).toHaveText('₹80');
});

test('a swipe to the left rejects a request, and the child reads the reason', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
  });
  await requireSuccess(
    child.post('/money-requests', {amountPaise: 80_00, reason: 'Game skin'}),
  );
  const parentPhone = await openPhone(parent);
  const childPhone = await openPhone(child);
  await parentPhone.openTab('Approvals');
  await childPhone.openInbox();

  await parentPhone.swipeText('Game skin', 'left');
  await parentPhone.getField('Reason (optional)').fill('After your exams');
  await parentPhone.tapButton('Reject and tell them');

  await expect(
    childPhone
      .getValue('Your request for ₹80 for “Game skin” was declined')
      .first(),
  ).toContainText('After your exams');
  expect(await child.getBalance()).toBe(0);
});
