import {listNotificationValues} from '../../dev/testing/features/accounts';
import {saveAllowance, WEEKDAYS} from '../../dev/testing/features/allowances';
import {saveLimits} from '../../dev/testing/features/cards';
import {createJar, updateJar} from '../../dev/testing/features/savings';
import {createTask, updateDefinition} from '../../dev/testing/features/tasks';
import {setUpTestServer} from '../../dev/testing/testServer';

const server = setUpTestServer();
let family;

beforeEach(async () => {
  family = await server.createFamily();
});

describe('limits', () => {
  test('that are saved unchanged notify nobody', async () => {
    await saveLimits(family, {});

    expect(
      await listNotificationValues(family.child, 'limits_changed'),
    ).toEqual([]);
  });

  test('that change tell the child which', async () => {
    await saveLimits(family, {dailyCapPaise: 300_00});

    expect(
      await listNotificationValues(family.child, 'limits_changed'),
    ).toEqual([{dailyCapPaise: 300_00}]);
  });

  test('that are omitted keep their values', async () => {
    await saveLimits(family, {dailyCapPaise: 300_00});

    const {body} = await family.parent.put('/limits', {
      childUserId: family.child.id,
      onlineEnabled: false,
    });

    expect(body).toMatchObject({dailyCapPaise: 300_00, onlineEnabled: false});
  });

  test('of ₹0 are refused', async () => {
    const {body} = await family.parent.put('/limits', {
      childUserId: family.child.id,
      dailyCapPaise: 0,
    });

    expect(body).toMatchObject({code: 'invalid_value', field: 'dailyCapPaise'});
  });
});

test('an allowance keeps the fields that a change omits', async () => {
  await saveAllowance(family, {savingsPercent: 20});

  const {body} = await family.parent.put('/allowance', {
    childUserId: family.child.id,
    amountPaise: 150_00,
  });

  expect(body).toMatchObject({
    amountPaise: 150_00,
    weekday: WEEKDAYS.tuesday,
    savingsPercent: 20,
    enabled: true,
  });
});

test('a new allowance needs its amount', async () => {
  const {body} = await family.parent.put('/allowance', {
    childUserId: family.child.id,
    weekday: 2,
  });

  expect(body).toMatchObject({code: 'invalid_request', field: 'amountPaise'});
});

test('a jar that is saved unchanged notifies nobody', async () => {
  await updateJar(family.parent, await createJar(family.child), {});

  expect(await listNotificationValues(family.child, 'jar_updated')).toEqual([]);
});

test('a task that is saved unchanged notifies nobody', async () => {
  await updateDefinition(family, await createTask(family), {
    rewardPaise: 20_00,
  });

  expect(await listNotificationValues(family.child, 'task_updated')).toEqual(
    [],
  );
});
