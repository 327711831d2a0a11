import {newQuizSchema, type NewQuiz} from '@potli/common';
import {sql} from 'kysely';
import type {Database} from '../../database/createDatabase';
import {ApiError} from '../../http/ApiError';

/** Parsing puts the keys, which jsonb reorders, into the schema's order. */
function serializeQuiz(quiz: NewQuiz): string {
  return JSON.stringify(newQuizSchema.parse(quiz));
}

/**
 * Publishes a week's quiz. Until a child attempts it, it can be replaced; the
 * replacement has a new id, so answers to the old questions are refused.
 */
export function publishQuiz(
  database: Database,
  quiz: NewQuiz,
): Promise<{id: string}> {
  return database.transaction().execute(async transaction => {
    // Blocks other publishers and new attempts, but not reads.
    await sql`lock table quizzes in exclusive mode`.execute(transaction);
    const previous = await transaction
      .selectFrom('quizzes')
      .selectAll()
      .where('weekStart', '=', quiz.weekStart)
      .executeTakeFirst();
    if (previous && serializeQuiz(previous) === serializeQuiz(quiz)) {
      return {id: previous.id};
    }
    if (previous) {
      const attempt = await transaction
        .selectFrom('quizAttempts')
        .select('id')
        .where('quizId', '=', previous.id)
        .limit(1)
        .executeTakeFirst();
      if (attempt) {
        throw new ApiError(
          'status_conflict',
          `the quiz of weekStart ${quiz.weekStart} has attempts`,
        );
      }
      await transaction
        .deleteFrom('quizzes')
        .where('id', '=', previous.id)
        .execute();
    }
    return transaction
      .insertInto('quizzes')
      .values({...quiz, questions: JSON.stringify(quiz.questions)})
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}
