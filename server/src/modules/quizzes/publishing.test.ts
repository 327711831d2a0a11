import {addDays, DAYS_PER_WEEK} from '@potli/common';
import starterQuizzes from '../../../../data/starterQuizzes.json';
import {MONDAY, TUESDAY} from '../../../../dev/testing/features/dates';
import {
  buildQuiz,
  CORRECT_ANSWERS,
  publishQuiz,
  submitAttempt,
} from '../../../../dev/testing/features/quizzes';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

test('publishes all twelve starter quizzes', async () => {
  const quizzes = starterQuizzes.map((quiz, index) => ({
    ...quiz,
    weekStart: addDays(MONDAY, index * DAYS_PER_WEEK),
  }));

  const quizIds = await Promise.all(
    quizzes.map(quiz => publishQuiz(server, quiz)),
  );

  expect(new Set(quizIds).size).toBe(12);
});

test('refuses a weekStart that is not a Monday', async () => {
  const quiz = buildQuiz({weekStart: TUESDAY});

  const response = await server.operations.post('/operations/quizzes', quiz);

  expect(response).toMatchObject({status: 422, body: {field: 'weekStart'}});
});

test('returns the same id when an identical quiz is published again', async () => {
  const quizId = await publishQuiz(server);

  const repeatedQuizId = await publishQuiz(server);

  expect(repeatedQuizId).toBe(quizId);
});

test('refuses answers to a quiz that has been replaced', async () => {
  const {child} = await server.createFamily();
  const replacedQuizId = await publishQuiz(server);
  await publishQuiz(server, {title: 'Interest'});

  const response = await submitAttempt(child, replacedQuizId, CORRECT_ANSWERS);

  expect(response.status).toBe(404);
});

test('refuses to replace a quiz that has an attempt', async () => {
  const {child} = await server.createFamily();
  await submitAttempt(child, await publishQuiz(server), CORRECT_ANSWERS);

  const response = await server.operations.post(
    '/operations/quizzes',
    buildQuiz({title: 'Interest'}),
  );

  expect(response.status).toBe(409);
});
