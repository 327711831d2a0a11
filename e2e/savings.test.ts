import {DEFAULT_LIMITS, getIndiaInstant} from '@potli/common';
import {getChildOverview} from '../dev/testing/features/accounts';
import {saveAllowance} from '../dev/testing/features/allowances';
import {CardEventClient} from '../dev/testing/features/cards';
import {NEXT_TUESDAY, TUESDAY} from '../dev/testing/features/dates';
import {createTask} from '../dev/testing/features/tasks';
import {expect, test} from './support/fixtures';
import {openChildDetail} from './support/flows';

test("a goal is saved from tasks, paydays and a parent's part, and ends in a ₹2,499 card payment", async ({
  server,
  openPhone,
}) => {
  const family = await server.createFamily({walletBalancePaise: 5_000_00});
  await saveAllowance(family, {amountPaise: 1_000_00});
  await createTask(family, {
    title: 'Wash the car',
    rewardPaise: 200_00,
    repeat: 'once',
  });
  const [parentPhone, childPhone] = await Promise.all([
    openPhone(family.parent),
    openPhone(family.child),
  ]);

  await childPhone.tapText('Pick a goal to save for');
  await childPhone.getField('What is it for?').fill('Headphones');
  await childPhone.getField('Target (optional)').fill('2499');
  await childPhone.tapButton('Save jar');
  await childPhone.tapButton(/done: Wash the car/i);
  await parentPhone.openTab('Approvals');
  await parentPhone.tapButton('Approve: Wash the car');
  await childPhone.tapButton('Save ₹100');
  await childPhone.tapText('Headphones');
  await childPhone.tapText('Save every payday');
  await childPhone.getField('Amount').fill('950');
  await childPhone.tapButton('Save');
  await expect(childPhone.getText(/full on 16\sMar 2027/)).toBeVisible();

  await parentPhone.openTab('Home');
  await openChildDetail(parentPhone);
  await parentPhone.tapText('Headphones');
  await parentPhone.tapText('Chip in');
  await parentPhone.getField('Amount').fill('500');
  await parentPhone.tapButton('Save');
  await expect(childPhone.getText(/full on 9\sMar 2027/)).toBeVisible();

  await server.runJobs(getIndiaInstant(TUESDAY, '06:00'));
  await server.runJobs(getIndiaInstant(NEXT_TUESDAY, '06:00'));
  await childPhone.tapButton('Buy it');
  await childPhone.tapButton('Ask Priya');
  await parentPhone.restartApp();
  await parentPhone.tapButton('Allow once: Kabir wants to pay ₹2,499');
  await expect(childPhone.getText('Goal achieved!')).toBeVisible();
  const payment = await new CardEventClient(server).makePayment(
    family.child,
    2_499_00,
  );

  expect(payment.status).toBe('posted');
  expect(await getChildOverview(family)).toMatchObject({
    limits: DEFAULT_LIMITS,
    account: {balancePaise: 201_00},
  });
});
