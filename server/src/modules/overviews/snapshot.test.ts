import {sumBy} from '@potli/common';
import {listJars} from '../../../../dev/testing/features/savings';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

test('counts money once while it moves into a jar', async () => {
  const family = await server.createFamily({childBalancePaise: 100_00});
  const [jar] = await listJars(family);
  const totalsPaise = new Set<number>();
  let isDepositing = true;

  const deposits = Promise.all(
    Array.from({length: 10}, () =>
      family.child.post(`/savings-jars/${jar.id}/deposits`, {
        amountPaise: 1_00,
      }),
    ),
  ).finally(() => (isDepositing = false));
  while (isDepositing) {
    const {account, childOverview} = await family.child.getMe();
    totalsPaise.add(
      sumBy(
        [account, ...childOverview.savingsJars],
        ({balancePaise}) => balancePaise,
      ),
    );
  }
  await deposits;

  expect([...totalsPaise]).toEqual([100_00]);
});
