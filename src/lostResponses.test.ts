import {screen, waitFor} from '@testing-library/react-native';
import {getLatestOtp} from '../dev/client/testFamilies';
import {setUpTestApp} from '../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../dev/testing/app/userActions';
import {getChildOverview, requestMoney} from '../dev/testing/features/accounts';
import {createJar, listJars, updateJar} from '../dev/testing/features/savings';

const RESOLVE_ROUTE = 'POST /idempotency-keys/:id/resolve';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({walletBalancePaise: 500_00});
});

describe('Add Child', () => {
  beforeEach(async () => {
    await app.launchAs(family.parent);
    await pressButton('Add Child');
    await fillField("Child's name", 'Diya');
    await fillField('Date of birth', '01062015');
    await toggleSwitch('I give my consent');
    app.network.setFault('POST /invites', 'dropResponse');
  });

  test('recovers its lost response by itself', async () => {
    await pressButton('Create invite');

    await expectText("Diya's invite code");
  });

  test('makes one invite, even if the form is edited before the retry', async () => {
    app.network.setFault(RESOLVE_ROUTE, 'dropRequest');
    await pressButton('Create invite');
    await expectText(/couldn't reach Potli/);
    app.network.restoreNetwork();

    await fillField("Child's name", 'Diya S');
    await pressButton('Create invite');

    await expectText("Diya's invite code");
    expect((await family.parent.getMe()).parentOverview.invites).toHaveLength(
      1,
    );
  });
});

test('leaving Ask for Money does not call a possibly live request unsaved', async () => {
  await app.launchAs(family.child);
  await pressButton('Ask for money');
  await selectOption('₹50');
  await fillField("What's it for?", 'Bus fare');
  app.network.setFault('POST /money-requests', 'dropResponse');
  app.network.setFault(RESOLVE_ROUTE, 'dropRequest');
  await pressButton('Ask Priya');
  await expectText(/couldn't reach Potli/);

  app.pressBack();

  await expectText(/this may have gone through/);
});

test('retrying Verify says that the code was used, and offers a new one at once', async () => {
  const {phone} = family.parent;
  app.launchApp();
  await pressButton('Get started');
  await fillField('Mobile number', phone);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await getLatestOtp(app.server.url, phone));
  app.network.setFault('POST /auth/otp/verify', 'dropResponse');
  await pressButton('Verify');
  await expectText(/couldn't reach Potli/);
  app.network.restoreNetwork();

  await pressButton('Verify');

  await expectText(/already been used/);
  expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
});

test('the last of two quick choices is the one that is saved', async () => {
  await app.launchAs(family.parent);
  await pressButton('Kabir');
  await pressButton('Weekly quiz');
  app.network.setFault('PUT /children/:id/quiz-reward', 'holdResponse');
  await selectOption('₹10');
  await app.waitForHeldResponses(1);

  await selectOption('₹2');
  app.network.restoreNetwork();

  await waitFor(async () =>
    expect((await getChildOverview(family)).quiz.rewardPerAnswerPaise).toBe(
      2_00,
    ),
  );
});

test("changing a goal's picture keeps the target that the child set meanwhile", async () => {
  const jar = await createJar(family.child);
  await app.launchAs(family.parent);
  await pressButton('Kabir');
  await pressButton(/^Bicycle/);
  await pressButton('Edit goal');
  await updateJar(family.child, jar, {targetPaise: 900_00, isPrimary: true});

  await selectOption('Gift');
  await pressButton('Save jar');

  await waitFor(async () =>
    expect((await listJars(family))[0]).toMatchObject({
      id: jar.id,
      icon: 'gift',
      targetPaise: 900_00,
    }),
  );
});

test('approving a request that was just cancelled says so', async () => {
  const requestId = await requestMoney(family.child, 40_00);
  app.network.setFault('GET /events', 'holdResponse');
  await app.launchAs(family.parent);
  await openTab('Approvals');
  await expectText('Bus fare');
  await family.child.post(`/money-requests/${requestId}/cancel`);

  await pressButton('Approve: Bus fare');

  await expectText('Kabir just cancelled this, so nothing was paid');
});
