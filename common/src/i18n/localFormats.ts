import dayjs from 'dayjs';
import {formatGramDigits} from '../values/weights';
import {localeSchema, SHARED_CATALOGUES, type Locale} from './catalogues';

// Names come from the catalogues, because Hermes' Intl varies by operating system.

const DAY_PART_END_HOURS = [
  ['afterMidnight', 4],
  ['morning', 12],
  ['afternoon', 16],
  ['evening', 20],
] as const;

type CalendarNames = Record<
  'months' | 'monthsShort' | 'weekdays' | 'weekdaysShort',
  string[]
>;

/** Weekdays start on Sunday. */
export function getCalendarNames(locale: Locale): CalendarNames {
  const {calendar} = SHARED_CATALOGUES[locale];
  return {
    months: calendar.months.split(','),
    monthsShort: calendar.shortMonths.split(','),
    weekdays: calendar.weekdays.split(','),
    weekdaysShort: calendar.shortWeekdays.split(','),
  };
}

for (const name of localeSchema.options) {
  dayjs.locale(
    {...dayjs.Ls.en, name, ...getCalendarNames(name)} as ILocale,
    undefined,
    true,
  );
}

/** Formats `date` with a dayjs `template`, with no line break between day and month. */
export function formatLocalDate(
  locale: Locale,
  date: string,
  template: string,
): string {
  // Noon is on the same date in every time zone's daylight saving.
  return dayjs(`${date}T12:00`)
    .locale(locale)
    .format(template.replace('D M', 'D\u00a0M'));
}

/** Formats an HH:mm `time` on the 12-hour clock, with no line break inside it. */
export function formatLocalTime(locale: Locale, time: string): string {
  const hour = Number(time.slice(0, 2));
  const dayPart =
    DAY_PART_END_HOURS.find(([, endHour]) => hour < endHour)?.[0] ?? 'night';
  return SHARED_CATALOGUES[locale].times[dayPart].replace(
    '{{digits}}',
    `${hour % 12 || 12}${time.slice(2)}`,
  );
}

export function formatLocalGrams(locale: Locale, milligrams: number): string {
  return SHARED_CATALOGUES[locale].units.grams.replace(
    '{{digits}}',
    formatGramDigits(milligrams),
  );
}
