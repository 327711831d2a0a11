import {
  DAY_MS,
  getIndiaDate,
  getWeekStart,
  HOUR_MS,
  MINUTE_MS,
  type Metal,
} from '@potli/common';
import fc from 'fast-check';
import {MetalTradeClient} from '../../../dev/testing/features/metals';
import {publishQuiz} from '../../../dev/testing/features/quizzes';
import type {TestServer} from '../../../dev/testing/testServer';
import {
  collectOutstandingPayments,
  releaseExpiredHolds,
} from '../../src/modules/cards/jobs';
import {failStaleTrades} from '../../src/modules/metals/jobs';
import {
  resolvePendingTopups,
  startAutoTopups,
} from '../../src/modules/topups/jobs';
import {ALLOWANCE_OPERATIONS, applyAllowanceJob} from './allowanceOperations';
import {applyDailyTaskJob, APPROVAL_OPERATIONS} from './approvalOperations';
import {getExpectedBalances, readStoredBalances} from './balances';
import {CARD_OPERATIONS} from './cardOperations';
import {applyCardJobs} from './cardSettlement';
import type {FamilyModel} from './familyModel';
import {applyAutoTopups, FUNDING_OPERATIONS} from './fundingOperations';
import {JAR_OPERATIONS} from './jarOperations';
import {applyStaleTradeJob, METAL_OPERATIONS} from './metalOperations';
import {TASK_EDIT_OPERATIONS} from './taskEditOperations';
import {applyTopupJob, WALLET_OPERATIONS} from './walletOperations';

export const FAMILY_COUNT = 3;

// Money that returns to a wallet arrives before the allowances that need it.
const MODEL_JOBS = [
  applyTopupJob,
  applyAutoTopups,
  applyStaleTradeJob,
  applyCardJobs,
  applyAllowanceJob,
  applyDailyTaskJob,
];

const operationArbitrary = fc.oneof(
  ...WALLET_OPERATIONS,
  ...FUNDING_OPERATIONS,
  ...JAR_OPERATIONS,
  ...APPROVAL_OPERATIONS,
  ...TASK_EDIT_OPERATIONS,
  ...ALLOWANCE_OPERATIONS,
  ...CARD_OPERATIONS,
  ...METAL_OPERATIONS,
);

/** New prices, one list of operations for each family, a clock jump, then the jobs. */
export const roundArbitrary = fc.record({
  goldPerGramPaise: fc.integer({min: 6_000_00, max: 12_000_00}),
  silverPerGramPaise: fc.integer({min: 70_00, max: 150_00}),
  operationLists: fc.array(
    fc.array(operationArbitrary, {minLength: 5, maxLength: 20}),
    {minLength: FAMILY_COUNT, maxLength: FAMILY_COUNT},
  ),
  clockJumpMs: fc.oneof(
    fc.integer({min: MINUTE_MS, max: DAY_MS}),
    fc.constantFrom(20 * HOUR_MS, DAY_MS, 3 * DAY_MS, 7 * DAY_MS, 22 * DAY_MS),
  ),
  // 0 is downtime; 2 is two processes at once.
  jobRunCount: fc.constantFrom(0, 1, 1, 2),
});

async function publishQuotesAndQuiz(server: TestServer, round) {
  const metals = new MetalTradeClient(server);
  const publishPrice = (metal: Metal, buyPerGramPaise: number) =>
    metals.publishPrice({
      metal,
      buyPerGramPaise,
      sellPerGramPaise: buyPerGramPaise - 2_37,
    });
  const weekStart = getWeekStart(getIndiaDate(server.clock.getTime()));
  return {
    quizId: await publishQuiz(server, {weekStart}),
    quotes: {
      gold: await publishPrice('gold', round.goldPerGramPaise),
      silver: await publishPrice('silver', round.silverPerGramPaise),
    },
  };
}

async function expectModelBalances(family: FamilyModel) {
  expect(await readStoredBalances(family)).toEqual(getExpectedBalances(family));
}

/** Returns how many of `operations` were not skipped. */
async function runOperations(family: FamilyModel, operations, publications) {
  let operationCount = 0;
  for (const {runOperation, input} of operations) {
    try {
      if ((await runOperation(family, input, publications)) !== 'skipped') {
        operationCount += 1;
        await expectModelBalances(family);
      }
    } catch (error) {
      throw new Error(
        `${runOperation.name}(${JSON.stringify(input)}) differs from the model`,
        {cause: error},
      );
    }
  }
  return operationCount;
}

/** Runs the server's jobs `runCount` times concurrently, and the model's once. */
export async function runJobs(
  server: TestServer,
  families: FamilyModel[],
  runCount: number,
) {
  const runConcurrently = (runJob: () => Promise<void>) =>
    Promise.all(Array.from({length: runCount}, () => runJob()));
  // These jobs change what later ones can pay. Any order is valid, and the model predicts only this one.
  for (const runJob of [
    resolvePendingTopups,
    startAutoTopups,
    resolvePendingTopups,
    failStaleTrades,
    releaseExpiredHolds,
    collectOutstandingPayments,
  ]) {
    await runConcurrently(() =>
      runJob({...server.context, shouldStop: () => false}),
    );
  }
  await runConcurrently(() => server.runJobs());
  for (const family of families) {
    for (const applyJob of MODEL_JOBS) {
      await applyJob(family);
    }
    await expectModelBalances(family);
  }
}

/** Runs the families concurrently, and returns each one's number of operations. */
export async function runRound(
  server: TestServer,
  families: FamilyModel[],
  round,
) {
  const publications = await publishQuotesAndQuiz(server, round);
  const operationCounts = await Promise.all(
    families.map((family, index) =>
      runOperations(family, round.operationLists[index], publications),
    ),
  );
  server.clock.advanceTime(round.clockJumpMs);
  if (round.jobRunCount > 0) {
    await runJobs(server, families, round.jobRunCount);
  }
  // These reads also refresh each session, which would expire over several jumps.
  const members = families.flatMap(family => [
    family.parent,
    {...family.parent, ...family.otherParent},
    ...family.children,
  ]);
  expect(
    await Promise.all(members.map(({client}) => client.getBalance())),
  ).toEqual(members.map(member => member.balancePaise));
  return operationCounts;
}
