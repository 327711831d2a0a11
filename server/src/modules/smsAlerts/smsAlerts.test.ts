import {DAY_MS, MINUTE_MS, type MoneyRequest} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addChild, type TestMember} from '../../../../dev/client/testFamilies';
import {
  saveAllowance,
  WEEKDAYS,
} from '../../../../dev/testing/features/allowances';
import {
  runJobsAfter,
  setUpTestServer,
} from '../../../../dev/testing/testServer';
import {GatewayTimeoutError} from '../../gateways/gatewayRequest';

const server = setUpTestServer({logLevel: 'silent'});
let parent: TestMember;
let child: TestMember;

beforeEach(async () => {
  ({parent, child} = await server.createFamily());
});

function listUrgentMessages() {
  return server.smsGateway.messages.filter(
    ({code, phone}) => code === null && phone !== child.phone,
  );
}

function requestMoney(requester = child) {
  return requireSuccess(
    requester.post<MoneyRequest>('/money-requests', {
      amountPaise: 120_50,
      reason: 'Bus pass',
    }),
  );
}

function createRequests(requestCount: number, requester = child) {
  return Promise.all(
    Array.from({length: requestCount}, () => requestMoney(requester)),
  );
}

describe('an SMS is sent', () => {
  test('for a money request that is unread after two minutes', async () => {
    await requestMoney();

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toMatchObject([
      {
        phone: parent.phone,
        text: expect.stringContaining('Kabir is asking for Rs 120.50'),
      },
    ]);
  });

  test('for an unread shortfall warning', async () => {
    await parent.setBalance(40_00);
    await saveAllowance({parent, child}, {weekday: WEEKDAYS.tuesday});
    await server.runJobs('2027-03-01T18:00:00+05:30');

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toMatchObject([
      {
        phone: parent.phone,
        text: expect.stringContaining("Rs 60 short for Tuesday's"),
      },
    ]);
  });

  test('with the shortfall that remains after a partial top-up', async () => {
    await saveAllowance({parent, child}, {weekday: WEEKDAYS.tuesday});
    await server.runJobs('2027-03-01T18:00:00+05:30');
    await parent.setBalance(75_00);

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toMatchObject([
      {text: expect.stringContaining('Rs 25 short')},
    ]);
  });

  test('for an unread skipped run', async () => {
    await saveAllowance({parent, child}, {weekday: WEEKDAYS.monday});

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toMatchObject([
      {
        phone: parent.phone,
        text: expect.stringContaining('Rs 100 pocket money was skipped'),
      },
    ]);
  });

  test('once, however often the job runs', async () => {
    await requestMoney();
    server.clock.advanceTime(2 * MINUTE_MS);

    await Promise.all([server.runJobs(), server.runJobs()]);
    await runJobsAfter(server, 10 * MINUTE_MS);

    expect(listUrgentMessages()).toHaveLength(1);
  });
});

describe('no SMS is sent', () => {
  test('before two minutes', async () => {
    await requestMoney();

    await runJobsAfter(server, 2 * MINUTE_MS - 1);

    expect(listUrgentMessages()).toEqual([]);
  });

  test('for a notification that was read', async () => {
    await requestMoney();
    await parent.post('/notifications/read', {});

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toEqual([]);
  });

  test.each(['approve', 'reject', 'cancel'])(
    'after a request is closed by %s',
    async action => {
      await parent.setBalance(500_00);
      const {id} = await requestMoney();
      const member = action === 'cancel' ? child : parent;
      await member.post(`/money-requests/${id}/${action}`, {});

      await runJobsAfter(server, 2 * MINUTE_MS);

      expect(listUrgentMessages()).toEqual([]);
    },
  );

  test('for a shortfall that the wallet has since covered', async () => {
    await saveAllowance({parent, child}, {weekday: WEEKDAYS.tuesday});
    await server.runJobs('2027-03-01T18:00:00+05:30');
    await parent.setBalance(100_00);

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toEqual([]);
  });

  test('for a shortfall whose run has since moved to a later date', async () => {
    await saveAllowance({parent, child}, {weekday: WEEKDAYS.tuesday});
    await server.runJobs('2027-03-01T18:00:00+05:30');
    await saveAllowance({parent, child}, {weekday: WEEKDAYS.sunday});

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toEqual([]);
  });

  test('for a shortfall warning whose run is already due', async () => {
    await saveAllowance({parent, child}, {weekday: WEEKDAYS.tuesday});
    await server.runJobs('2027-03-01T18:00:00+05:30');

    await server.runJobs('2027-03-02T06:00:00+05:30');

    expect(listUrgentMessages()).toEqual([]);
  });
});

describe('isSmsEnabled', () => {
  test('stops a scheduled SMS when set to false', async () => {
    await requestMoney();
    await parent.put('/notification-settings', {isSmsEnabled: false});

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toEqual([]);
  });

  test("is reported in the parent's overview", async () => {
    await parent.put('/notification-settings', {isSmsEnabled: false});

    expect((await parent.getMe()).parentOverview?.isSmsEnabled).toBe(false);
  });

  test('sends only new items once it is true again', async () => {
    await parent.put('/notification-settings', {isSmsEnabled: false});
    await requestMoney();
    await runJobsAfter(server, 2 * MINUTE_MS);
    await parent.put('/notification-settings', {isSmsEnabled: true});
    await requestMoney();

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toHaveLength(1);
  });
});

describe('the limit of five a day', () => {
  test('holds for items of several children that are due together', async () => {
    await createRequests(5);
    await createRequests(5, await addChild(parent, {name: 'Tara'}));

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toHaveLength(5);
  });

  test('applies to each parent separately', async () => {
    await createRequests(5);
    await requestMoney((await server.createFamily()).child);

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toHaveLength(6);
  });

  test.each([
    {requestTime: '23:57:59', messageCount: 5},
    {requestTime: '23:58:00', messageCount: 6},
  ])(
    'resets at midnight in India: a sixth request at $requestTime makes $messageCount',
    async ({requestTime, messageCount}) => {
      await createRequests(5, await addChild(parent, {name: 'Tara'}));
      await runJobsAfter(server, 2 * MINUTE_MS);
      server.clock.setTime(`2027-03-01T${requestTime}+05:30`);
      await requestMoney();

      await runJobsAfter(server, 2 * MINUTE_MS);

      expect(listUrgentMessages()).toHaveLength(messageCount);
    },
  );
});

describe('after a gateway failure', () => {
  let requests: MoneyRequest[];

  beforeEach(async () => {
    requests = await createRequests(5);
    server.smsGateway.isAvailable = false;
    await runJobsAfter(server, 2 * MINUTE_MS);
    server.smsGateway.isAvailable = true;
  });

  test('every SMS is retried', async () => {
    await runJobsAfter(server, MINUTE_MS);

    expect(listUrgentMessages()).toHaveLength(5);
  });

  test('the delay doubles while the gateway keeps failing', async () => {
    server.smsGateway.isAvailable = false;
    const sendSms = jest.spyOn(server.smsGateway, 'sendSms');

    const attemptMinutes = [];
    for (let minute = 1; minute <= 20; minute++) {
      sendSms.mockClear();
      await runJobsAfter(server, MINUTE_MS);
      if (sendSms.mock.calls.length > 0) {
        attemptMinutes.push(minute);
      }
    }

    expect(attemptMinutes).toEqual([1, 2, 4, 8, 16]);
  });

  test('an item that was closed meanwhile is not retried', async () => {
    await child.post(`/money-requests/${requests[0].id}/cancel`);

    await runJobsAfter(server, MINUTE_MS);

    expect(listUrgentMessages()).toHaveLength(4);
  });

  test('an item that is a day old is not retried', async () => {
    await runJobsAfter(server, DAY_MS);

    expect(listUrgentMessages()).toEqual([]);
  });

  test('the failed attempts do not count toward the daily limit', async () => {
    for (const {id} of requests) {
      await child.post(`/money-requests/${id}/cancel`);
    }
    await requestMoney();

    await runJobsAfter(server, 2 * MINUTE_MS);

    expect(listUrgentMessages()).toHaveLength(1);
  });
});

test('does not repeat an SMS whose call timed out', async () => {
  await requestMoney();
  const sendSms = jest
    .spyOn(server.smsGateway, 'sendSms')
    .mockRejectedValue(new GatewayTimeoutError('timed out'));

  await runJobsAfter(server, 2 * MINUTE_MS);
  await runJobsAfter(server, 60 * MINUTE_MS);

  expect(sendSms).toHaveBeenCalledTimes(1);
});
