import {sumBy} from '@potli/common';
import fc from 'fast-check';
import {listUnbalancedEntries} from '../../../dev/testing/features/accounts';
import {setUpIsolatedServer} from '../../../dev/testing/testServer';
import {IS_LONG_RUN} from '../support/longRun';
import {createFamilyModel} from './familyModel';
import {FAMILY_COUNT, roundArbitrary, runJobs, runRound} from './rounds';

const SEEDS = Array.from(
  {length: IS_LONG_RUN ? 300 : 1},
  (_, index) => index + 1,
);
const OPERATIONS_PER_SEED = 1_000;
const MAX_ROUND_COUNT = 100;
const TIMEOUT_MS = 300_000;

const server = setUpIsolatedServer();

test.each(SEEDS)(
  `matches the model and reconciles after ${OPERATIONS_PER_SEED} operations from seed %i`,
  async seed => {
    const families = await Promise.all(
      Array.from({length: FAMILY_COUNT}, () => createFamilyModel(server)),
    );
    const rounds = fc.sample(roundArbitrary, {
      seed,
      numRuns: MAX_ROUND_COUNT,
      unbiased: true,
    });

    let operationCount = 0;
    while (operationCount < OPERATIONS_PER_SEED) {
      const operationCounts = await runRound(server, families, rounds.shift());
      operationCount += sumBy(operationCounts, count => count);
    }
    await runJobs(server, families, 1);

    for (const {parent, children} of families) {
      const queries = children.flatMap(child => [
        {userId: child.client.id},
        ...child.jars.map(jar => ({savingsJarId: jar.id})),
      ]);
      for (const query of [{}, ...queries]) {
        expect(await listUnbalancedEntries(parent.client, query)).toEqual([]);
      }
    }
    const {body} = await server.operations.get('/operations/reconciliation');
    expect(body).toMatchObject({isConsistent: true});
    expect(body.systemAccounts).toContainEqual({
      name: 'topup_funding',
      balancePaise: -server.paymentGateway.totalChargedPaise,
    });
    expect(
      body.customerBalancePaise +
        sumBy(body.systemAccounts, account => account.balancePaise),
    ).toBe(0);
  },
  TIMEOUT_MS,
);
