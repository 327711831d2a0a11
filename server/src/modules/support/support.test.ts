import {randomUUID} from 'node:crypto';
import {SECOND_MS} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {generatePhone, signIn} from '../../../../dev/client/testFamilies';
import {sendConcurrentRequests} from '../../../../dev/testing/concurrentRequests';
import {
  listItems,
  sendTransfer,
} from '../../../../dev/testing/features/accounts';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {setUpTestServer} from '../../../../dev/testing/testServer';
import {getReconciliation} from '../../../tests/support/deployment';

const AGENT = {agentName: 'Nisha'};

const server = setUpTestServer();

let parent;
let child;

beforeEach(async () => {
  ({parent, child} = await server.createFamily({walletBalancePaise: 500_00}));
});

function listAudit() {
  return listItems(server.operations, '/operations/audit-entries');
}

function sendCorrection(fields = {}, options = {}) {
  return server.operations.post(
    '/operations/corrections',
    {
      ...AGENT,
      userId: child.id,
      direction: 'credit',
      amountPaise: 40_00,
      reason: 'Charged twice',
      ...fields,
    },
    options,
  );
}

describe('a lookup', () => {
  test("finds the balances and pending items by a child's number", async () => {
    await sendTransfer({parent, child}, 100_00);
    await new CardEventClient(server).authorizePayment(child, 30_00);
    server.clock.advanceTime(SECOND_MS);
    await child.post('/money-requests', {amountPaise: 20_00, reason: 'Bus'});

    const {body} = await server.operations.post('/operations/family-lookups', {
      ...AGENT,
      phone: child.phone,
    });

    expect(body).toMatchObject({
      walletBalancePaise: 400_00,
      members: [
        {id: parent.id},
        {id: child.id, account: {balancePaise: 70_00}},
      ],
      pendingItems: [
        {kind: 'card_hold', amountPaise: 30_00},
        {kind: 'money_request', amountPaise: 20_00},
      ],
    });
    expect(await listAudit()).toMatchObject([
      {...AGENT, action: 'family_lookup', userId: child.id},
    ]);
  });

  test('of an unknown number is also audited', async () => {
    const {status} = await server.operations.post(
      '/operations/family-lookups',
      {...AGENT, phone: generatePhone()},
    );

    expect(status).toBe(404);
    expect(await listAudit()).toMatchObject([{userId: null}]);
  });
});

describe("changing a parent's number", () => {
  const changePhone = (userId, phone) =>
    server.operations.put(`/operations/parents/${userId}/phone`, {
      ...AGENT,
      phone,
      reason: 'Lost SIM',
    });

  test('signs the old phone out, and opens the account to the new number', async () => {
    const phone = generatePhone();

    await changePhone(parent.id, phone);

    expect((await parent.get('/me')).status).toBe(401);
    expect(
      (await (await signIn(server.url, phone)).get('/me')).body.user.id,
    ).toBe(parent.id);
    expect(await listAudit()).toMatchObject([
      {action: 'phone_recovery', reason: 'Lost SIM'},
    ]);
  });

  test("refuses another member's number, and changes nothing", async () => {
    expect((await changePhone(parent.id, child.phone)).status).toBe(409);
    expect((await parent.get('/me')).status).toBe(200);
  });

  test('refuses a child', async () => {
    expect((await changePhone(child.id, generatePhone())).status).toBe(404);
  });
});

describe('a correction', () => {
  test('moves the balance, tells the family why, and reconciles', async () => {
    await sendCorrection();

    expect(await listItems(child, '/ledger-entries')).toMatchObject([
      {kind: 'correction', balanceAfterPaise: 40_00, note: 'Charged twice'},
    ]);
    expect((await parent.getMe()).unreadNotifications[0]).toMatchObject({
      kind: 'correction_credited',
      values: {reason: 'Charged twice'},
    });
    expect(await listAudit()).toMatchObject([
      {action: 'correction', amountPaise: 40_00},
    ]);
    expect((await getReconciliation(server)).isConsistent).toBe(true);
  });

  test('is posted once for a repeated key', async () => {
    const idempotencyKey = randomUUID();

    await sendConcurrentRequests(3, () => sendCorrection({}, {idempotencyKey}));

    expect(await child.getBalance()).toBe(40_00);
    expect(
      (await sendCorrection({amountPaise: 1_00}, {idempotencyKey})).status,
    ).toBe(409);
  });

  test('cannot overdraw an account', async () => {
    const {body} = await sendCorrection({
      userId: parent.id,
      direction: 'debit',
      amountPaise: 500_01,
    });

    expect(body).toMatchObject({
      code: 'insufficient_balance',
      shortfallPaise: 1,
    });
  });

  test('loses its reason when the child is deleted', async () => {
    await sendCorrection();

    await sendCorrection({direction: 'debit'});
    await requireSuccess(parent.delete(`/children/${child.id}`));

    expect(await listAudit()).toMatchObject([{reason: null}, {reason: null}]);
  });
});

test("a reply reaches only the sender's inbox", async () => {
  const {id} = await requireSuccess(
    child.post('/feedback', {topic: 'Card', message: 'Help'}),
  );

  await server.operations.post(`/operations/feedback/${id}/replies`, {
    ...AGENT,
    message: 'It works now.',
  });

  expect((await child.getMe()).unreadNotifications).toMatchObject([
    {kind: 'feedback_answered', values: {topic: 'Card', note: 'It works now.'}},
  ]);
  expect((await parent.getMe()).unreadNotifications).toMatchObject([
    {kind: 'child_joined'},
  ]);
  expect(await listAudit()).toMatchObject([
    {action: 'feedback_reply', subjectId: id},
  ]);
});
