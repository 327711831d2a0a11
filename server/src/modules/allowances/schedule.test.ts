import {
  getChildOverview,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {
  listRuns,
  saveAllowance,
  WEEKDAYS,
} from '../../../../dev/testing/features/allowances';
import {
  buildInstant,
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  NEXT_SUNDAY,
  NEXT_WEDNESDAY,
  SUNDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../dev/testing/features/dates';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

test('pays at once when the weekday is today and 06:00 has passed', async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});

  const allowance = await saveAllowance(family, {weekday: WEEKDAYS.monday});

  expect(allowance).toMatchObject({lastRunOn: MONDAY, nextRunOn: NEXT_MONDAY});
  expect(await family.child.getBalance()).toBe(100_00);
  expect(await family.parent.getBalance()).toBe(400_00);
});

test.each(['00:00', '05:59'])(
  'schedules today without paying when saved at %s',
  async time => {
    const family = await server.createFamily({walletBalancePaise: 500_00});
    server.clock.setTime(buildInstant(TUESDAY, time));

    const allowance = await saveAllowance(family, {weekday: WEEKDAYS.tuesday});

    expect(allowance.nextRunOn).toBe(TUESDAY);
    expect(await family.child.getBalance()).toBe(0);
  },
);

test('schedules next Wednesday when Wednesday is chosen on Friday', async () => {
  const family = await server.createFamily();
  server.clock.setTime(buildInstant(FRIDAY, '12:00'));

  const allowance = await saveAllowance(family, {weekday: WEEKDAYS.wednesday});

  expect(allowance.nextRunOn).toBe(NEXT_WEDNESDAY);
});

test.each([
  {name: 'saved again', edits: [{}]},
  {name: 'switched off and on', edits: [{enabled: false}, {enabled: true}]},
  {name: 'moved to Wednesday', edits: [{weekday: WEEKDAYS.wednesday}]},
  {name: 'moved to Sunday', edits: [{weekday: WEEKDAYS.sunday}]},
])(
  'pays once in a week when a rule paid on Monday is $name',
  async ({edits}) => {
    const family = await server.createFamily({walletBalancePaise: 500_00});
    await saveAllowance(family, {weekday: WEEKDAYS.monday});

    for (const edit of edits) {
      await saveAllowance(family, {weekday: WEEKDAYS.monday, ...edit});
    }
    await server.runJobs(buildInstant(SUNDAY, '23:59'));

    expect(await family.child.getBalance()).toBe(100_00);
  },
);

test("counts a skipped run as the week's run", async () => {
  const family = await server.createFamily({walletBalancePaise: 0});
  await saveAllowance(family, {weekday: WEEKDAYS.monday});

  const allowance = await saveAllowance(family, {weekday: WEEKDAYS.wednesday});

  expect(allowance.nextRunOn).toBe(NEXT_WEDNESDAY);
});

test('counts a late run in the week of its due date', async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  await saveAllowance(family, {weekday: WEEKDAYS.sunday});
  await server.runJobs(buildInstant(NEXT_MONDAY, '09:00'));

  const allowance = await saveAllowance(family, {weekday: WEEKDAYS.sunday});

  expect(allowance).toMatchObject({lastRunOn: SUNDAY, nextRunOn: NEXT_SUNDAY});
});

test.each([{amountPaise: 300_00}, {enabled: false}])(
  'pays a due run under the previous rule before saving %j',
  async edit => {
    const family = await server.createFamily({walletBalancePaise: 500_00});
    await saveAllowance(family, {amountPaise: 100_00});
    server.clock.setTime(buildInstant(TUESDAY, '06:00'));

    await saveAllowance(family, edit);

    expect(await listRuns(family)).toMatchObject([
      {dueOn: TUESDAY, status: 'paid', amountPaise: 100_00},
    ]);
  },
);

test.each([{amountPaise: 300_00}, {savingsPercent: 50}])(
  'keeps the next date when saving only %j',
  async edit => {
    const family = await server.createFamily({walletBalancePaise: 500_00});
    await saveAllowance(family, {weekday: WEEKDAYS.monday});
    await saveAllowance(family, {weekday: WEEKDAYS.wednesday});
    server.clock.setTime(buildInstant(WEDNESDAY, '12:00'));

    const allowance = await saveAllowance(family, {
      weekday: WEEKDAYS.wednesday,
      ...edit,
    });

    expect(allowance.nextRunOn).toBe(NEXT_WEDNESDAY);
  },
);

test('keeps the savings share when an edit omits it', async () => {
  const family = await server.createFamily();
  await saveAllowance(family, {savingsPercent: 25});

  const allowance = await saveAllowance(family, {amountPaise: 200_00});

  expect(allowance.savingsPercent).toBe(25);
});

test('gives a disabled rule no next date', async () => {
  const family = await server.createFamily();
  await saveAllowance(family);

  const allowance = await saveAllowance(family, {enabled: false});

  expect(allowance).toMatchObject({enabled: false, nextRunOn: null});
});

test('accrues no runs while a rule is disabled', async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  await saveAllowance(family);
  await saveAllowance(family, {enabled: false});
  await server.runJobs(buildInstant('2027-03-22', '10:00'));

  const allowance = await saveAllowance(family, {enabled: true});

  expect(allowance.nextRunOn).toBe('2027-03-23');
  expect(await listRuns(family)).toEqual([]);
});

test("keeps this week's Friday when Wednesday is chosen on Thursday", async () => {
  const family = await server.createFamily({walletBalancePaise: 500_00});
  await saveAllowance(family, {weekday: 5});
  server.clock.setTime(buildInstant('2027-03-04'));

  await saveAllowance(family, {weekday: WEEKDAYS.wednesday});

  await server.runJobs(buildInstant(FRIDAY, '06:00'));
  expect((await getChildOverview(family)).allowance).toMatchObject({
    lastRunOn: FRIDAY,
    nextRunOn: NEXT_WEDNESDAY,
  });
});

test.each([
  [{enabled: false}, 'allowance_paused'],
  [{amountPaise: 50_00}, 'allowance_changed'],
])('the edit %j tells the child once', async (edit, kind) => {
  const family = await server.createFamily();
  await saveAllowance(family);

  await saveAllowance(family, edit);
  await saveAllowance(family, edit);

  expect(await listNotificationValues(family.child, kind)).toHaveLength(1);
});
