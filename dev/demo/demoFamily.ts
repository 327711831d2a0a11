import {requireSuccess} from '../client/ApiClient';
import {
  addChild,
  addSecondParent,
  createParent,
  type TestMember,
} from '../client/testFamilies';
import {TEST_CARDS, TEST_LOGINS} from '../testCredentials';
import {getJarPath} from './memberActions';

export interface DemoFamily {
  parent: TestMember;
  secondParent: TestMember;
  teen: TestMember;
  tween: TestMember;
}

export async function createDemoFamily(baseUrl: string): Promise<DemoFamily> {
  const parent = await createParent(baseUrl, TEST_LOGINS.parent);
  const teen = await addChild(parent, TEST_LOGINS.teen);
  const tween = await addChild(parent, TEST_LOGINS.tween);
  const secondParent = await addSecondParent(parent, TEST_LOGINS.secondParent);
  await requireSuccess(parent.put('/me', {displayName: 'Mummy'}));
  await requireSuccess(secondParent.put('/me', {displayName: 'Papa'}));
  await requireSuccess(
    parent.post('/topups', {
      amountPaise: 4_000_00,
      card: TEST_CARDS.succeeds,
      shouldSaveCard: true,
    }),
  );
  await requireSuccess(
    teen.put('/me/appearance', {avatar: 'guitar-electric', color: 'teal'}),
  );
  await requireSuccess(
    tween.put('/me/appearance', {avatar: 'panda', color: 'purple'}),
  );

  await requireSuccess(
    teen.put(await getJarPath(teen, 0), {
      goalName: 'Headphones',
      targetPaise: 2_000_00,
      icon: 'headphones',
    }),
  );
  await requireSuccess(
    teen.post('/savings-jars', {
      goalName: "Nani's birthday gift",
      targetPaise: 200_00,
      icon: 'gift',
    }),
  );
  await requireSuccess(
    tween.put(await getJarPath(tween, 0), {
      goalName: 'Bicycle',
      targetPaise: 3_000_00,
      icon: 'bike',
      autoDepositPaise: 20_00,
    }),
  );
  await requireSuccess(
    secondParent.put(`${await getJarPath(tween, 0)}/match`, {
      matchPaise: 500_00,
    }),
  );

  await requireSuccess(
    parent.put('/allowance', {
      childUserId: teen.id,
      amountPaise: 400_00,
      weekday: 1,
      enabled: true,
      savingsPercent: 20,
    }),
  );
  await requireSuccess(
    parent.put('/allowance', {
      childUserId: tween.id,
      amountPaise: 200_00,
      weekday: 6,
      enabled: true,
      savingsPercent: 30,
    }),
  );
  await requireSuccess(
    parent.put('/limits', {
      childUserId: tween.id,
      dailyCapPaise: 150_00,
      perTxnCapPaise: 100_00,
      onlineEnabled: false,
      inStoreEnabled: true,
    }),
  );

  await requireSuccess(
    parent.post('/tasks', {
      childUserId: teen.id,
      title: 'Walk Bruno',
      icon: 'dog',
      rewardPaise: 15_00,
      repeat: 'daily',
    }),
  );
  await requireSuccess(
    parent.post('/tasks', {
      childUserId: tween.id,
      title: 'Water the plants',
      icon: 'sprout',
      rewardPaise: 5_00,
      repeat: 'daily',
    }),
  );
  await requireSuccess(
    parent.post('/tasks', {
      childUserId: tween.id,
      title: 'Read for 20 minutes',
      rewardPaise: 10_00,
      repeat: 'daily',
      dueTime: '21:00',
      icon: 'book-open-variant',
      weekdays: [1, 2, 3, 4, 5],
    }),
  );
  await requireSuccess(
    teen.put('/budget', {
      plannedPaise: {food: 120_00, travel: 100_00, entertainment: 150_00},
    }),
  );
  for (const child of [teen, tween]) {
    await requireSuccess(
      parent.put(`/children/${child.id}/quiz-reward`, {
        rewardPerAnswerPaise: 2_00,
      }),
    );
    await requireSuccess(
      parent.post('/transfers', {
        childUserId: child.id,
        amountPaise: 251_00,
        note: 'Welcome to Potli!',
      }),
    );
  }
  return {parent, secondParent, teen, tween};
}
