import {createSubmittedTask, createTask} from '../dev/testing/features/tasks';
import type {Phone} from './support/Phone';
import {expect, test} from './support/fixtures';
import {openChildDetail} from './support/flows';

const TITLE = 'Walk the dog';

async function addTask(
  phone: Phone,
  rupees: string,
  repeat: 'Once' | 'Every day',
): Promise<void> {
  await openChildDetail(phone);
  await phone.tapButton('New Task');
  await phone.getField('What needs doing?').fill(TITLE);
  await phone.getField('Reward').fill(rupees);
  await phone.getRadio(repeat).tap();
  await phone.tapButton('Save task');
}

/** The parent sets the task, the child submits it, and the parent approves it. */
async function completeTask(
  parentPhone: Phone,
  childPhone: Phone,
  rupees: string,
  repeat: 'Once' | 'Every day',
): Promise<void> {
  await addTask(parentPhone, rupees, repeat);
  await childPhone.tapButton(`Done: ${TITLE}`);
  await parentPhone.tapButton('1 waiting for your OK');
  await parentPhone.tapButton(`Approve: ${TITLE}`);
}

test.describe('check 8: an approved daily task', () => {
  let childPhone: Phone;

  test.beforeEach(async ({server, openPhone}) => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 500_00,
    });
    childPhone = await openPhone(child);
    await completeTask(await openPhone(parent), childPhone, '20', 'Every day');
  });

  test('pays ₹20', async () => {
    await expect(childPhone.getValue('Your balance')).toHaveText('₹20');
  });

  test('is open again the next day', async ({server}) => {
    await expect(childPhone.getText('All done for today!')).toBeVisible();

    await server.runJobs('2027-03-02T00:00:00+05:30');

    await expect(childPhone.getButton(`Done: ${TITLE}`)).toBeEnabled();
  });
});

test.describe("saving part of a task's reward", () => {
  let parentPhone: Phone;
  let childPhone: Phone;

  test.beforeEach(async ({server, openPhone}) => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 500_00,
    });
    parentPhone = await openPhone(parent);
    childPhone = await openPhone(child);
    await childPhone.tapText('Pick a goal to save for');
    await childPhone.getField('What is it for?').fill('Cricket ball');
    await childPhone.getField('Target (optional)').fill('50');
    await childPhone.tapButton('Save jar');
    await expect(childPhone.getText(/₹0 of ₹50/)).toBeVisible();
    await completeTask(parentPhone, childPhone, '100', 'Once');
    await childPhone.tapButton('Save ₹50');
  });

  test("reaches the child's goal", async () => {
    await expect(childPhone.getButton(/Goal reached!/)).toContainText(
      '₹50 of ₹50',
    );
    await expect(childPhone.getValue('Your balance')).toHaveText('₹50');
  });

  test('tells the parent that the goal is reached', async () => {
    await parentPhone.openInbox();

    await expect(
      parentPhone.getButton(/^Kabir reached the goal “Cricket ball”!/),
    ).toBeVisible();
  });
});

test('a swipe to the left sends a submitted task back with a reason', async ({
  server,
  openPhone,
}) => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  await createSubmittedTask(family, {title: TITLE});
  const parentPhone = await openPhone(family.parent);
  const childPhone = await openPhone(family.child);
  await parentPhone.openTab('Approvals');

  await parentPhone.swipeText(TITLE, 'left');
  await parentPhone.getField('Reason').fill('Once more round the park');
  await parentPhone.tapButton('Reject and tell them');

  await expect(
    childPhone.getText('Sent back: Once more round the park'),
  ).toBeVisible();
  await expect(childPhone.getButton(`Resend: ${TITLE}`)).toBeEnabled();
});

test('a swipe to the left deletes a task from both phones', async ({
  server,
  openPhone,
}) => {
  const family = await server.createFamily();
  await createTask(family, {title: TITLE});
  const parentPhone = await openPhone(family.parent);
  const childPhone = await openPhone(family.child);
  await openChildDetail(parentPhone);
  await parentPhone.tapButton('Manage: Tasks');
  await expect(parentPhone.getButton(`Delete ${TITLE}`)).toBeVisible();

  await parentPhone.swipeText(TITLE, 'left');
  await parentPhone.tapButton('Yes, delete it');

  await expect(parentPhone.getText('No tasks yet')).toBeVisible();
  await expect(childPhone.getText('Nothing more is due today.')).toBeVisible();
});
