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
import type {TestMember} from '../client/testFamilies';

export async function getJarPath(
  child: TestMember,
  jarIndex: number,
): Promise<string> {
  const {savingsJars} = await requireSuccess(
    child.get<ChildOverview>(`/children/${child.id}`),
  );
  return `/savings-jars/${savingsJars[jarIndex]?.id}`;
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

export async function submitQuizAttempt(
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
