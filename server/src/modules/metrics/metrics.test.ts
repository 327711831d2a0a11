import {SECOND_MS} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {TEST_CARDS} from '../../../../dev/testCredentials';
import {buildQuiz} from '../../../../dev/testing/features/quizzes';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

async function listMetricLines() {
  return (
    await requireSuccess(server.operations.get('/operations/metrics'))
  ).split('\n');
}

test('counts requests by route, not by URL', async () => {
  const {parent, child} = await server.createFamily();
  await parent.get(`/children/${child.id}`);

  expect(await listMetricLines()).toContain(
    'potli_request_duration_seconds_count{method="GET",route="/children/:id",status="200"} 1',
  );
});

test('counts pending top-ups and withdrawals', async () => {
  const {parent} = await server.createFamily();
  await parent.setBalance(100_00);
  await parent.post('/wallet-withdrawals', {amountPaise: 50_00});
  await parent.post('/topups', {amountPaise: 50_00, card: TEST_CARDS.timesOut});

  expect(await listMetricLines()).toEqual(
    expect.arrayContaining([
      'potli_pending_topups 1',
      'potli_pending_withdrawal_parts{method="bank"} 1',
      'potli_pending_withdrawal_parts{method="card"} 0',
    ]),
  );
});

test("reports the price's age", async () => {
  await server.operator.publishPrices();
  server.clock.advanceTime(90 * SECOND_MS);

  expect(await listMetricLines()).toContain(
    'potli_metal_price_age_seconds{metal="gold"} 90',
  );
});

test('counts the weeks of quizzes up to the first gap', async () => {
  for (const weekStart of ['2027-03-01', '2027-03-08', '2027-03-22']) {
    await server.operations.post('/operations/quizzes', buildQuiz({weekStart}));
  }

  expect(await listMetricLines()).toContain('potli_quiz_weeks_left 2');
});
