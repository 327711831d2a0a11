import {
  getIndiaDate,
  getWeekStart,
  type NewQuizAttempt,
  type QuizAttempt,
  type QuizReview,
} from '@potli/common';
import {getChild, type LockedScope} from '../../core/family/scope';
import {payChild} from '../../core/ledger/movements';
import {recordOutcome} from '../../core/notifications/outcomes';
import {createNotifications} from '../../core/notifications/service';
import {ApiError, requireFound, requireStatus} from '../../http/ApiError';
import {getQuizReview} from './queries';

/** Pays or rejects a pending reward. */
export async function resolveQuizReward(
  scope: LockedScope,
  attemptId: string,
  rewardStatus: 'paid' | 'rejected',
  reason?: string,
): Promise<QuizAttempt> {
  const attempt = await getQuizReview(scope, attemptId);
  requireStatus(attempt.rewardStatus, ['pending']);
  const child = getChild(scope, attempt.userId);
  const amountPaise = attempt.rewardPaise;
  if (rewardStatus === 'paid') {
    await payChild(scope, {
      kind: 'reward',
      child,
      amountPaise,
      details: {type: 'quiz_reward', title: attempt.title},
    });
  }
  await scope.database
    .updateTable('quizAttempts')
    .set({rewardStatus})
    .where('id', '=', attemptId)
    .execute();
  await recordOutcome(
    scope,
    attemptId,
    rewardStatus === 'paid' ? 'approved' : 'rejected',
  );
  await createNotifications(scope, [
    {
      recipient: child,
      child,
      kind: `quiz_reward_${rewardStatus}`,
      values: {amountPaise, reason: reason || null},
    },
  ]);
  return {...attempt, rewardStatus};
}

export async function submitAttempt(
  scope: LockedScope,
  {quizId, answers}: NewQuizAttempt,
): Promise<QuizReview> {
  const {database, member: child, parent, now} = scope;
  const quiz = requireFound(
    await database
      .selectFrom('quizzes')
      .selectAll()
      .where('id', '=', quizId)
      .forKeyShare()
      .executeTakeFirst(),
    'quiz',
  );
  if (quiz.weekStart !== getWeekStart(getIndiaDate(now))) {
    throw new ApiError(
      'quiz_closed',
      `quiz is for the week of ${quiz.weekStart}`,
    );
  }

  const score = quiz.questions.filter(
    (question, index) => question.correctIndex === answers[index],
  ).length;
  const rewardPaise = score * child.quizRewardPaise;
  const {id} = await database
    .insertInto('quizAttempts')
    .values({
      quizId,
      userId: child.id,
      answers,
      score,
      rewardPaise,
      rewardStatus: rewardPaise > 0 ? 'pending' : 'none',
      submittedAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('quiz_already_attempted', 'quiz allows one attempt'),
    );

  const isRewardPending = rewardPaise > parent.account.balancePaise;
  if (rewardPaise > 0 && !isRewardPending) {
    await resolveQuizReward(scope, id, 'paid');
  }
  await createNotifications(scope, [
    {
      recipient: parent,
      child,
      subjectId: id,
      kind: 'quiz_completed',
      values: {score, amountPaise: rewardPaise, isRewardPending},
    },
  ]);
  return getQuizReview(scope, id);
}

export async function setQuizReward(
  scope: LockedScope,
  childUserId: string,
  quizRewardPaise: number,
): Promise<void> {
  await scope.database
    .updateTable('users')
    .set({quizRewardPaise})
    .where('id', '=', getChild(scope, childUserId).id)
    .execute();
}
