import {
  getIndiaDate,
  getWeekStart,
  type CurrentQuiz,
  type Page,
  type PageQuery,
  type QuizAttempt,
  type QuizReview,
} from '@potli/common';
import type {SelectQueryBuilder} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import {listChildIds, type FamilyScope} from '../../core/family/scope';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {requireFound} from '../../http/ApiError';
import {fetchPage} from '../../http/pagination';

function selectAttempts(
  database: Database,
): SelectQueryBuilder<Tables, 'quizAttempts' | 'quizzes', QuizAttempt> {
  return database
    .selectFrom('quizAttempts')
    .innerJoin('quizzes', 'quizzes.id', 'quizId')
    .select([
      'quizAttempts.id',
      'quizId',
      'userId',
      'title',
      'weekStart',
      'answers',
      'score',
      'rewardPaise',
      'rewardStatus',
      'submittedAt',
    ]);
}

/** Returns this week's quiz without its solutions. */
export async function getCurrentQuiz(
  {database, now}: QueryContext,
  child: Member,
): Promise<CurrentQuiz> {
  const rewardPerAnswerPaise = child.quizRewardPaise;
  const weekStart = getWeekStart(getIndiaDate(now));
  const [quiz, attempt] = await Promise.all([
    database
      .selectFrom('quizzes')
      .select(['id', 'title', 'questions'])
      .where('weekStart', '=', weekStart)
      .executeTakeFirst(),
    selectAttempts(database)
      .where('weekStart', '=', weekStart)
      .where('userId', '=', child.id)
      .executeTakeFirst(),
  ]);
  if (!quiz) {
    return {
      id: null,
      title: null,
      questions: [],
      rewardPerAnswerPaise,
      attempt: null,
    };
  }
  const questions = quiz.questions.map(({text, options}) => ({text, options}));
  return {...quiz, questions, rewardPerAnswerPaise, attempt: attempt ?? null};
}

export async function getQuizReview(
  scope: FamilyScope,
  attemptId: string,
): Promise<QuizReview> {
  const review = await selectAttempts(scope.database)
    .select('questions')
    .where('quizAttempts.id', '=', attemptId)
    .where(isAnyOf('userId', listChildIds(scope)))
    .executeTakeFirst();
  return requireFound(review, 'quiz attempt');
}

export function listAttempts(
  database: Database,
  child: Member,
  query: PageQuery,
): Promise<Page<QuizAttempt>> {
  return fetchPage(
    selectAttempts(database).where('userId', '=', child.id),
    'quizAttempts',
    query,
  );
}
