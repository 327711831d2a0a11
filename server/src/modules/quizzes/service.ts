import {
  addMilliseconds,
  getIndiaDate,
  getWeekStart,
  HOUR_MS,
  type CurrentQuiz,
  type NewQuizAttempt,
  type QuizAttempt,
  type QuizReview,
} from '@potli/common';
import {
  getChild,
  type FamilyScope,
  type LockedScope,
} from '../../core/family/scope';
import {payChild} from '../../core/ledger/movements';
import {
  recordOutcome,
  requireUnhandled,
} from '../../core/notifications/outcomes';
import {createNotifications} from '../../core/notifications/service';
import {ApiError, requireFound} from '../../http/ApiError';
import {getCurrentQuiz, getQuizReview} from './queries';

/** Pays or rejects a pending reward. */
export async function resolveQuizReward(
  scope: LockedScope,
  attemptId: string,
  rewardStatus: 'paid' | 'rejected',
  reason?: string,
): Promise<QuizAttempt> {
  const attempt = await getQuizReview(scope, attemptId);
  await requireUnhandled(scope, {id: attemptId, status: attempt.rewardStatus}, [
    'pending',
  ]);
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
      recipients: [child],
      child,
      kind: `quiz_reward_${rewardStatus}`,
      values: {amountPaise, reason: reason || null},
    },
  ]);
  return {...attempt, rewardStatus};
}

/** A quiz is still accepted for this long after its week has ended. */
const GRACE_PERIOD_MS = HOUR_MS;

export async function submitAttempt(
  scope: LockedScope,
  {quizId, answers}: NewQuizAttempt,
): Promise<QuizReview> {
  const {database, member: child, parents, now} = scope;
  const quiz = requireFound(
    await database
      .selectFrom('quizzes')
      .selectAll()
      .where('id', '=', quizId)
      .forKeyShare()
      .executeTakeFirst(),
    'quiz',
  );
  const openWeekStarts = [now, addMilliseconds(now, -GRACE_PERIOD_MS)].map(
    instant => getWeekStart(getIndiaDate(instant)),
  );
  if (!openWeekStarts.includes(quiz.weekStart)) {
    throw new ApiError(
      'quiz_closed',
      `quiz is for the week of ${quiz.weekStart}`,
    );
  }

  const score = quiz.questions.filter(
    (question, index) => question.correctIndex === answers[index],
  ).length;
  const start = await database
    .selectFrom('quizStarts')
    .select('rewardPerAnswerPaise')
    .where('userId', '=', child.id)
    .where('quizId', '=', quizId)
    .executeTakeFirst();
  const rewardPaise =
    score * (start?.rewardPerAnswerPaise ?? child.quizRewardPaise);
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

  const isRewardPending = rewardPaise > scope.wallet.balancePaise;
  if (rewardPaise > 0 && !isRewardPending) {
    await resolveQuizReward(scope, id, 'paid');
  }
  await createNotifications(scope, [
    {
      recipients: parents,
      child,
      subjectId: isRewardPending ? id : undefined,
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

/** Returns this week's quiz, and records the reward that it shows. An attempt is paid that reward. */
export async function startQuiz(scope: FamilyScope): Promise<CurrentQuiz> {
  const quiz = await getCurrentQuiz(scope, scope.member);
  if (quiz.id !== null && quiz.attempt === null) {
    const start = {
      quizId: quiz.id,
      rewardPerAnswerPaise: quiz.rewardPerAnswerPaise,
    };
    await scope.database
      .insertInto('quizStarts')
      .values({...start, userId: scope.member.id})
      .onConflict(conflict => conflict.column('userId').doUpdateSet(start))
      .execute();
  }
  return quiz;
}
