import {randomUUID} from 'node:crypto';
import {requireSuccess, type ApiClient} from '../../../dev/client/ApiClient';
import {
  addChild,
  addSecondParent,
  createParent,
  signIn,
  type TestMember,
} from '../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../dev/testCredentials';
import {listItems} from '../../../dev/testing/features/accounts';
import {getOpenCardId} from '../../../dev/testing/features/cards';
import {createCashEntry} from '../../../dev/testing/features/cash';
import {saveCard} from '../../../dev/testing/features/wallet';
import type {TestServer} from '../../../dev/testing/testServer';

/** Seven digits, so that no other number in a response equals a wallet balance. */
const WALLET_BALANCE_PAISE = 98_765_43;

async function createResource(client: ApiClient, path: string, body?: object) {
  const {id, requestId, transactionId} = await requireSuccess(
    client.post(path, body),
  );
  return requestId ?? transactionId ?? id;
}

async function createMetalResources(
  parent: TestMember,
  child: TestMember,
  quoteId: string,
) {
  const order = {
    quoteId,
    side: 'buy',
    amountPaise: 14_00,
    childUserId: child.id,
  };
  return {
    trade: await createResource(parent, '/metal/trades', order),
    metalRequest: await createResource(child, '/metal/trades', order),
  };
}

async function createEarningResources(
  parent: TestMember,
  child: TestMember,
  text: string,
) {
  const childUserId = child.id;
  const task = await requireSuccess(
    parent.post('/tasks', {
      childUserId,
      title: text,
      rewardPaise: 20_00,
      repeat: 'daily',
    }),
  );
  const quiz = await requireSuccess(child.get('/quiz/current'));
  // Due at once and above the wallet's balance, so the run is skipped.
  await requireSuccess(
    parent.put('/allowance', {
      childUserId,
      amountPaise: 2_00_000_00,
      weekday: 1,
      enabled: true,
    }),
  );
  const runs = await requireSuccess(
    parent.get(`/allowance-runs?childUserId=${childUserId}`),
  );
  return {
    task: await createResource(child, `/tasks/${task.id}/submit`),
    taskDefinition: task.definitionId,
    allowanceRun: runs.items[0].id,
    moneyRequest: await createResource(child, '/money-requests', {
      amountPaise: 30_00,
      reason: text,
    }),
    quizAttempt: await createResource(child, '/quiz/attempts', {
      quizId: quiz.id,
      answers: [0, 1, 2, 3, 0],
    }),
  };
}

/** Returns the id of a session other than the member's own. */
async function createSecondSession(member: TestMember) {
  await signIn(member.baseUrl, member.phone);
  const sessions = await listItems(member, '/sessions');
  return sessions.find(session => !session.isCurrent).id;
}

/** Adds a child under 13 who owns one resource of each kind. Every free text is `name`. */
export async function addChildWithResources(
  parent: TestMember,
  name: string,
  quoteId: string,
) {
  const child = await addChild(parent, {name, age: 11});
  const childUserId = child.id;
  const idempotencyKey = randomUUID();
  const transfer = await createResource(parent, '/transfers', {
    childUserId,
    amountPaise: 400_00,
    note: name,
  });
  const jar = await createResource(child, '/savings-jars', {goalName: name});
  await requireSuccess(
    child.post(
      `/savings-jars/${jar}/deposits`,
      {amountPaise: 50_00},
      {idempotencyKey},
    ),
  );
  const decline = await createResource(parent, '/dev/card-spends', {
    childUserId,
    amountPaise: 250_00,
    channel: 'online',
    merchantName: name,
  });
  const {account, unreadNotifications, childOverview} = await child.getMe();
  const ids = {
    child: childUserId,
    account: account.id,
    session: await createSecondSession(child),
    notification: unreadNotifications[0].id,
    transfer,
    jar,
    cashEntry: (await createCashEntry(child, {note: name})).id,
    primaryJar: childOverview.savingsJars[0].id,
    idempotencyKey,
    cardPayment: await createResource(parent, '/dev/card-spends', {
      childUserId,
      amountPaise: 25_00,
      channel: 'online',
      merchantName: name,
    }),
    decline,
    limitOverride: await createResource(child, '/limit-overrides', {
      amountPaise: 250_00,
      declinedTransactionId: decline,
    }),
    ...(await createEarningResources(parent, child, name)),
    ...(await createMetalResources(parent, child, quoteId)),
  };
  return {child, ids, identifiers: [name, child.phone, ...Object.values(ids)]};
}

/** Creates the family whose resources the route table names. */
export async function createFixture(server: TestServer) {
  await server.operator.publishPrices();
  await server.operator.publishQuiz();
  const parent = await createParent(server.url);
  const paymentMethod = await saveCard(parent, TEST_CARDS.succeeds, 17_93);
  await parent.setBalance(WALLET_BALANCE_PAISE + 20_00);
  await createResource(parent, '/wallet-withdrawals', {amountPaise: 20_00});
  const [payout] = await listItems(
    server.operations,
    '/operations/bank-payouts',
  );
  const {quoteId} = await requireSuccess(parent.get('/metal/quote?metal=gold'));
  const {child, ids, identifiers} = await addChildWithResources(
    parent,
    'Ishaan',
    quoteId,
  );
  const inviteId = await createResource(parent, '/invites', {
    childName: 'Tara',
    childDob: '2015-01-01',
    hasConsent: true,
  });
  const {id: quizId} = await requireSuccess(child.get('/quiz/current'));
  const cardId = await getOpenCardId(server, child);
  await server.runJobs();
  const secondParent = await addSecondParent(parent);
  return {
    parent,
    secondParent,
    child,
    ids,
    identifiers,
    inviteId,
    quoteId,
    quizId,
    cardId,
    paymentMethodId: paymentMethod.id,
    payoutId: payout.id,
    feedbackId: await createResource(child, '/feedback', {
      topic: 'Question',
      message: 'Hello',
    }),
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
