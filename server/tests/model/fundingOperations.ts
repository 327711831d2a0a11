import {DAY_MS, getIndiaInstant} from '@potli/common';
import fc from 'fast-check';
import {requireSuccess} from '../../../dev/client/ApiClient';
import {TEST_CARDS} from '../../../dev/testCredentials';
import {listItems} from '../../../dev/testing/features/accounts';
import {enableAutoTopup, saveCard} from '../../../dev/testing/features/wallet';
import {applyPayment} from './allowanceOperations';
import {getBalanceRefusal, type FamilyModel} from './familyModel';
import {
  amountArbitrary,
  defineOperation,
  postMoneyWrite,
  resolveAmount,
} from './operation';

const AUTO_TOPUP_PAISE = 150_00;

async function withdrawMoney(family: FamilyModel, {amount, status}) {
  const {parent, server} = family;
  const amountPaise = resolveAmount(amount, parent.balancePaise);
  const refusalCode = family.children.some(child => child.outstandingPaise > 0)
    ? 'payment_outstanding'
    : getBalanceRefusal(parent, amountPaise);
  if (
    await postMoneyWrite(
      family,
      parent.client,
      '/wallet-withdrawals',
      {amountPaise},
      refusalCode,
    )
  ) {
    parent.balancePaise -= amountPaise;
  }

  const payouts = await listItems(
    server.operations,
    '/operations/bank-payouts',
  );
  for (const payout of payouts.filter(
    ({phone}) => phone === parent.client.phone,
  )) {
    await requireSuccess(
      server.operations.post(`/operations/bank-payouts/${payout.id}/settle`, {
        status,
      }),
    );
    parent.balancePaise += status === 'failed' ? payout.amountPaise : 0;
  }
}

async function turnOnAutoTopup({parent}: FamilyModel, {cardName}) {
  await enableAutoTopup(
    parent.client,
    await saveCard(parent.client, TEST_CARDS[cardName], 10_00),
    AUTO_TOPUP_PAISE,
  );
  parent.balancePaise += 10_00;
}

/** Takes the time of each automatic charge from the server, checks its limits, and predicts its money. */
export async function applyAutoTopups(family: FamilyModel) {
  const {server, parent, creditedAutoTopupIds} = family;
  const topups = await server.context.database
    .selectFrom('topups')
    .selectAll()
    .where('familyId', '=', family.id)
    .where('noticedAt', 'is not', null)
    .orderBy('sequence')
    .execute();
  for (const [index, {id, createdAt, noticedAt, status}] of topups.entries()) {
    expect(createdAt - noticedAt).toBeGreaterThanOrEqual(DAY_MS);
    expect(
      createdAt - (topups[index - 2]?.createdAt ?? 0),
    ).toBeGreaterThanOrEqual(7 * DAY_MS);
    if (status === 'succeeded' && !creditedAutoTopupIds.has(id)) {
      creditedAutoTopupIds.add(id);
      parent.balancePaise += AUTO_TOPUP_PAISE;
      for (const run of family.skippedRuns) {
        if (
          !run.isClosed &&
          getIndiaInstant(run.dueOn, '06:00') > noticedAt &&
          run.amountPaise <= parent.balancePaise
        ) {
          applyPayment(family, run);
          run.isClosed = true;
        }
      }
    }
  }
}

export const FUNDING_OPERATIONS = [
  defineOperation(2, withdrawMoney, {
    amount: amountArbitrary,
    status: fc.constantFrom('done', 'failed'),
  }),
  defineOperation(1, turnOnAutoTopup, {
    cardName: fc.constantFrom('succeeds', 'succeeds', 'failsLater'),
  }),
];
