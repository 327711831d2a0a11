import {recordServerTime} from '../../services/api/serverTime';
import {describeMoveEffect, describeSavingAdvice} from './savingAdvice';

/** ₹200 of ₹1,000, growing by ₹100 a week. */
const JAR = {
  balancePaise: 200_00,
  targetPaise: 1_000_00,
  recentNetDepositsPaise: 0,
  allowanceSharePaise: 100_00,
};

beforeEach(() => recordServerTime('2027-03-01T10:00:00+05:30'));

test.each([
  [{targetPaise: null}, 'Set a target to see when you can reach it'],
  [{balancePaise: 1_100_00}, 'Take it out to spend, or keep saving'],
  [{allowanceSharePaise: 0}, 'Save ₹70 a week to get there by 20 May 2027'],
  [{balancePaise: 999_00}, 'Almost there. Keep it up!'],
  [{}, 'Save ₹30 more a week to get there by 14 Apr 2027'],
])('the advice for a jar with %j is "%s"', (overrides, expected) => {
  expect(describeSavingAdvice({...JAR, ...overrides})).toBe(expected);
});

test.each([
  [100_00, {}, 'The goal comes 7 days sooner: 19 Apr 2027.'],
  [-10_00, {}, 'The goal moves 1 day later, to 27 Apr 2027.'],
  [800_00, {}, 'The goal is fully covered!'],
  [1_00, {}, 'That leaves ₹799 to go.'],
  [10_00, {targetPaise: null}, 'The jar will hold ₹210.'],
  [
    -200_00,
    {allowanceSharePaise: 0, recentNetDepositsPaise: 200_00},
    'It will take about 28 more days to save this again.',
  ],
])(
  'moving %d paise in a jar with %j says "%s"',
  (changePaise, overrides, expected) => {
    expect(describeMoveEffect({...JAR, ...overrides}, changePaise)).toBe(
      expected,
    );
  },
);
