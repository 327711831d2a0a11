import {addDays, sumBy} from '@potli/common';
import fc from 'fast-check';
import {requireSuccess} from '../../../dev/client/ApiClient';
import {
  CORRECT_ANSWERS,
  WRONG_ANSWERS,
} from '../../../dev/testing/features/quizzes';
import {
  getBalanceRefusal,
  getRequestCountRefusal,
  moveMoney,
  type FamilyModel,
} from './familyModel';
import {
  childIndexArbitrary,
  defineOperation,
  expectOutcome,
  getToday,
  indexArbitrary,
  postMoneyWrite,
  selectRecentItem,
} from './operation';

const rewardArbitrary = fc.integer({min: 1_00, max: 150_00});

async function requestMoney(family: FamilyModel, {childIndex, amountPaise}) {
  const child = family.children[childIndex];
  const refusalCode = getRequestCountRefusal(family, child);
  const response = await child.client.post('/money-requests', {
    amountPaise,
    reason: 'Lunch',
  });
  expectOutcome(response, refusalCode);
  if (!refusalCode) {
    const path = `/money-requests/${response.body.id}`;
    family.approvals.push({path, child, amountPaise, isOpen: true});
  }
}

async function createTask(
  family: FamilyModel,
  {childIndex, amountPaise, repeat},
) {
  const child = family.children[childIndex];
  const {definitionId} = await requireSuccess(
    family.parent.client.post('/tasks', {
      childUserId: child.client.id,
      title: 'Water the plants',
      rewardPaise: amountPaise,
      repeat,
    }),
  );
  const task = {definitionId, child, amountPaise, date: getToday(family)};
  family.unsubmittedTasks.push(task);
  if (repeat === 'daily') {
    family.dailyTasks.push({...task});
  }
}

async function submitTask(family: FamilyModel) {
  const task = family.unsubmittedTasks.pop();
  if (!task) {
    return 'skipped';
  }
  const {definitionId, child, amountPaise, date} = task;
  const occurrences = await family.server.context.database
    .selectFrom('tasks')
    .select('id')
    .where('definitionId', '=', definitionId)
    .where('occurrenceDate', '=', date)
    .execute();
  expect(occurrences).toHaveLength(1);
  const path = `/tasks/${occurrences[0].id}`;
  const refusalCode = date < getToday(family) ? 'status_conflict' : null;
  expectOutcome(await child.client.post(`${path}/submit`), refusalCode);
  if (!refusalCode) {
    family.approvals.push({path, date, child, amountPaise, isOpen: true});
  }
}

async function attemptQuiz(
  family: FamilyModel,
  {childIndex, answers, rewardPerAnswerPaise},
  {quizId},
) {
  const {parent} = family;
  const child = family.children[childIndex];
  await requireSuccess(
    parent.client.put(`/children/${child.client.id}/quiz-reward`, {
      rewardPerAnswerPaise,
    }),
  );
  const refusalCode =
    child.attemptedQuizId === quizId ? 'quiz_already_attempted' : null;
  const response = await child.client.post('/quiz/attempts', {quizId, answers});
  expectOutcome(response, refusalCode);
  if (refusalCode) {
    return;
  }
  child.attemptedQuizId = quizId;
  const amountPaise =
    answers.filter((answer, index) => answer === CORRECT_ANSWERS[index])
      .length * rewardPerAnswerPaise;
  if (amountPaise <= parent.balancePaise) {
    moveMoney(parent, child, amountPaise);
  } else {
    const path = `/quiz/attempts/${response.body.id}`;
    family.approvals.push({path, child, amountPaise, isOpen: true});
  }
}

async function approveItem(family: FamilyModel, {index}) {
  const approval = selectRecentItem(family.approvals, index);
  if (!approval) {
    return 'skipped';
  }
  const {parent} = family;
  const {path, child, amountPaise, isOpen} = approval;
  const refusalCode =
    isOpen ||
    (approval.isSentBack && getToday(family) <= addDays(approval.date, 7))
      ? getBalanceRefusal(parent, amountPaise)
      : 'status_conflict';
  await postMoneyWrite(
    family,
    parent.client,
    `${path}/approve`,
    {},
    refusalCode,
  );
  if (!refusalCode) {
    moveMoney(parent, child, amountPaise);
    approval.isOpen = false;
    approval.isSentBack = false;
  }
}

async function approveAllTasks(family: FamilyModel) {
  const {parent} = family;
  const tasks = family.approvals.filter(
    ({path, isOpen}) => isOpen && path.startsWith('/tasks'),
  );
  if (tasks.length === 0) {
    return 'skipped';
  }
  const refusalCode = getBalanceRefusal(
    parent,
    sumBy(tasks, task => task.amountPaise),
  );
  const taskIds = tasks.map(({path}) => path.split('/').pop());
  await postMoneyWrite(
    family,
    parent.client,
    '/task-approvals',
    {taskIds},
    refusalCode,
  );
  for (const task of refusalCode ? [] : tasks) {
    moveMoney(parent, task.child, task.amountPaise);
    task.isOpen = false;
  }
}

async function rejectItem(family: FamilyModel, {index}) {
  const approval = selectRecentItem(family.approvals, index);
  if (!approval) {
    return 'skipped';
  }
  const response = await family.parent.client.post(`${approval.path}/reject`, {
    reason: 'Not today',
  });
  expectOutcome(response, approval.isOpen ? null : 'status_conflict');
  approval.isSentBack ||= approval.isOpen && approval.path.startsWith('/tasks');
  approval.isOpen = false;
}

export function applyDailyTaskJob(family: FamilyModel) {
  const today = getToday(family);
  for (const task of family.dailyTasks.filter(({date}) => date < today)) {
    task.date = today;
    family.unsubmittedTasks.push({...task});
  }
}

export const APPROVAL_OPERATIONS = [
  defineOperation(1, requestMoney, {
    childIndex: childIndexArbitrary,
    amountPaise: rewardArbitrary,
  }),
  defineOperation(1, createTask, {
    childIndex: childIndexArbitrary,
    amountPaise: rewardArbitrary,
    repeat: fc.constantFrom('once', 'daily'),
  }),
  defineOperation(2, submitTask, {}),
  defineOperation(1, approveAllTasks, {}),
  defineOperation(2, attemptQuiz, {
    childIndex: childIndexArbitrary,
    answers: fc.tuple(
      ...CORRECT_ANSWERS.map((answer, index) =>
        fc.constantFrom(answer, WRONG_ANSWERS[index]),
      ),
    ),
    rewardPerAnswerPaise: rewardArbitrary,
  }),
  defineOperation(4, approveItem, {index: indexArbitrary}),
  defineOperation(1, rejectItem, {index: indexArbitrary}),
];
