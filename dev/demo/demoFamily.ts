import type {
  ChildOverview,
  CurrentQuiz,
  Metal,
  MetalPrice,
  Page,
  Task,
} from '@potli/common';
import starterQuizzes from '../../data/starterQuizzes.json';
import {requireSuccess} from '../client/ApiClient';
import {addChild, createParent, type TestMember} from '../client/testFamilies';
import {TEST_CARDS, TEST_LOGINS} from '../testCredentials';

export interface DemoFamily {
  parent: TestMember;
  teen: TestMember;
  tween: TestMember;
}

export async function getJarPath(
  child: TestMember,
  jarIndex: number,
): Promise<string> {
  const {savingsJars} = await requireSuccess(
    child.get<ChildOverview>(`/children/${child.id}`),
  );
  return `/savings-jars/${savingsJars[jarIndex]?.id}`;
}

export async function addMoney(
  parent: TestMember,
  amountPaise: number,
): Promise<void> {
  await requireSuccess(
    parent.post('/topups', {amountPaise, card: TEST_CARDS.succeeds}),
  );
}

export async function createDemoFamily(baseUrl: string): Promise<DemoFamily> {
  const parent = await createParent(baseUrl, TEST_LOGINS.parent);
  const teen = await addChild(parent, TEST_LOGINS.teen);
  const tween = await addChild(parent, TEST_LOGINS.tween);
  await addMoney(parent, 4_000_00);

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
      targetPaise: 400_00,
      icon: 'gift',
    }),
  );
  await requireSuccess(
    tween.put(await getJarPath(tween, 0), {
      goalName: 'Bicycle',
      targetPaise: 3_000_00,
      icon: 'bike',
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
      rewardPaise: 15_00,
      repeat: 'daily',
    }),
  );
  await requireSuccess(
    parent.post('/tasks', {
      childUserId: tween.id,
      title: 'Water the plants',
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
  return {parent, teen, tween};
}

export async function submitTasks(child: TestMember): Promise<void> {
  const {items} = await requireSuccess(
    child.get<Page<Task>>('/tasks?group=actionable'),
  );
  for (const task of items) {
    await requireSuccess(child.post(`/tasks/${task.id}/submit`));
  }
}

export async function approveTasks(parent: TestMember): Promise<void> {
  const {items} = await requireSuccess(
    parent.get<Page<{id: string}>>('/approvals'),
  );
  for (const {id} of items) {
    await requireSuccess(parent.post(`/tasks/${id}/approve`));
  }
}

export async function takeQuiz(
  child: TestMember,
  score: number,
): Promise<void> {
  const {id, title} = await requireSuccess(
    child.get<CurrentQuiz>('/quiz/current'),
  );
  const answers = starterQuizzes
    .find(quiz => quiz.title === title)
    ?.questions.map(({correctIndex}, index) =>
      index < score ? correctIndex : (correctIndex + 1) % 4,
    );
  await requireSuccess(child.post('/quiz/attempts', {quizId: id, answers}));
}

export async function buyMetal(
  buyer: TestMember,
  metal: Metal,
  amountPaise: number,
  childUserId?: string,
): Promise<void> {
  const {quoteId} = await requireSuccess(
    buyer.get<MetalPrice>(`/metal/quote?metal=${metal}`),
  );
  await requireSuccess(
    buyer.post('/metal/trades', {
      quoteId,
      side: 'buy',
      amountPaise,
      childUserId,
    }),
  );
}
