import {ApiClient} from '../../../dev/client/ApiClient';
import {generatePhone} from '../../../dev/client/testFamilies';
import {DEV_OPERATIONS_TOKEN} from '../../../dev/testCredentials';
import {setUpDeployment} from '../support/deployment';
import {waitUntil} from '../support/waitUntil';
import {createDueAllowances} from './dueWork';

const deployment = setUpDeployment();

test('a payday does not wait for an unanswered call to the issuer', async () => {
  const {issuerStub} = deployment.gateways;
  await createDueAllowances(deployment, 1);
  await deployment.countRows('update cards set next_attempt_at = now()');
  issuerStub.setMode('slow');

  await deployment.startServer();
  await waitUntil(() => issuerStub.withheldResponseCount > 0);
  await waitUntil(() => deployment.countRows('select from allowance_runs'));

  expect(deployment.outputLines.join()).not.toContain('gateway attempt failed');
});

test('the metrics count a failed gateway call, and report each job', async () => {
  const server = await deployment.startServer();
  deployment.gateways.smsStub.setMode('failing');
  await new ApiClient(server.url).post('/auth/otp/request', {
    phone: generatePhone(),
  });

  const {body} = await new ApiClient(server.url, {
    accessToken: DEV_OPERATIONS_TOKEN,
  }).get('/operations/metrics');

  expect(body).toContain('potli_gateway_failures_total{gateway="sms"} 1');
  expect(body).toMatch(/potli_job_lag_seconds{name="runPaydays"} \d/);
});
