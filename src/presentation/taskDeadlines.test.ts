import {recordServerTime} from '../services/api/serverTime';
import {buildTaskReminders} from './taskReminders';
import {describeTaskState} from './taskText';

const NOW = new Date('2027-03-01T10:00:00+05:30');
const HOUR_MS = 3_600_000;

/** `expiry` is India time. */
function buildTask(expiry, overrides = {}) {
  return {
    definitionId: 'task-1',
    title: 'Water the plants',
    rewardPaise: 20_00,
    repeat: 'once',
    status: 'open',
    occurrenceDate: '2027-03-01',
    expiresAt: expiry && new Date(`${expiry}+05:30`),
    ...overrides,
  };
}

function buildReminders(actionableTasks, overrides = {}) {
  return buildTaskReminders(
    {actionableTasks, repeatingTasks: [], pause: null, ...overrides},
    NOW,
  );
}

beforeEach(() => recordServerTime(NOW.toISOString()));

test.each([
  ['2027-03-01T10:01', '1 minute left'],
  ['2027-03-01T10:59', '59 minutes left'],
  ['2027-03-01T11:00', '1 hour left'],
  ['2027-03-02T00:00', '14 hours left'],
  ['2027-03-03T00:00', 'Due Tue, 2\u00a0Mar, 11:59\u00a0pm'],
])('at 10:00, a task that expires at %s says "%s"', (expiry, expected) => {
  expect(describeTaskState(buildTask(expiry), NOW)).toBe(expected);
});

test('tomorrow’s daily task says that it starts tomorrow', () => {
  const task = buildTask('2027-03-02T09:01', {
    repeat: 'daily',
    occurrenceDate: '2027-03-02',
  });

  expect(describeTaskState(task, NOW)).toBe('Starts tomorrow');
});

test('a reminder comes an hour before the deadline', () => {
  const reminders = buildReminders([buildTask('2027-03-01T18:00')]);

  expect(reminders).toEqual([
    {
      id: 'task:task-1:2027-03-01',
      title: 'Water the plants',
      body: 'Finish it in time to earn ₹20',
      delayMs: 7 * HOUR_MS,
    },
  ]);
});

test('the reminder for a midnight deadline comes at 20:00', () => {
  const reminders = buildReminders([buildTask('2027-03-02T00:00')]);

  expect(reminders).toMatchObject([{delayMs: 10 * HOUR_MS}]);
});

test.each([null, '2027-03-01T11:00'])(
  'a task with the expiry %s gets no reminder',
  expiry => {
    expect(buildReminders([buildTask(expiry)])).toEqual([]);
  },
);

test('a repeating task has reminders a week ahead, on its weekdays outside a pause', () => {
  const task = {
    id: 'task',
    dueTime: '18:00',
    weekdays: [1, 2, 3],
    scheduledThroughOn: '2027-03-01',
  };

  const reminders = buildReminders([], {
    repeatingTasks: [task],
    pause: {startsOn: '2027-03-03', endsOn: '2027-03-04'},
  });

  expect(reminders.map(({id}) => id.slice(-5))).toEqual(['03-02', '03-08']);
});
