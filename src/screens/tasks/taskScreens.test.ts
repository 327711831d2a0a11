import {screen, waitFor} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../dev/testing/app/userActions';
import {listApprovals} from '../../../dev/testing/features/accounts';
import {
  publishQuiz,
  submitAttempt,
  THREE_CORRECT_ANSWERS,
} from '../../../dev/testing/features/quizzes';
import {listJars} from '../../../dev/testing/features/savings';
import {
  approveTask,
  createSubmittedTask,
  createTask,
  rejectTask,
} from '../../../dev/testing/features/tasks';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({walletBalancePaise: 500_00});
});

describe('money requests', () => {
  test('a new request shows on Home', async () => {
    await app.launchAs(family.child);
    await pressButton('Ask for money');

    await selectOption('₹50');
    await fillField("What's it for?", 'Bus fare');
    await pressButton('Ask Priya');

    await expectText('You asked for ₹50');
  });

  test('a cancelled request leaves Approvals', async () => {
    await family.child.post('/money-requests', {
      amountPaise: 50_00,
      reason: 'Bus fare',
    });
    await app.launchAs(family.child);

    await pressButton('Cancel: You asked for ₹50');

    await waitFor(async () =>
      expect(await listApprovals(family.parent)).toEqual([]),
    );
  });
});

describe('tasks', () => {
  test('a submitted task moves to Waiting', async () => {
    await createTask(family);
    await app.launchAs(family.child);
    await openTab('Tasks');

    await pressButton('Done: Water the plants');
    await selectOption('Waiting (1)');

    await expectText('Submitted · Today');
  });

  test('a rejected task shows its reason and can be submitted again', async () => {
    await rejectTask(family, await createSubmittedTask(family), 'Still dry');
    await app.launchAs(family.child);
    await expectText('Sent back: Still dry');

    await pressButton(/: Water the plants$/);

    await expectText('All done! 1 waiting for approval.');
  });

  test('half of a reward can be saved with one tap', async () => {
    await approveTask(family, await createSubmittedTask(family));
    await app.launchAs(family.child);

    await pressButton('Save ₹10');

    await expectText('Saved to My savings');
    expect(await listJars(family)).toMatchObject([{balancePaise: 10_00}]);
  });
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

test('opening a reward from the inbox keeps the offer to save some of it', async () => {
  await approveTask(family, await createSubmittedTask(family));
  await app.launchAs(family.child);
  await pressButton(/^Inbox/);

  await pressButton(/^You earned/);

  await screen.findByRole('button', {name: 'Inbox, 1 unread'});
  await expectText(/Save some of it\?$/);
});

test('pressing silver opens the locker on silver', async () => {
  await app.launchAs(family.child);
  await openTab('Save');

  await pressButton(/^99.9% silver/);

  expect(await screen.findByRole('radio', {name: 'Silver'})).toBeChecked();
});

test('emptying a jar that reached its goal opens the form for a new goal', async () => {
  await family.child.setBalance(200_00);
  const [jar] = await listJars(family);
  await family.child.put(`/savings-jars/${jar.id}`, {
    goalName: 'Bat',
    targetPaise: 200_00,
  });
  await family.child.post(`/savings-jars/${jar.id}/deposits`, {
    amountPaise: 200_00,
  });
  await app.launchAs(family.child);
  await pressButton(/Goal reached/);
  await pressButton('Take out');

  await selectOption('₹200');
  await pressButton('Take it out');

  await expectText('Target (optional)');
});
