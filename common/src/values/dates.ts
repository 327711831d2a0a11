import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import {normalizeTypedText} from './digits';

// A "date" is a YYYY-MM-DD string and a "time" an HH:mm string, both in India
// time. Arithmetic runs in UTC, so the host's time zone has no effect.
dayjs.extend(utc);

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

const INDIA_OFFSET_MS = 330 * MINUTE_MS;
const DATE_FORMAT = 'YYYY-MM-DD';
const TYPED_DATE_PATTERNS = [
  /^(\d{1,2})[\s/.-]+(\d{1,2})[\s/.-]+(\d{4})$/,
  /^(\d{2})(\d{2})(\d{4})$/,
];

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

export function getIndiaDate(instant: Date): string {
  return addMilliseconds(instant, INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

export function getIndiaTime(instant: Date): string {
  return addMilliseconds(instant, INDIA_OFFSET_MS).toISOString().slice(11, 16);
}

export function getIndiaInstant(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+05:30`);
}

export function addDays(date: string, dayCount: number): string {
  return getIndiaDate(
    addMilliseconds(getIndiaInstant(date), dayCount * DAY_MS),
  );
}

export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getWeekday(date));
}

/** Returns completed years. A 29 February birthday falls on 1 March in other years. */
export function getAge(dob: string, today: string): number {
  const yearCount = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? yearCount - 1 : yearCount;
}

/** Parses a date typed day first. Returns null if it is not a calendar date. */
export function parseTypedDate(text: string): string | null {
  const normalizedText = normalizeTypedText(text);
  const match = TYPED_DATE_PATTERNS.map(pattern =>
    pattern.exec(normalizedText),
  ).find(Boolean);
  if (!match) {
    return null;
  }
  const [, day = '', month = '', year] = match;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dayjs.utc(date).format(DATE_FORMAT) === date ? date : null;
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({length: dayCount}, (_, index) =>
    addDays(firstDate, index),
  );
}

export type PeriodUnit = 'week' | 'month';

export interface Period {
  firstDate: string;
  lastDate: string;
}

/** Returns the week or month that is `offset` periods after the one that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: string, offset = 0): Period {
  const getStart = (index: number): string =>
    unit === 'week'
      ? addDays(getWeekStart(date), index * DAYS_PER_WEEK)
      : addMonths(`${getMonth(date)}-01`, index);
  return {
    firstDate: getStart(offset),
    lastDate: addDays(getStart(offset + 1), -1),
  };
}

/** Returns the YYYY-MM of `date`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getMonthPeriod(month: string): Period {
  return getPeriod('month', `${month}-01`);
}
