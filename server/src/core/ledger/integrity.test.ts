import {sql} from 'kysely';
import {getReconciliation} from '../../../../dev/testing/features/accounts';
import {setUpTestServer} from '../../../../dev/testing/testServer';
import {runInLockedFamily} from '../family/locking';
import {listMembers, type Member} from '../family/members';
import {buildMovement} from './movements';
import {createLedgerTransactions, type NewTransaction} from './posting';

const server = setUpTestServer();
let parent: Member;
let child: Member;

beforeEach(async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  const {user} = await family.parent.getMe();
  [parent, child] = await listMembers(server.context.database, [
    user!.familyId,
  ]);
});

function buildTransfer(
  source: Member,
  destination: Member,
  amountPaise: number,
) {
  return buildMovement(source.account, destination.account, {
    kind: 'transfer',
    child,
    amountPaise,
  });
}

function postTransactions(transactions: NewTransaction[]) {
  return runInLockedFamily(server.context, parent.familyId, transaction =>
    createLedgerTransactions(transaction, transactions),
  );
}

describe('posting', () => {
  test('applies every transaction of a batch that shares accounts', async () => {
    await postTransactions([
      buildTransfer(parent, child, 100_00),
      buildTransfer(parent, child, 50_00),
      buildTransfer(child, parent, 120_00),
    ]);

    const members = await listMembers(server.context.database, [
      parent.familyId,
    ]);
    expect(members.map(({account}) => account.balancePaise)).toEqual([
      470_00, 30_00,
    ]);
    expect(await getReconciliation(server)).toMatchObject({isConsistent: true});
  });

  test('rejects a batch whose running balance falls below zero', async () => {
    const batch = [
      buildTransfer(child, parent, 1),
      buildTransfer(parent, child, 1),
    ];

    await expect(postTransactions(batch)).rejects.toThrow('check constraint');
  });

  test('rejects entries that do not sum to zero', async () => {
    const transaction = {
      ...buildTransfer(parent, child, 1),
      entries: [{account: child.account, amountPaise: 1}],
    };

    await expect(postTransactions([transaction])).rejects.toThrow(
      'sum to 1, expected 0',
    );
  });

  test('leaves entries that cannot be updated or deleted', async () => {
    const {database} = server.context;

    await expect(
      database.updateTable('ledgerEntries').set({amountPaise: 1}).execute(),
    ).rejects.toThrow('append-only');
    await expect(
      database.deleteFrom('ledgerEntries').execute(),
    ).rejects.toThrow('append-only');
  });
});

test('the entries cannot be truncated', async () => {
  await expect(
    sql`truncate ledger_transactions cascade`.execute(server.context.database),
  ).rejects.toThrow('append-only');
});
