import {randomUUID} from 'node:crypto';
import {DAY_MS, type MoneyRequest} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  addChild,
  createParent,
  signIn,
  type TestMember,
} from '../../../../dev/client/testFamilies';
import {listTablesContaining} from '../../../../dev/testing/databaseSearch';
import {getReconciliation} from '../../../../dev/testing/features/accounts';
import {
  saveAllowance,
  WEEKDAYS,
} from '../../../../dev/testing/features/allowances';
import {
  createJar,
  depositIntoJar,
  withdrawFromJar,
} from '../../../../dev/testing/features/savings';
import {
  approveTask,
  createSubmittedTask,
  createTask,
  rejectTask,
  submitTask,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

/** Types `text` into every free-text field. Needs ₹30 in the wallet, and returns it there. */
async function createHistory(
  parent: TestMember,
  child: TestMember,
  text: string,
) {
  const childUserId = child.id;
  const amountPaise = 10_00;
  await requireSuccess(
    parent.post('/transfers', {childUserId, amountPaise, note: text}),
  );

  const request = await requireSuccess(
    child.post<MoneyRequest>('/money-requests', {amountPaise, reason: text}),
  );
  await requireSuccess(parent.post(`/money-requests/${request.id}/approve`));

  const family = {parent, child};
  const task = await createSubmittedTask(family, {
    title: text,
    rewardPaise: amountPaise,
  });
  await rejectTask(family, task, text);
  await submitTask(family, task);
  await approveTask(family, task);
  const jar = await createJar(child, {goalName: text});
  await depositIntoJar(child, jar, amountPaise);
  await withdrawFromJar(parent, jar, amountPaise);
  await requireSuccess(
    child.post('/feedback', {topic: 'Other', message: text}),
  );
  await requireSuccess(
    parent.post('/return-transfers', {
      childUserId,
      amountPaise: 30_00,
      note: text,
    }),
  );
}

async function listPersonalData(member: TestMember) {
  const {user} = await member.getMe();
  return [user!.name, user!.dob, member.phone.slice(-10)];
}

async function listTablesContainingAny(texts: string[]) {
  const tableNames = await Promise.all(
    texts.map(text => listTablesContaining(server.context.database, text)),
  );
  return tableNames.flat();
}

describe('deleting a child', () => {
  test("revokes the child's sessions", async () => {
    const {parent, child} = await server.createFamily();

    await parent.delete(`/children/${child.id}`);

    expect((await child.get('/me')).status).toBe(401);
  });

  test('erases the name, phone and date of birth from every table', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 30_00,
    });
    const personalData = await listPersonalData(child);
    await createHistory(parent, child, "Kabir's bicycle");

    await requireSuccess(parent.delete(`/children/${child.id}`));

    expect(await listTablesContainingAny(personalData)).toEqual([]);
  });

  test('erases the previous number of a re-invited child', async () => {
    const {parent, child} = await server.createFamily();
    const personalData = await listPersonalData(child);
    await requireSuccess(parent.post(`/children/${child.id}/reinvite`));

    await requireSuccess(parent.delete(`/children/${child.id}`));

    expect(await listTablesContainingAny(personalData)).toEqual([]);
  });

  test("erases the child's unused invites and keeps a twin's", async () => {
    const {parent, child} = await server.createFamily();
    const childDob = (await child.getMe()).user?.dob;
    for (const childName of ['kabir', 'Tara']) {
      await requireSuccess(
        parent.post('/invites', {childName, childDob, hasConsent: true}),
      );
    }

    await requireSuccess(parent.delete(`/children/${child.id}`));

    expect((await parent.getMe()).parentOverview?.invites).toMatchObject([
      {childName: 'Tara'},
    ]);
  });

  test("keeps a sibling's data", async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 30_00,
    });
    await createHistory(
      parent,
      await addChild(parent, {name: 'Tara'}),
      'Telescope',
    );
    const tableNames = await listTablesContainingAny(['Telescope']);

    await requireSuccess(parent.delete(`/children/${child.id}`));

    expect(tableNames).toEqual(
      expect.arrayContaining(['idempotency_records', 'ledger_transactions']),
    );
    expect(await listTablesContainingAny(['Telescope'])).toEqual(tableNames);
  });

  test('keeps the amounts in the ledger', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 30_00,
    });
    await createHistory(parent, child, 'Bicycle');

    await requireSuccess(parent.delete(`/children/${child.id}`));

    expect((await parent.get('/ledger-entries')).body).toMatchObject({
      items: [
        {kind: 'transfer', amountPaise: 30_00, counterpartyName: null},
        {kind: 'reward', amountPaise: -10_00},
        {kind: 'transfer', amountPaise: -10_00},
        {kind: 'transfer', amountPaise: -10_00},
        {kind: 'topup', amountPaise: 30_00},
      ],
    });
    expect(await getReconciliation(server)).toMatchObject({isConsistent: true});
  });

  test("keeps the result of the parent's idempotency keys", async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 10_00,
    });
    const idempotencyKey = randomUUID();
    const request = await requireSuccess(
      child.post<MoneyRequest>('/money-requests', {
        amountPaise: 10_00,
        reason: 'Bus',
      }),
    );
    await parent.post(`/money-requests/${request.id}/approve`, undefined, {
      idempotencyKey,
    });
    await child.setBalance(0);

    await requireSuccess(parent.delete(`/children/${child.id}`));

    expect(
      (await parent.post(`/idempotency-keys/${idempotencyKey}/resolve`)).body,
    ).toEqual({
      status: 'completed',
      response: {
        statusCode: 200,
        body: {...request, status: 'approved', reason: ''},
      },
    });
  });

  test('ends the allowance, tasks, requests and skipped runs', async () => {
    const {parent, child} = await server.createFamily();
    await saveAllowance({parent, child}, {weekday: WEEKDAYS.monday});
    await createTask({parent, child}, {title: 'Dishes'});
    await requireSuccess(
      child.post('/money-requests', {amountPaise: 10_00, reason: 'Bus'}),
    );

    await requireSuccess(parent.delete(`/children/${child.id}`));
    await parent.setBalance(500_00);
    server.clock.advanceTime(7 * DAY_MS);
    await server.runJobs();

    expect(await parent.getMe()).toMatchObject({
      account: {balancePaise: 500_00},
      parentOverview: {
        children: [],
        approvalCount: 0,
        skippedAllowanceRuns: [],
      },
      unreadNotifications: [],
    });
    expect(await listTablesContainingAny(['Dishes'])).toEqual([]);
  });
});

describe('deleting a parent', () => {
  test('revokes every session', async () => {
    const parent = await createParent(server.url);
    const otherDevice = await signIn(server.url, parent.phone);

    await parent.delete('/me');

    expect((await parent.get('/me')).status).toBe(401);
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  test('erases the name, phone and date of birth from every table', async () => {
    const {parent, child} = await server.createFamily({
      walletBalancePaise: 30_00,
    });
    const personalData = await listPersonalData(parent);
    await createHistory(parent, child, 'Gift for Priya');
    await requireSuccess(
      parent.post('/feedback', {
        topic: 'Other',
        message: `Priya, ${parent.phone}`,
      }),
    );
    await requireSuccess(parent.delete(`/children/${child.id}`));
    await parent.setBalance(0);

    await requireSuccess(parent.delete('/me'));

    expect(await listTablesContainingAny(personalData)).toEqual([]);
  });

  test('erases open invites', async () => {
    const parent = await createParent(server.url);
    await requireSuccess(
      parent.post('/invites', {
        childName: 'Kabir',
        childDob: '2013-05-20',
        hasConsent: true,
      }),
    );

    await requireSuccess(parent.delete('/me'));

    expect(await listTablesContainingAny(['Kabir', '2013-05-20'])).toEqual([]);
  });

  test('lets the number start a family with no history', async () => {
    const parent = await createParent(server.url);
    await parent.setBalance(10_00);
    await parent.setBalance(0);
    await requireSuccess(parent.delete('/me'));

    const newParent = await createParent(server.url, {phone: parent.phone});

    expect((await newParent.get('/ledger-entries')).body).toMatchObject({
      items: [],
    });
  });
});
