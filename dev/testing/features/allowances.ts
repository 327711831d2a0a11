import type {Allowance, AllowanceChange, AllowanceRun} from '@potli/common';
import {requireSuccess} from '../../client/ApiClient';
import type {TestFamily} from '../../client/testFamilies';
import {listItems} from './accounts';

export const WEEKDAYS = {monday: 1, tuesday: 2, wednesday: 3, sunday: 7};

/** Saves ₹100 every Tuesday, unless `overrides` says otherwise. */
export function saveAllowance(
  {parent, child}: TestFamily,
  overrides: Partial<AllowanceChange> = {},
): Promise<Allowance> {
  return requireSuccess(
    parent.put('/allowance', {
      childUserId: child.id,
      amountPaise: 100_00,
      weekday: WEEKDAYS.tuesday,
      enabled: true,
      ...overrides,
    }),
  );
}

export function listRuns({parent, child}: TestFamily): Promise<AllowanceRun[]> {
  return listItems(parent, `/allowance-runs?childUserId=${child.id}`);
}
