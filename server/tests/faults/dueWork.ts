import {addDays, getIndiaDate, getWeekday} from '@potli/common';
import {requireSuccess} from '../../../dev/client/ApiClient';
import type {Deployment} from '../support/deployment';

// The production clock cannot be set, so these make work due in the database.

export async function makeGatewayRetriesDue({databaseClient}: Deployment) {
  await databaseClient.query(
    `update topups set next_attempt_at = created_at where status = 'pending';
    update withdrawal_parts set next_attempt_at = now() where next_attempt_at is not null`,
  );
}

/**
 * Creates families with ₹500 in the wallet and an unpaid ₹100 allowance, a
 * quarter of it saved, that was due yesterday. It leaves no server running.
 */
export async function createDueAllowances(
  deployment: Deployment,
  familyCount: number,
) {
  const yesterday = addDays(getIndiaDate(new Date()), -1);
  const server = await deployment.startServer();
  for (let index = 0; index < familyCount; index++) {
    const {parent, child} = await deployment.createFamily(server, 500_00);
    await requireSuccess(
      parent.put('/allowance', {
        childUserId: child.id,
        amountPaise: 100_00,
        weekday: getWeekday(yesterday),
        savingsPercent: 25,
        enabled: false,
      }),
    );
  }
  await server.stopProcess();
  await deployment.databaseClient.query(
    'update allowances set next_run_on = $1',
    [yesterday],
  );
}
