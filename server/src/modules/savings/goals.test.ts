import {listNotificationValues} from '../../../../dev/testing/features/accounts';
import {saveAllowance} from '../../../../dev/testing/features/allowances';
import {buildInstant, TUESDAY} from '../../../../dev/testing/features/dates';
import {
  createJar,
  depositIntoJar,
  updateJar,
  withdrawFromJar,
} from '../../../../dev/testing/features/savings';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

test('notifies child and parent when a deposit reaches the target', async () => {
  const {parent, child} = await server.createFamily({
    childBalancePaise: 100_00,
  });
  const jar = await createJar(child, {targetPaise: 100_00});

  await depositIntoJar(child, jar, 100_00);

  for (const member of [parent, child]) {
    expect(await listNotificationValues(member, 'jar_goal_reached')).toEqual([
      {savingsJarId: jar.id, goalName: jar.goalName},
    ]);
  }
});

test('does not notify one paisa below the target', async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  const jar = await createJar(child, {targetPaise: 100_00});

  await depositIntoJar(child, jar, 99_99);

  expect(await listNotificationValues(child, 'jar_goal_reached')).toEqual([]);
});

test('notifies once when the same target is reached twice', async () => {
  const {child} = await server.createFamily({childBalancePaise: 100_00});
  const jar = await createJar(child, {targetPaise: 100_00});
  await depositIntoJar(child, jar, 100_00);
  await withdrawFromJar(child, jar, 50_00);
  await updateJar(child, jar, {goalName: 'Cycle', targetPaise: 100_00});

  await depositIntoJar(child, jar, 50_00);

  expect(await listNotificationValues(child, 'jar_goal_reached')).toHaveLength(
    1,
  );
});

test('notifies again when a raised target is reached', async () => {
  const {child} = await server.createFamily({childBalancePaise: 200_00});
  const jar = await createJar(child, {targetPaise: 100_00});
  await depositIntoJar(child, jar, 100_00);
  await updateJar(child, jar, {targetPaise: 200_00});

  await depositIntoJar(child, jar, 100_00);

  expect(await listNotificationValues(child, 'jar_goal_reached')).toHaveLength(
    2,
  );
});

test('notifies when the target is lowered to the balance', async () => {
  const {child} = await server.createFamily({childBalancePaise: 50_00});
  const jar = await createJar(child, {targetPaise: 100_00});
  await depositIntoJar(child, jar, 50_00);

  await updateJar(child, jar, {targetPaise: 50_00});

  expect(await listNotificationValues(child, 'jar_goal_reached')).toHaveLength(
    1,
  );
});

test("notifies when an allowance's savings share reaches the target", async () => {
  const family = await server.createFamily({walletBalancePaise: 100_00});
  await createJar(family.child, {targetPaise: 50_00, isPrimary: true});
  await saveAllowance(family, {amountPaise: 100_00, savingsPercent: 50});

  await server.runJobs(buildInstant(TUESDAY, '06:00'));

  expect(
    await listNotificationValues(family.child, 'jar_goal_reached'),
  ).toHaveLength(1);
});
