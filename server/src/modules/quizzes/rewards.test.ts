import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  listApprovals,
  listLedgerEntries,
  listNotificationValues,
} from '../../../../dev/testing/features/accounts';
import {
  CORRECT_ANSWERS,
  publishQuiz,
  submitAttempt,
  THREE_CORRECT_ANSWERS,
  WRONG_ANSWERS,
} from '../../../../dev/testing/features/quizzes';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

/** Publishes a quiz for a family that pays ₹2 for each correct answer. */
async function setUpRewardedQuiz(walletBalancePaise: number) {
  const {parent, child} = await server.createFamily({walletBalancePaise});
  await requireSuccess(
    parent.put(`/children/${child.id}/quiz-reward`, {
      rewardPerAnswerPaise: 2_00,
    }),
  );
  return {parent, child, quizId: await publishQuiz(server)};
}

test('pays no reward by default', async () => {
  const {child} = await server.createFamily({walletBalancePaise: 100_00});
  const quizId = await publishQuiz(server);

  const response = await submitAttempt(child, quizId, CORRECT_ANSWERS);

  expect(response.body).toMatchObject({rewardPaise: 0, rewardStatus: 'none'});
});

test('pays for each correct answer from the wallet', async () => {
  const {parent, child, quizId} = await setUpRewardedQuiz(6_00);

  await submitAttempt(child, quizId, THREE_CORRECT_ANSWERS);

  expect(await parent.getBalance()).toBe(0);
  expect(await listLedgerEntries(child)).toMatchObject([
    {kind: 'reward', amountPaise: 6_00},
  ]);
});

test('notifies the parent of the score and the reward', async () => {
  const {parent, child, quizId} = await setUpRewardedQuiz(100_00);

  await submitAttempt(child, quizId, THREE_CORRECT_ANSWERS);

  expect(await listNotificationValues(parent, 'quiz_completed')).toEqual([
    {score: 3, amountPaise: 6_00, isRewardPending: false},
  ]);
});

test('has no reward for a score of 0', async () => {
  const {child, quizId} = await setUpRewardedQuiz(0);

  const response = await submitAttempt(child, quizId, WRONG_ANSWERS);

  expect(response.body).toMatchObject({score: 0, rewardStatus: 'none'});
});

test('pays once for concurrent attempts', async () => {
  const {child, quizId} = await setUpRewardedQuiz(100_00);

  await Promise.all(
    Array.from({length: 4}, () =>
      submitAttempt(child, quizId, CORRECT_ANSWERS),
    ),
  );

  expect(await child.getBalance()).toBe(10_00);
});

describe('a reward that the wallet does not cover', () => {
  async function createPendingReward() {
    const {parent, child, quizId} = await setUpRewardedQuiz(9_99);
    const {id} = await requireSuccess(
      submitAttempt(child, quizId, CORRECT_ANSWERS),
    );
    return {parent, child, attemptPath: `/quiz/attempts/${id}`};
  }

  test('waits in the approvals', async () => {
    const {parent, child} = await createPendingReward();

    expect(await listApprovals(parent)).toMatchObject([
      {kind: 'quiz_reward', amountPaise: 10_00},
    ]);
    expect(await child.getBalance()).toBe(0);
  });

  test('stays pending when its approval is refused for a shortfall', async () => {
    const {parent, attemptPath} = await createPendingReward();

    const response = await parent.post(`${attemptPath}/approve`);

    expect(response).toMatchObject({status: 422, body: {shortfallPaise: 1}});
    expect(await listApprovals(parent)).toHaveLength(1);
  });

  test('is paid and reported once for two concurrent approvals', async () => {
    const {parent, child, attemptPath} = await createPendingReward();
    await parent.setBalance(100_00);

    await Promise.all([
      parent.post(`${attemptPath}/approve`),
      parent.post(`${attemptPath}/approve`),
    ]);

    expect(await child.getBalance()).toBe(10_00);
    expect(
      await listNotificationValues(child, 'quiz_reward_paid'),
    ).toMatchObject([{amountPaise: 10_00}]);
  });

  test('leaves the approvals when it is rejected', async () => {
    const {parent, attemptPath} = await createPendingReward();

    await parent.post(`${attemptPath}/reject`, {reason: 'Paid in cash'});

    expect(await listApprovals(parent)).toEqual([]);
  });

  test('is reported to the child with the reason for its rejection', async () => {
    const {parent, child, attemptPath} = await createPendingReward();

    await parent.post(`${attemptPath}/reject`, {reason: 'Paid in cash'});

    expect(await listNotificationValues(child, 'quiz_reward_rejected')).toEqual(
      [{amountPaise: 10_00, reason: 'Paid in cash'}],
    );
  });
});
