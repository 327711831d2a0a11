import type {NewQuiz, QuizReview} from '@potli/common';
import {
  requireSuccess,
  type ApiClient,
  type ApiResponse,
} from '../../client/ApiClient';
import type {TestServer} from '../testServer';
import {MONDAY} from './dates';

export const CORRECT_ANSWERS = [0, 1, 2, 3, 0];
export const THREE_CORRECT_ANSWERS = [0, 1, 2, 0, 1];
export const WRONG_ANSWERS = [1, 0, 0, 0, 1];

/** Builds a quiz for the week in which the test server's clock starts. */
export function buildQuiz(overrides: Partial<NewQuiz> = {}): NewQuiz {
  return {
    weekStart: MONDAY,
    title: 'Budgets',
    questions: CORRECT_ANSWERS.map((correctIndex, index) => ({
      text: `Question ${index}`,
      options: ['A', 'B', 'C', 'D'],
      correctIndex,
      explanation: `Explanation ${index}`,
    })),
    ...overrides,
  };
}

/** Returns the published quiz's id. */
export async function publishQuiz(
  server: TestServer,
  overrides?: Partial<NewQuiz>,
): Promise<string> {
  const {id} = await requireSuccess(
    server.operations.post<{id: string}>(
      '/operations/quizzes',
      buildQuiz(overrides),
    ),
  );
  return id;
}

export function submitAttempt(
  child: ApiClient,
  quizId: string,
  answers: number[],
): Promise<ApiResponse<QuizReview>> {
  return child.post('/quiz/attempts', {quizId, answers});
}
