import type {Role} from '../schemas/families';
import {getAge} from '../values/dates';

const MIN_CHILD_AGE = 10;
const MIN_ADULT_AGE = 18;
const MIN_TRADING_AGE = 13;

/** Returns why `dob` does not suit `role` on `joinDate`, in the user's words, or null. */
export function getAgeError(
  role: Role,
  dob: string,
  joinDate: string,
): string | null {
  const age = getAge(dob, joinDate);
  if (role === 'parent') {
    return age >= MIN_ADULT_AGE ? null : 'A parent must be 18 or older';
  }
  return age >= MIN_CHILD_AGE && age < MIN_ADULT_AGE
    ? null
    : 'Potli is for children aged 10 to 17';
}

export function needsTradeApproval(dob: string, today: string): boolean {
  return getAge(dob, today) < MIN_TRADING_AGE;
}
