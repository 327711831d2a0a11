import {getCalendarNames, localeSchema} from '@potli/common';
import {CATALOGUES} from './i18n';

function listMessages(section: object, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key to its placeholders. English may spell out the count of a singular. */
function mapPlaceholders(catalogue: object) {
  return Object.fromEntries(
    listMessages(catalogue).map(([key, text]) => [
      key,
      new Set(
        text
          .match(/{{.*?}}/g)
          ?.filter(
            placeholder => !key.endsWith('_one') || placeholder !== '{{count}}',
          ),
      ),
    ]),
  );
}

describe.each(localeSchema.options)('the %s catalogues', locale => {
  test('have exactly the keys and placeholders of English', () => {
    expect(mapPlaceholders(CATALOGUES[locale])).toEqual(
      mapPlaceholders(CATALOGUES.en),
    );
  });

  test('name twelve months and seven weekdays', () => {
    expect(
      Object.values(getCalendarNames(locale)).map(names => names.length),
    ).toEqual([12, 12, 7, 7]);
  });
});

test('each Hindi singular shows its count, because 0 also selects it', () => {
  expect(
    listMessages(CATALOGUES.hi).filter(
      ([key, text]) => key.endsWith('_one') && !text.includes('{{count}}'),
    ),
  ).toEqual([]);
});
