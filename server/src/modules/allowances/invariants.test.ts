import {
  getIndiaDate,
  getWeekStart,
  HOUR_MS,
  sumBy,
  type AllowanceChange,
} from '@potli/common';
import fc from 'fast-check';
import type {TestFamily} from '../../../../dev/client/testFamilies';
import {
  getChildOverview,
  getReconciliation,
} from '../../../../dev/testing/features/accounts';
import {
  listRuns,
  saveAllowance,
} from '../../../../dev/testing/features/allowances';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

const WALLET_BALANCE_PAISE = 600_00;

interface Step {
  jumpHourCount: number;
  jobRunCount: number;
  edits: Partial<AllowanceChange>[];
}

const editArbitrary = fc.record({
  amountPaise: fc.integer({min: 1_00, max: 300_00}),
  weekday: fc.integer({min: 1, max: 7}),
  enabled: fc.constantFrom(true, true, true, false),
  savingsPercent: fc.integer({min: 0, max: 100}),
});

const stepArbitrary = fc.record({
  jumpHourCount: fc.oneof(fc.nat(24), fc.nat(4 * 24), fc.nat(23 * 24)),
  jobRunCount: fc.integer({min: 1, max: 3}),
  edits: fc.array(editArbitrary, {maxLength: 2}),
});

/** Advances the clock, then runs the step's edits and jobs concurrently. */
async function runStep(family: TestFamily, step: Step) {
  server.clock.advanceTime(step.jumpHourCount * HOUR_MS);
  // Refreshes the access token, so that the edits do not start after the jobs.
  await family.parent.getMe();
  await Promise.all([
    ...step.edits.map(edit => saveAllowance(family, edit)),
    ...Array.from({length: step.jobRunCount}, () => server.runJobs()),
  ]);
}

async function expectInvariants(family: TestFamily) {
  const {allowance, account, savingsJars} = await getChildOverview(family);
  const runs = await listRuns(family);
  const today = getIndiaDate(server.clock.getTime());
  const weekStarts = runs.map(run => getWeekStart(run.dueOn));
  const paidRuns = runs.filter(run => run.status === 'paid');
  const paidPaise = sumBy(paidRuns, run => run.amountPaise);
  const savedPaise = sumBy(paidRuns, run => run.savingsPaise);

  expect(weekStarts).toEqual([...new Set(weekStarts)]);
  expect((allowance?.nextRunOn ?? today) >= today).toBe(true);
  expect(account.balancePaise).toBe(paidPaise - savedPaise);
  expect(savingsJars).toMatchObject([{balancePaise: savedPaise}]);
  expect(await family.parent.getBalance()).toBe(
    WALLET_BALANCE_PAISE - paidPaise,
  );
}

test('random edits, clock jumps and concurrent jobs pay no week twice and leave no next date in the past', async () => {
  // Jobs log their failures, such as a violated unique constraint, instead of throwing.
  const logError = jest.spyOn(server.context.logger, 'error');

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 6, maxLength: 10}),
      async steps => {
        const family = await server.createFamily({
          walletBalancePaise: WALLET_BALANCE_PAISE,
        });
        await saveAllowance(family);

        for (const step of steps) {
          await runStep(family, step);
          await expectInvariants(family);
        }
      },
    ),
    {seed: 20270301, numRuns: 10, endOnFailure: true},
  );

  expect(logError).not.toHaveBeenCalled();
  expect(await getReconciliation(server)).toMatchObject({isConsistent: true});
});
