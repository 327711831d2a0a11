import {screen, waitFor} from '@testing-library/react-native';
import {createParent} from '../../../dev/client/testFamilies';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  openSettings,
  pressButton,
  signOut,
  toggleSwitch,
} from '../../../dev/testing/app/userActions';

const app = setUpTestApp();
let parent;

beforeEach(async () => {
  parent = await createParent(app.server.url);
  await app.launchAs(parent);
  await openSettings();
});

test('a help question opens its answer', async () => {
  await pressButton('Help');

  await pressButton('My child lost their phone');

  await expectText(/That signs the old phone out/);
});

test('feedback that failed to send keeps its text and can be sent again', async () => {
  await pressButton('Send a question or feedback');
  await fillField('Message', 'Please add Hindi');
  app.network.setFault('POST /feedback', 'dropRequest');
  await pressButton('Send message');
  await expectText(/Nothing was sent/);
  app.network.restoreNetwork();

  await pressButton('Send message');

  await expectText('Thank you');
});

test('the SMS switch is saved on the server', async () => {
  await toggleSwitch('Urgent items by SMS');

  await screen.findByRole('switch', {
    name: 'Urgent items by SMS',
    checked: false,
  });
  await waitFor(async () => {
    expect((await parent.getMe()).parentOverview.isSmsEnabled).toBe(false);
  });
});

test('signing out other phones revokes their sessions', async () => {
  await pressButton('Devices');
  await pressButton('Sign out other phones');
  await pressButton('Yes, sign them out');

  await expectText('Your other phones were signed out');
  expect((await parent.get('/me')).status).toBe(401);
});

test('deleting the parent’s account signs out and clears the phone', async () => {
  await pressButton('Delete my account');
  await expectText(/^Deleting erases/);

  await pressButton('Delete my account');
  await pressButton('Yes, delete for good');

  await expectText('Get started');
  expect(app.getStoredText()).toBe('');
});

test('the privacy notice opens before sign-up, with the grievance contact', async () => {
  await signOut();
  await pressButton('Get started');

  await pressButton('How Potli uses your data');

  await expectText('Grievance Officer, grievances@potli.example');
});
