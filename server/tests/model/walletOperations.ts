import {randomUUID} from 'node:crypto';
import {sumBy} from '@potli/common';
import fc from 'fast-check';
import {requireSuccess} from '../../../dev/client/ApiClient';
import {addSecondParent} from '../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../dev/testCredentials';
import {getBalanceRefusal, moveMoney, type FamilyModel} from './familyModel';
import {
  amountArbitrary,
  childIndexArbitrary,
  defineOperation,
  expectOutcome,
  indexArbitrary,
  mostlyTrueArbitrary,
  postMoneyWrite,
  resolveAmount,
} from './operation';

async function topUpWallet(family: FamilyModel, {amountPaise, cardName}) {
  const {parent} = family;
  await postMoneyWrite(
    family,
    parent.client,
    '/topups',
    {amountPaise, card: TEST_CARDS[cardName]},
    cardName === 'fails' ? 'payment_failed' : null,
  );
  if (cardName === 'succeeds') {
    parent.balancePaise += amountPaise;
  } else if (cardName === 'timesOut') {
    family.pendingTopups.push({
      amountPaise,
      createdAt: family.server.clock.getTime(),
    });
  }
}

async function transferMoney(
  family: FamilyModel,
  {childIndex, amount, isToChild},
) {
  const {parent} = family;
  const child = family.children[childIndex];
  const [source, destination] = isToChild ? [parent, child] : [child, parent];
  const amountPaise = resolveAmount(amount, source.balancePaise);
  const transfer = await postMoneyWrite(
    family,
    parent.client,
    isToChild ? '/transfers' : '/return-transfers',
    {childUserId: child.client.id, amountPaise},
    getBalanceRefusal(source, amountPaise),
  );
  if (transfer) {
    moveMoney(source, destination, amountPaise);
  }
}

async function correctBalance(
  family: FamilyModel,
  {memberIndex, amount, isCredit},
) {
  const member = [family.parent, ...family.children][memberIndex];
  const amountPaise = resolveAmount(amount, member.balancePaise);
  const response = await family.server.operations.post(
    '/operations/corrections',
    {
      agentName: 'Nisha',
      reason: 'Correction',
      userId: member.client.id,
      amountPaise,
      direction: isCredit ? 'credit' : 'debit',
    },
  );
  expectOutcome(
    response,
    isCredit ? null : getBalanceRefusal(member, amountPaise),
  );
  if (response.status === 200) {
    member.balancePaise += isCredit ? amountPaise : -amountPaise;
  }
}

async function transferWithCancelledKey(
  {parent, children}: FamilyModel,
  {childIndex},
) {
  const idempotencyKey = randomUUID();
  await parent.client.post(`/idempotency-keys/${idempotencyKey}/resolve`);
  const response = await parent.client.post(
    '/transfers',
    {childUserId: children[childIndex].client.id, amountPaise: 1},
    {idempotencyKey},
  );
  expectOutcome(response, 'idempotency_key_cancelled');
}

async function replayWrite({acknowledgedWrites}: FamilyModel, {index}) {
  const write = acknowledgedWrites[index % acknowledgedWrites.length];
  if (!write) {
    return 'skipped';
  }
  const {body} = await write.sendRequest();
  // A write that was pending may have ended since.
  expect(body).toMatchObject(
    ['/topups', '/wallet-withdrawals'].includes(write.path)
      ? {id: write.body.id}
      : write.body,
  );
}

function switchActingParent(family: FamilyModel) {
  const {client, milligrams} = family.parent;
  Object.assign(family.parent, family.otherParent);
  family.otherParent = {client, milligrams};
}

/** The other parent deletes their account, and a new one joins. */
async function replaceOtherParent(family: FamilyModel) {
  const {parent, otherParent} = family;
  await requireSuccess(otherParent.client.delete('/me'));
  parent.milligrams.gold += otherParent.milligrams.gold;
  parent.milligrams.silver += otherParent.milligrams.silver;
  for (const trade of family.trades.filter(
    ({holdings}) => holdings === otherParent.milligrams,
  )) {
    trade.holdings = parent.milligrams;
  }
  family.acknowledgedWrites = [];
  family.otherParent = {
    client: await addSecondParent(parent.client),
    milligrams: {gold: 0, silver: 0},
  };
}

export function applyTopupJob(family: FamilyModel) {
  family.parent.balancePaise += sumBy(
    family.pendingTopups.splice(0),
    topup => topup.amountPaise,
  );
}

export const WALLET_OPERATIONS = [
  defineOperation(4, topUpWallet, {
    amountPaise: fc.integer({min: 10_00, max: 1_000_00}),
    cardName: fc.constantFrom('succeeds', 'succeeds', 'fails', 'timesOut'),
  }),
  defineOperation(6, transferMoney, {
    childIndex: childIndexArbitrary,
    amount: amountArbitrary,
    isToChild: mostlyTrueArbitrary,
  }),
  defineOperation(1, transferWithCancelledKey, {
    childIndex: childIndexArbitrary,
  }),
  defineOperation(4, switchActingParent, {}),
  defineOperation(1, correctBalance, {
    memberIndex: fc.nat(2),
    amount: amountArbitrary,
    isCredit: fc.boolean(),
  }),
  defineOperation(1, replaceOtherParent, {}),
  defineOperation(5, replayWrite, {index: indexArbitrary}),
];
