import type {Refusal} from '../i18n/messages';
import type {Role} from '../schemas/families';
import {getAge} from '../values/dates';

const MIN_CHILD_AGE = 10;
const MIN_ADULT_AGE = 18;
const MIN_TRADING_AGE = 13;

/** Returns why `dob` does not suit `role` on `joinDate`, or null. */
export function getAgeRefusal(
  role: Role,
  dob: string,
  joinDate: string,
): Refusal | null {
  const age = getAge(dob, joinDate);
  if (role === 'parent') {
    return age >= MIN_ADULT_AGE ? null : {reason: 'parent_too_young'};
  }
  return age >= MIN_CHILD_AGE && age < MIN_ADULT_AGE
    ? null
    : {reason: 'child_age_out_of_range'};
}

export function needsTradeApproval(dob: string, today: string): boolean {
  return getAge(dob, today) < MIN_TRADING_AGE;
}
