import {listItems} from '../../../../dev/testing/features/accounts';
import {saveAllowance} from '../../../../dev/testing/features/allowances';
import {
  buildInstant,
  MONDAY,
  TUESDAY,
} from '../../../../dev/testing/features/dates';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let parent;

beforeEach(async () => {
  const family = await server.createFamily({walletBalancePaise: 100_00});
  parent = family.parent;
  await saveAllowance(family);
  await server.runJobs(buildInstant(MONDAY, '20:00'));
});

async function setWalletBalance(balancePaise) {
  await parent.setBalance(balancePaise);
  await server.runJobs();
}

async function listWarnings() {
  const notifications = await listItems(parent, '/notifications');
  return notifications.filter(({kind}) => kind === 'allowance_shortfall');
}

test('a wallet that falls short after 18:00 is warned at once', async () => {
  await setWalletBalance(30_00);

  expect(await listWarnings()).toMatchObject([
    {outcome: null, values: {shortfallPaise: 70_00}},
  ]);
});

test('a warning follows the current shortfall', async () => {
  await setWalletBalance(30_00);

  await setWalletBalance(90_00);

  expect(await listWarnings()).toMatchObject([
    {values: {shortfallPaise: 10_00}},
  ]);
});

test('a warning ends as covered once the wallet is', async () => {
  await setWalletBalance(30_00);

  await setWalletBalance(100_00);

  expect(await listWarnings()).toMatchObject([{outcome: 'covered'}]);
});

test('a warning expires with its payday', async () => {
  await setWalletBalance(30_00);

  await server.runJobs(buildInstant(TUESDAY, '06:00'));

  expect(await listWarnings()).toMatchObject([{outcome: 'expired'}]);
});
