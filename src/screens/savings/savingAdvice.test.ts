import {recordServerTime} from '../../services/api/serverTime';
import {describeMoveEffect, getSavingAdvice} from './savingAdvice';

const ALLOWANCE = {
  amountPaise: 200_00,
  savingsPercent: 0,
  weekday: 3,
  nextRunOn: '2027-03-03',
};

/** ₹200 of ₹1,200, growing by ₹100 each payday. */
const JAR = {
  id: 'jar',
  isPrimary: true,
  balancePaise: 200_00,
  targetPaise: 1_200_00,
  matchPaise: 0,
  autoDepositPaise: 100_00,
  forecastDate: '2027-05-05',
};

beforeEach(() => recordServerTime('2027-03-01T10:00:00+05:30'));

function getAdvice(overrides, allowance = ALLOWANCE, weeklyRewardPaise = 0) {
  const jar = {...JAR, ...overrides};
  return getSavingAdvice(
    {savingsJars: [jar], allowance},
    jar,
    weeklyRewardPaise,
  );
}

test.each([
  [{}, '10 paydays to go', undefined],
  [{autoDepositPaise: 0}, 'Save ₹90 a week to get there in 12 weeks', 90_00],
  [
    {autoDepositPaise: 0, targetPaise: 5_200_00},
    'Save ₹100 a week to get there in 50 weeks',
    100_00,
  ],
  [
    {targetDate: '2027-05-05'},
    'On track for 5\u00a0May 2027. It takes ₹100 a week',
    undefined,
  ],
  [
    {targetDate: '2027-04-25'},
    'At this pace it will be ₹200 short on 25\u00a0Apr 2027. It takes ₹125 a week in all',
    125_00,
  ],
  [
    {targetDate: '2027-03-10'},
    'At this pace it will be ₹800 short on 10\u00a0Mar 2027. It takes ₹500 a week in all',
    null,
  ],
  [
    {targetDate: '2027-03-02'},
    'Add ₹1,000 by Tue, 2\u00a0Mar to make it in time',
    undefined,
  ],
])(
  'the advice for a jar with %j is "%s"',
  (overrides, message, autoDepositPaise) => {
    const advice = getAdvice(overrides);

    expect([advice.message, advice.autoDepositPaise]).toEqual([
      message,
      autoDepositPaise,
    ]);
  },
);

test('with tasks and no pocket money, the advice takes half of the rewards', () => {
  expect(getAdvice({}, null, 70_00).message).toBe(
    'Save ₹35 a week from tasks to get there in 29 weeks',
  );
});

test.each([
  [100_00, 'The jar fills 1 payday sooner, on 28\u00a0Apr 2027.'],
  [-150_00, 'The jar fills 2 paydays later, on 19\u00a0May 2027.'],
  [1_000_00, 'The goal is fully covered!'],
  [1_00, 'That leaves ₹999 to go.'],
])('moving %d paise says "%s"', (changePaise, expected) => {
  expect(
    describeMoveEffect(
      {savingsJars: [JAR], allowance: ALLOWANCE},
      JAR,
      changePaise,
    ),
  ).toBe(expected);
});
