import {
  buildInstant,
  NEXT_MONDAY,
} from '../../../../dev/testing/features/dates';
import {
  CORRECT_ANSWERS,
  publishQuiz,
  submitAttempt,
} from '../../../../dev/testing/features/quizzes';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let family;
let quizId;

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 500_00});
  quizId = await publishQuiz(server);
});

function setReward(rewardPerAnswerPaise) {
  return family.parent.put(`/children/${family.child.id}/quiz-reward`, {
    rewardPerAnswerPaise,
  });
}

test.each([
  ['00:59', 200],
  ['01:00', 409],
])(
  "last week's quiz at %s on Monday answers %i",
  async (time, expectedStatus) => {
    server.clock.setTime(buildInstant(NEXT_MONDAY, time));

    expect(
      (await submitAttempt(family.child, quizId, CORRECT_ANSWERS)).status,
    ).toBe(expectedStatus);
  },
);

test('an attempt is paid the reward that its start showed', async () => {
  await setReward(10_00);
  await family.child.get('/quiz/current');
  await setReward(2_00);

  await submitAttempt(family.child, quizId, CORRECT_ANSWERS);

  expect(await family.child.getBalance()).toBe(50_00);
});
