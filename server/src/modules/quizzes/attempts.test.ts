import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addChild} from '../../../../dev/client/testFamilies';
import {listItems} from '../../../../dev/testing/features/accounts';
import {
  buildInstant,
  MONDAY,
  NEXT_MONDAY,
  SUNDAY,
} from '../../../../dev/testing/features/dates';
import {
  buildQuiz,
  CORRECT_ANSWERS,
  publishQuiz,
  submitAttempt,
  THREE_CORRECT_ANSWERS,
  WRONG_ANSWERS,
} from '../../../../dev/testing/features/quizzes';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

const SOLUTION_PATTERN = /correctIndex|explanation/i;

test('serves the questions without their solutions before an attempt', async () => {
  const {child} = await server.createFamily();
  await publishQuiz(server);

  const responses = await Promise.all([
    child.get('/quiz/current'),
    child.get('/me'),
  ]);

  const responseText = JSON.stringify(responses);
  expect(responseText).toContain('Question 4');
  expect(responseText).not.toMatch(SOLUTION_PATTERN);
});

test('returns the score and the solutions with an attempt', async () => {
  const {child} = await server.createFamily();
  const quizId = await publishQuiz(server);

  const response = await submitAttempt(child, quizId, THREE_CORRECT_ANSWERS);

  expect(response.body).toMatchObject({
    score: 3,
    questions: buildQuiz().questions,
  });
});

test("hides the solutions in a sibling's attempt", async () => {
  const {parent, child} = await server.createFamily();
  const sibling = await addChild(parent);
  const {id} = await requireSuccess(
    submitAttempt(sibling, await publishQuiz(server), CORRECT_ANSWERS),
  );

  const response = await child.get(`/quiz/attempts/${id}`);

  expect(response.status).toBe(404);
});

test('refuses a second attempt and keeps the first score', async () => {
  const {child} = await server.createFamily();
  const quizId = await publishQuiz(server);
  await submitAttempt(child, quizId, THREE_CORRECT_ANSWERS);

  const response = await submitAttempt(child, quizId, CORRECT_ANSWERS);

  expect(response).toMatchObject({
    status: 409,
    body: {code: 'quiz_already_attempted'},
  });
  expect((await child.get('/quiz/current')).body).toMatchObject({
    attempt: {score: 3},
  });
});

test('allows each sibling an attempt', async () => {
  const {parent, child} = await server.createFamily();
  const quizId = await publishQuiz(server);
  await requireSuccess(
    submitAttempt(await addChild(parent), quizId, CORRECT_ANSWERS),
  );

  const response = await submitAttempt(child, quizId, CORRECT_ANSWERS);

  expect(response.status).toBe(200);
});

test.each(['2027-02-22', NEXT_MONDAY])(
  'refuses an attempt at the quiz of another week, %s',
  async weekStart => {
    const {child} = await server.createFamily();
    const quizId = await publishQuiz(server, {weekStart});

    const response = await submitAttempt(child, quizId, CORRECT_ANSWERS);

    expect(response).toMatchObject({status: 409, body: {code: 'quiz_closed'}});
  },
);

test('serves a quiz until the end of Sunday, India time', async () => {
  const {child} = await server.createFamily();
  const quizId = await publishQuiz(server);
  server.clock.setTime(buildInstant(SUNDAY, '23:59:59'));

  const response = await child.get('/quiz/current');

  expect(response.body).toMatchObject({id: quizId, attempt: null});
});

test('reports a week with no quiz', async () => {
  const {child} = await server.createFamily();
  await publishQuiz(server);
  server.clock.setTime(buildInstant(NEXT_MONDAY));

  const response = await child.get('/quiz/current');

  expect(response).toMatchObject({
    status: 200,
    body: {id: null, questions: []},
  });
});

test('lists past results, the newest first', async () => {
  const {child} = await server.createFamily();
  await submitAttempt(child, await publishQuiz(server), WRONG_ANSWERS);
  server.clock.setTime(buildInstant(NEXT_MONDAY));
  await submitAttempt(
    child,
    await publishQuiz(server, {weekStart: NEXT_MONDAY}),
    CORRECT_ANSWERS,
  );

  const attempts = await listItems(child, '/quiz/attempts');

  expect(attempts).toMatchObject([
    {weekStart: NEXT_MONDAY, score: 5},
    {weekStart: MONDAY, score: 0},
  ]);
});
