import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../dev/testing/app/testApp';

const app = setUpTestApp();

test('shows a transfer on the child’s Home with no refresh', async () => {
  const {parent, child} = await app.server.createFamily({
    walletBalancePaise: 50_000,
    childBalancePaise: 70_000,
  });
  await app.launchAs(child);

  await parent.post('/transfers', {childUserId: child.id, amountPaise: 20_000});

  expect(await screen.findByText('₹900')).toBeOnTheScreen();
});
