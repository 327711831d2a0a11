import {screen} from '@testing-library/react-native';
import {
  createParent,
  generatePhone,
  getLatestOtp,
} from '../../../dev/client/testFamilies';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  pressButton,
  signOut,
} from '../../../dev/testing/app/userActions';

const app = setUpTestApp();

/** Goes from Welcome to the code screen, and returns the code that was sent. */
async function requestCode(phone = generatePhone()) {
  await pressButton('Get started');
  await fillField('Mobile number', phone);
  await pressButton('Send code');
  await expectText('Enter your code');
  return getLatestOtp(app.server.url, phone);
}

async function submitCode(code) {
  await fillField('6-digit code', code);
  await pressButton('Verify');
}

test('an invalid number gets an error beside its field and no request', async () => {
  app.launchApp();
  await pressButton('Get started');

  await fillField('Mobile number', '12345');
  await pressButton('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/mobile number/);
  expect(app.network.countRequests('POST /auth/otp/request')).toBe(0);
});

test('a mistyped code can be corrected', async () => {
  app.launchApp();
  const code = await requestCode();
  await submitCode(code === '111111' ? '222222' : '111111');
  await expectText(/That code isn't right/);

  await submitCode(code);

  await expectText("Who's using this phone?");
});

test('a parent creates a family with a date typed on a number pad', async () => {
  app.launchApp();
  await submitCode(await requestCode());
  await pressButton("I'm a parent");

  await fillField('Your name', 'मीरा शर्मा');
  await fillField('Date of birth', '15081985');
  await pressButton('Create family');

  await expectText('Hi, मीरा शर्मा');
});

test('a child joins with a code typed in lower case', async () => {
  const parent = await createParent(app.server.url);
  const invite = await parent.post('/invites', {
    childName: 'Diya',
    childDob: '2015-06-01',
    hasConsent: true,
  });
  app.launchApp();
  await submitCode(await requestCode());
  await pressButton("I'm a child or teen");

  await fillField('Invite code', invite.body.code.toLowerCase());
  await pressButton('Join family');

  await expectText('Hi, Diya');
});

test('the next user of a phone sees nothing of the previous one', async () => {
  await app.launchAs(await createParent(app.server.url));
  await signOut();
  app.network.setFault('GET /me', 'holdResponse');

  await submitCode(await requestCode());

  await screen.findByLabelText('Loading');
  expect(screen.queryByText(/Priya/)).toBeNull();
});

test('a parent who lost their number finds whom to write to without signing in', async () => {
  app.launchApp();
  await pressButton('Get started');

  await pressButton('I no longer have my old number');

  await expectText(/grievances@potli.example/);
});
