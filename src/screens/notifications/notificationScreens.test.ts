import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../../dev/testing/app/testApp';
import {pressButton} from '../../../dev/testing/app/userActions';

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({walletBalancePaise: 100_00});
});

test('marking the inbox as read clears its count', async () => {
  await app.launchAs(family.parent);
  await pressButton('Inbox, 1 unread');

  await pressButton('Mark all as read');
  app.pressBack();

  expect(await screen.findByLabelText('Inbox, 0 unread')).toBeOnTheScreen();
});
