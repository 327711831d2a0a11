import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {
  publishQuiz,
  submitAttempt,
  THREE_CORRECT_ANSWERS,
} from '../../../dev/testing/features/quizzes';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({walletBalancePaise: 500_00});
});

describe('the quiz', () => {
  let quizId;

  beforeAll(async () => {
    quizId = await publishQuiz(app.server);
  });

  test('scores five answers', async () => {
    await app.launchAs(family.child);
    await openTab('Learn');
    await pressButton('Start the quiz');

    for (const option of ['A', 'B', 'C', 'D']) {
      await selectOption(option);
      await pressButton('Next');
    }
    await selectOption('B');
    await pressButton('Finish');

    await expectText('4 of 5 right');
  });

  test('explains the answers of a past attempt', async () => {
    await submitAttempt(family.child, quizId, THREE_CORRECT_ANSWERS);
    await app.launchAs(family.child);
    await openTab('Learn');

    await pressButton('See the answers');

    await expectText('Explanation 4');
    expect(screen.getAllByText(/^Answered:/)).toHaveLength(2);
  });
});
