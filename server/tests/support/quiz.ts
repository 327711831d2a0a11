/** Builds a quiz in which option 0 is always correct. */
export function buildQuiz(weekStart: string) {
  return {
    weekStart,
    title: 'Saving',
    questions: Array.from({length: 5}, (_, index) => ({
      text: `Question ${index + 1}`,
      options: ['A', 'B', 'C', 'D'],
      correctIndex: 0,
      explanation: 'A is correct.',
    })),
  };
}
