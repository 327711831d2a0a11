import {waitFor} from '@testing-library/react-native';
import {createParent} from '../../dev/client/testFamilies';
import {setUpTestApp} from '../../dev/testing/app/testApp';
import {expectText} from '../../dev/testing/app/userActions';

const app = setUpTestApp();

test('shows a transfer on the child’s Home with no refresh', async () => {
  const {parent, child} = await app.server.createFamily({
    walletBalancePaise: 500_00,
    childBalancePaise: 700_00,
  });
  await app.launchAs(child);
  await app.waitForEventStream();

  await parent.post('/transfers', {childUserId: child.id, amountPaise: 200_00});

  await expectText('₹900');
});

test('closes the event stream in the background', async () => {
  await app.launchAs(await createParent(app.server.url));
  await app.waitForEventStream();

  app.setAppState('background');

  await waitFor(() =>
    expect(app.network.countOpenRequests('GET /events')).toBe(0),
  );
});

test('refetches on returning to the foreground', async () => {
  const parent = await createParent(app.server.url);
  await app.launchAs(parent);
  await app.waitForEventStream();
  app.setAppState('background');
  await parent.setBalance(700_00);

  app.setAppState('active');

  await expectText('₹700');
});
