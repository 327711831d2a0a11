import {
  type CurrentQuiz,
  getIndiaDate,
  getWeekStart,
  type Page,
  type PageQuery,
  type QuizAttempt,
  type QuizReview,
} from '@potli/common';
import {type SelectQueryBuilder, sql} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import {type FamilyScope, listChildIds} from '../../core/family/scope';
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
  const {rows} = await sql<QuizReview & {isAttempted: boolean}>`
    select quizzes.id as quiz_id, title, week_start, questions, user_id is not null as is_attempted,
      quiz_attempts.id, user_id, answers, score, reward_paise, reward_status, submitted_at
    from quizzes
    left join quiz_attempts on quiz_id = quizzes.id and user_id = ${child.id}
    where week_start = ${getWeekStart(getIndiaDate(now))}
  `.execute(database);
  if (!rows[0]) {
    return {
      id: null,
      title: null,
      questions: [],
      rewardPerAnswerPaise,
      attempt: null,
    };
  }
  const {questions, isAttempted, ...attempt} = rows[0];
  return {
    id: attempt.quizId,
    title: attempt.title,
    questions: questions.map(({text, options}) => ({text, options})),
    rewardPerAnswerPaise,
    attempt: isAttempted ? attempt : null,
  };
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
