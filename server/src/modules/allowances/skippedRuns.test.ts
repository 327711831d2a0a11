import {TEST_CARDS} from '../../../../dev/testCredentials';
import {
  listRuns,
  saveAllowance,
} from '../../../../dev/testing/features/allowances';
import {buildInstant, TUESDAY} from '../../../../dev/testing/features/dates';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer({logLevel: 'silent'});

let family;
let parent;

beforeEach(async () => {
  family = await server.createFamily();
  ({parent} = family);
  await saveAllowance(family);
});

describe('a payday with a pending top-up that covers it', () => {
  beforeEach(async () => {
    await parent.post('/topups', {
      amountPaise: 100_00,
      card: TEST_CARDS.timesOut,
    });
    server.paymentGateway.isAvailable = false;
    await server.runJobs(buildInstant(TUESDAY, '06:00'));
  });

  test('is paid when the top-up arrives within the hour', async () => {
    server.paymentGateway.isAvailable = true;

    await server.runJobs(buildInstant(TUESDAY, '06:59'));

    expect(await listRuns(family)).toMatchObject([
      {status: 'paid', skipReason: null},
    ]);
  });

  test('sends no event while it waits', async () => {
    const publish = jest.spyOn(server.context.eventBus, 'publish');

    await server.runJobs(buildInstant(TUESDAY, '06:01'));

    expect(publish).not.toHaveBeenCalled();
  });

  test('is skipped after an hour', async () => {
    await server.runJobs(buildInstant(TUESDAY, '07:00'));

    expect(await listRuns(family)).toMatchObject([{status: 'skipped'}]);
  });
});

describe('five skipped runs', () => {
  let runIds;

  beforeEach(async () => {
    await server.runJobs(buildInstant('2027-03-30', '06:00'));
    runIds = (await parent.getMe()).parentOverview.skippedAllowanceRuns.map(
      run => run.id,
    );
  });

  test.each([
    [500_00, 500_00],
    [499_99, 0],
  ])(
    'paid together from %i paise give the child %i',
    async (balancePaise, expected) => {
      await parent.setBalance(balancePaise);

      await parent.post('/allowance-run-payments', {runIds});

      expect(await family.child.getBalance()).toBe(expected);
    },
  );

  test('a dismissed one cannot be paid', async () => {
    await parent.setBalance(500_00);
    await parent.post(`/allowance-runs/${runIds[0]}/dismiss`);

    expect((await parent.post(`/allowance-runs/${runIds[0]}/pay`)).status).toBe(
      409,
    );
  });
});
