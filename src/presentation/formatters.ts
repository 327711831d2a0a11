import {
  addDays,
  ALL_WEEKDAYS,
  countDaysBetween,
  DAYS_PER_WEEK,
  formatLocalDate,
  formatLocalGrams,
  formatLocalTime,
  getIndiaDate,
  getIndiaTime,
  getWeekStart,
} from '@potli/common';
import {getLocale, i18n} from '../i18n/i18n';
import {getServerDate} from '../services/api/serverTime';

export function formatDate(date: string, template: string): string {
  return formatLocalDate(getLocale(), date, template);
}

export function formatTime(time: string): string {
  return formatLocalTime(getLocale(), time);
}

export function formatGrams(milligrams: number): string {
  return formatLocalGrams(getLocale(), milligrams);
}

/** Formats a date relative to the server's today. */
export function formatDay(date: string): string {
  const today = getServerDate();
  switch (countDaysBetween(today, date)) {
    case -1:
      return i18n.t('dates.yesterday');
    case 0:
      return i18n.t('dates.today');
    case 1:
      return i18n.t('dates.tomorrow');
    default:
      return formatDate(
        date,
        date.slice(0, 4) === today.slice(0, 4) ? 'ddd, D MMM' : 'D MMM YYYY',
      );
  }
}

export function formatInstant(instant: Date): string {
  return i18n.t('dates.instant', {
    day: formatDay(getIndiaDate(instant)),
    time: getIndiaTime(instant),
  });
}

/** Names weekday 1 (Monday) to 7. */
export function formatWeekday(
  weekday: number,
  template: 'ddd' | 'dddd' = 'dddd',
): string {
  return formatDate(
    addDays(getWeekStart(getServerDate()), weekday - 1),
    template,
  );
}

type TextPart = string | false | null | undefined;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Puts each part that is present on its own line. */
export function joinLines(...parts: TextPart[]): string {
  return parts.filter(Boolean).join('\n');
}

/** Returns the first letter of `name`, or its first character if it has no letter. */
export function getInitial(name: string): string {
  const [initial = ''] = /\p{L}/u.exec(name) ?? name;
  return initial.toUpperCase();
}

export function getEntryDay(entry: {createdAt: Date}): string {
  return formatDay(getIndiaDate(entry.createdAt));
}

export function listWeekdayChoices(): {value: number; label: string}[] {
  return ALL_WEEKDAYS.map(value => ({
    value,
    label: formatWeekday(value, 'ddd'),
  }));
}

export function formatWeek(weekStart: string): string {
  const weekCount =
    countDaysBetween(weekStart, getWeekStart(getServerDate())) / DAYS_PER_WEEK;
  if (weekCount === 0) {
    return i18n.t('totals.thisWeek');
  }
  return weekCount === 1
    ? i18n.t('dates.lastWeek')
    : i18n.t('dates.range', {
        firstDate: weekStart,
        lastDate: addDays(weekStart, DAYS_PER_WEEK - 1),
      });
}

export function formatMonth(month: string): string {
  return formatDate(`${month}-01`, 'MMMM YYYY');
}
