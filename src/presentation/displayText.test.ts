import english from '../i18n/en.json';
import {ConnectionError, ResponseError} from '../services/api/errors';
import {recordServerTime} from '../services/api/serverTime';
import {describeForecast} from './descriptions';
import {getErrorMessage} from './errorMessages';
import {
  formatDay,
  formatInstant,
  formatWeekday,
  getInitial,
} from './formatters';
import {getAmountColor, getEntryTitle} from './ledgerEntries';
import {NOTIFICATION_STYLES} from './notificationStyles';
import {describeNotification} from './notificationText';

// In UTC it is still 28 February.
beforeEach(() => recordServerTime('2027-03-01T00:10:00+05:30'));

describe('dates and names', () => {
  test.each([
    ['2027-02-28', 'Yesterday'],
    ['2027-03-01', 'Today'],
    ['2027-03-02', 'Tomorrow'],
    ['2027-03-03', 'Wed, 3\u00a0Mar'],
    ['2026-12-31', '31\u00a0Dec 2026'],
  ])('the day %s is "%s"', (date, expected) => {
    expect(formatDay(date)).toBe(expected);
  });

  test('an instant is shown in India time', () => {
    expect(formatInstant(new Date('2027-02-28T18:35:00Z'))).toBe(
      'Today, 12:05\u00a0am',
    );
  });

  test('weekdays run from Monday to Sunday', () => {
    expect([formatWeekday(1), formatWeekday(7)]).toEqual(['Monday', 'Sunday']);
  });

  test.each([
    ['Meera Sharma', 'M'],
    ['🇮🇳 Veer', 'V'],
    ['"anu"', 'A'],
    ['प्रिया', 'प'],
    ['🦊', '🦊'],
  ])('the initial of %s is %s', (name, expected) => {
    expect(getInitial(name)).toBe(expected);
  });
});

describe('error messages', () => {
  test.each([
    [422, {code: 'refused', message: 'Over daily limit'}, 'Over daily limit'],
    [
      429,
      {code: 'too_many_requests', retryAfterSeconds: 61},
      'Too many tries. Try again in 2 minutes',
    ],
    [
      429,
      {code: 'too_many_requests', retryAfterSeconds: 86_340},
      'Too many tries. Try again in 24 hours',
    ],
    [
      500,
      {code: 'internal_error', message: 'query failed'},
      'Something went wrong. Please try again',
    ],
  ])('status %d with %j says "%s"', (statusCode, body, expected) => {
    expect(getErrorMessage(new ResponseError(statusCode, body))).toBe(expected);
  });

  test('a connection error asks the user to check the connection', () => {
    expect(getErrorMessage(new ConnectionError())).toMatch(
      /Check your connection/,
    );
  });
});

describe('ledger entries', () => {
  test.each([
    [
      {kind: 'transfer', amountPaise: 1, counterpartyName: 'Priya Rao'},
      'From Priya Rao',
    ],
    [{kind: 'transfer', amountPaise: -1, counterpartyName: null}, 'Transfer'],
    [
      {kind: 'jar_move', amountPaise: -1, savingsJarName: 'Bicycle'},
      'Saved to Bicycle',
    ],
    [
      {kind: 'card_spend', amountPaise: -1, merchantName: 'Sagar Cafe'},
      'Sagar Cafe',
    ],
  ])('%j is titled "%s"', (entry, expected) => {
    expect(getEntryTitle(entry)).toBe(expected);
  });

  test.each([
    ['posted', 'reward', 1, 'positive'],
    ['posted', 'card_spend', -1, 'negative'],
    ['posted', 'jar_move', -1, 'foreground'],
    ['declined', 'card_spend', -1, 'secondary'],
  ])(
    'a %s %s of %d paise has the %s colour',
    (status, kind, amountPaise, expected) => {
      expect(getAmountColor({status, kind, amountPaise})).toBe(expected);
    },
  );
});

describe('notifications', () => {
  test.each(Object.keys(NOTIFICATION_STYLES))('%s has a sentence', kind => {
    const keys = Object.keys(english.notifications).map(key =>
      key.replace(/_other$/, ''),
    );

    expect([
      ...keys,
      'metal_requested',
      'metal_request_rejected',
      'metal_traded',
      'metal_trade_failed',
    ]).toContain(kind);
  });

  test.each([
    ['parent', "Kabir's ₹150 payment was declined at A&B"],
    ['child', 'Your ₹150 payment was declined at A&B'],
  ])('a decline addresses the %s and gives the reason', (role, title) => {
    const values = {
      amountPaise: 150_00,
      merchantName: 'A&B',
      declineReason: 'Over daily limit',
    };

    const text = describeNotification(
      {kind: 'card_declined', childName: 'Kabir', values},
      role,
    );

    expect(text).toEqual({title, body: 'Over daily limit'});
  });

  test.each(['Earn $& more', '{{name}}', '$t(actions.close)'])(
    'the task title %s is shown as typed',
    title => {
      const text = describeNotification(
        {kind: 'task_submitted', childName: null, values: {title}},
        'parent',
      );

      expect(text.title).toBe(`Your child finished “${title}”`);
    },
  );
});

test.each([
  [{targetPaise: null}, 'No target yet'],
  [{targetPaise: 50_00}, 'Goal reached!'],
  [{targetPaise: 300_00}, '₹200 to go'],
  [
    {targetPaise: 300_00, forecastDate: '2027-03-15'},
    '₹200 to go · full on 15\u00a0Mar 2027',
  ],
])('the forecast of a ₹100 jar with %j is "%s"', (overrides, expected) => {
  const jar = {
    balancePaise: 100_00,
    matchPaise: 0,
    ...overrides,
  };

  expect(describeForecast(jar)).toBe(expected);
});
