import {DAY_MS} from '@potli/common';
import {getChildOverview} from '../../../../dev/testing/features/accounts';
import {listJars} from '../../../../dev/testing/features/savings';
import {
  approveTask,
  createSubmittedTask,
} from '../../../../dev/testing/features/tasks';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

let family;

async function payReward(rewardPaise: number) {
  await approveTask(family, await createSubmittedTask(family, {rewardPaise}));
}

async function getPrompt() {
  return (await getChildOverview(family)).rewardPrompt;
}

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 100_00});
  await payReward(5_00);
  await payReward(15_00);
});

test('covers every reward since the last answer', async () => {
  expect(await getPrompt()).toMatchObject({amountPaise: 20_00});
});

test('ends after a day', async () => {
  server.clock.advanceTime(DAY_MS);

  expect(await getPrompt()).toBeNull();
});

test('ends with the deposit that answers it', async () => {
  const {rewardId} = await getPrompt();
  const [jar] = await listJars(family);

  await family.child.post(`/savings-jars/${jar.id}/deposits`, {
    amountPaise: 10_00,
    rewardId,
  });

  expect(await getPrompt()).toBeNull();
});

test('keeps a reward that arrived after the dismissed prompt was shown', async () => {
  const {rewardId} = await getPrompt();
  await payReward(7_00);

  await family.child.post('/reward-prompt/dismiss', {rewardId});

  expect(await getPrompt()).toMatchObject({amountPaise: 7_00});
});
