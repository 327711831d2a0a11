// The week in which the test server's clock starts, and the next one.
export const MONDAY = '2027-03-01';
export const TUESDAY = '2027-03-02';
export const WEDNESDAY = '2027-03-03';
export const THURSDAY = '2027-03-04';
export const FRIDAY = '2027-03-05';
export const SUNDAY = '2027-03-07';
export const NEXT_MONDAY = '2027-03-08';
export const NEXT_TUESDAY = '2027-03-09';
export const NEXT_WEDNESDAY = '2027-03-10';
export const NEXT_SUNDAY = '2027-03-14';

/** Returns the ISO 8601 instant of `date` and `time` in India. `time` may have seconds. */
export function buildInstant(date: string, time = '00:00'): string {
  return `${date}T${time}+05:30`;
}
