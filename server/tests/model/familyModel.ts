import type {Metal} from '@potli/common';
import {
  addChild,
  addSecondParent,
  createChildInvite,
  createParent,
  joinWithoutPhone,
  type TestMember,
} from '../../../dev/client/testFamilies';
import {getOpenCardId} from '../../../dev/testing/features/cards';
import type {TestServer} from '../../../dev/testing/testServer';

// The expected state of one family. The model takes only calendar helpers from
// the product; it restates every rule about money.

interface MemberModel {
  client: TestMember;
  accountId: string;
  balancePaise: number;
  milligrams: Record<Metal, number>;
}

interface ChildModel extends MemberModel {
  needsTradeApproval: boolean;
  cardId: string;
  isFrozen: boolean;
  outstandingPaise: number;
  limits: {
    dailyCapPaise: number;
    perTxnCapPaise: number;
    onlineEnabled: boolean;
    inStoreEnabled: boolean;
  };
  /** The primary jar first. */
  jars: ReturnType<typeof buildJarModel>[];
  /** Card payments and metal purchases, by date. */
  dailySpendPaise: Record<string, number>;
  attemptedQuizId?: string;
}

/** A task, a money request or a quiz reward, which the wallet pays on approval. */
interface ApprovalModel {
  path: string;
  child: ChildModel;
  amountPaise: number;
  isOpen: boolean;
  isSentBack?: boolean;
  date?: string;
}

export function buildJarModel(
  id: string,
  olderJars: {sequence: number}[],
  fields = {},
) {
  const sequence = Math.max(0, ...olderJars.map(jar => jar.sequence)) + 1;
  return {
    id,
    sequence,
    balancePaise: 0,
    targetPaise: null,
    autoDepositPaise: 0,
    ...fields,
  };
}

export function listJarsByAge({jars}: ChildModel) {
  return jars.toSorted((first, second) => first.sequence - second.sequence);
}

async function createChildModel(
  server: TestServer,
  parent: TestMember,
  age: number,
): Promise<ChildModel> {
  // The younger child has no number.
  const client =
    age < 13
      ? await joinWithoutPhone(
          parent,
          (await createChildInvite(parent, {age})).code,
        )
      : await addChild(parent, {age});
  const {account, savingsJars} = (await client.getMe()).childOverview;
  return {
    client,
    accountId: account.id,
    balancePaise: 0,
    milligrams: {gold: 0, silver: 0},
    needsTradeApproval: age < 13,
    cardId: await getOpenCardId(server, client),
    isFrozen: false,
    outstandingPaise: 0,
    limits: {
      dailyCapPaise: 500_00,
      perTxnCapPaise: 200_00,
      onlineEnabled: true,
      inStoreEnabled: true,
    },
    jars: [buildJarModel(savingsJars[0].id, [])],
    dailySpendPaise: {},
  };
}

export async function createFamilyModel(server: TestServer) {
  const client = await createParent(server.url);
  const {user, account} = await client.getMe();
  const parent: MemberModel = {
    client,
    accountId: account.id,
    balancePaise: 0,
    milligrams: {gold: 0, silver: 0},
  };
  return {
    server,
    id: user.familyId,
    /** The wallet, with the client and the holdings of the parent who acts. */
    parent,
    otherParent: {
      client: await addSecondParent(client),
      milligrams: {gold: 0, silver: 0},
    },
    children: [
      await createChildModel(server, client, 15),
      await createChildModel(server, client, 10),
    ],
    pendingTopups: [],
    creditedAutoTopupIds: new Set(),
    approvals: [] as ApprovalModel[],
    /** The oldest rule first. */
    allowances: [],
    skippedRuns: [],
    dailyTasks: [],
    editedTask: undefined,
    unsubmittedTasks: [],
    cardPayments: [],
    trades: [],
    metalRequests: [],
    acknowledgedWrites: [],
  };
}

export type FamilyModel = Awaited<ReturnType<typeof createFamilyModel>>;

export function moveMoney(
  source: {balancePaise: number},
  destination: {balancePaise: number},
  amountPaise: number,
) {
  source.balancePaise -= amountPaise;
  destination.balancePaise += amountPaise;
}

export function getBalanceRefusal(
  source: {balancePaise: number},
  amountPaise: number,
) {
  return amountPaise > source.balancePaise ? 'insufficient_balance' : null;
}

export function getRequestCountRefusal(family: FamilyModel, child: ChildModel) {
  const moneyRequests = family.approvals.filter(({path}) =>
    path.startsWith('/money-requests'),
  );
  const openRequests = [...moneyRequests, ...family.metalRequests].filter(
    request => request.isOpen && request.child === child,
  );
  return openRequests.length >= 5 ? 'count_limit_reached' : null;
}

export function addDailySpend(
  child: ChildModel,
  date: string,
  amountPaise: number,
) {
  child.dailySpendPaise[date] =
    (child.dailySpendPaise[date] ?? 0) + amountPaise;
}

/** `channel` is omitted for a metal purchase. */
export function getSpendingRefusal(
  child: ChildModel,
  date: string,
  amountPaise: number,
  channel?: string,
  hasOverride = false,
) {
  const {limits} = child;
  const checks = {
    account_frozen: child.isFrozen,
    online_disabled: channel === 'online' && !limits.onlineEnabled,
    in_store_disabled: channel === 'in_store' && !limits.inStoreEnabled,
    card_suspended: child.outstandingPaise > 0,
    over_per_payment_limit: !hasOverride && amountPaise > limits.perTxnCapPaise,
    over_daily_limit:
      !hasOverride &&
      (child.dailySpendPaise[date] ?? 0) + amountPaise > limits.dailyCapPaise,
    insufficient_balance: amountPaise > child.balancePaise,
  };
  return Object.keys(checks).find(code => checks[code]) ?? null;
}
