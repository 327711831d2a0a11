import {
  currentQuizSchema,
  quizAttemptPageSchema,
  quizReviewSchema,
  quizRewardSchema,
  type NewQuizAttempt,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

export const quizApi = {
  /** Fixes the reward of the attempt. Send it directly, once for each start. */
  startQuiz: () => buildQuery('/quiz/current', currentQuizSchema),
  submitAttempt: (attempt: NewQuizAttempt) =>
    buildKeyedWrite('POST', '/quiz/attempts', quizReviewSchema, attempt),
  listAttempts: (childUserId: string) =>
    buildQuery('/quiz/attempts', quizAttemptPageSchema, {childUserId}),
  getReview: (attemptId: string) =>
    buildQuery(`/quiz/attempts/${attemptId}`, quizReviewSchema),
  setReward: (childUserId: string, rewardPerAnswerPaise: number) =>
    buildWrite(
      'PUT',
      `/children/${childUserId}/quiz-reward`,
      quizRewardSchema,
      {rewardPerAnswerPaise},
    ),
};
