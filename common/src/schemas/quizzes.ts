import * as z from 'zod';
import {getWeekday} from '../values/dates';
import {
  createAmountSchema,
  createLabelSchema,
  createOpenEnum,
  createPageSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from './primitives';
import {createRuleIssue} from './ruleIssues';

export const QUESTION_COUNT = 5;
const OPTION_COUNT = 4;

const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);
const quizTextSchema = createRequiredTextSchema(300, 'text_missing');

const questionSchema = z.object({
  text: quizTextSchema,
  options: z.array(quizTextSchema).length(OPTION_COUNT),
});
const solutionSchema = z.object({
  correctIndex: optionIndexSchema,
  explanation: quizTextSchema,
});

export const newQuizSchema = z.object({
  weekStart: dateSchema.refine(
    date => getWeekday(date) === 1,
    createRuleIssue({reason: 'week_start_not_monday'}),
  ),
  title: createLabelSchema('title_missing'),
  questions: z
    .array(questionSchema.extend(solutionSchema.shape))
    .length(QUESTION_COUNT),
});
export type NewQuiz = z.infer<typeof newQuizSchema>;

export const newQuizAttemptSchema = z.object({
  quizId: idSchema,
  answers: z.array(optionIndexSchema).length(QUESTION_COUNT),
});
export type NewQuizAttempt = z.infer<typeof newQuizAttemptSchema>;

export const quizAttemptSchema = z.object({
  id: idSchema,
  quizId: idSchema,
  userId: idSchema,
  title: z.string(),
  weekStart: dateSchema,
  answers: z.array(z.int()),
  score: z.int(),
  rewardPaise: z.int(),
  /** `pending` waits in Approvals, because the wallet could not cover it. */
  rewardStatus: createOpenEnum(
    z.enum(['none', 'paid', 'pending', 'rejected']),
    'none',
  ),
  submittedAt: instantSchema,
});
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
export const quizAttemptPageSchema = createPageSchema(quizAttemptSchema);

export const quizReviewSchema = quizAttemptSchema.extend({
  questions: newQuizSchema.shape.questions,
});
export type QuizReview = z.infer<typeof quizReviewSchema>;

/** In a week with no quiz, `id` and `title` are null and `questions` is empty. */
export const currentQuizSchema = z.object({
  id: idSchema.nullable(),
  title: z.string().nullable(),
  questions: z.array(questionSchema),
  rewardPerAnswerPaise: z.int(),
  attempt: quizAttemptSchema.nullable(),
});
export type CurrentQuiz = z.infer<typeof currentQuizSchema>;

/** Zero turns the reward off. */
export const quizRewardSchema = z.object({
  rewardPerAnswerPaise: createAmountSchema(0, 1_000_00),
});
