import {ApiClient} from '../../../../dev/client/ApiClient';
import {getLatestOtp} from '../../../../dev/client/testFamilies';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer({logLevel: 'silent'});
const phone = '+919876543210';

function postPublic(path, body) {
  return new ApiClient(server.url).post(path, {phone, ...body});
}

test('requests that sent no code do not count toward the limit', async () => {
  server.smsGateway.isAvailable = false;
  for (let index = 0; index < 6; index++) {
    await postPublic('/auth/otp/request');
  }
  server.smsGateway.isAvailable = true;

  expect((await postPublic('/auth/otp/request')).status).toBe(200);
});

test('a request that sent no code leaves the previous code valid', async () => {
  await postPublic('/auth/otp/request');
  server.smsGateway.isAvailable = false;
  await postPublic('/auth/otp/request');

  const {status} = await postPublic('/auth/otp/verify', {
    code: await getLatestOtp(server.url, phone),
  });

  expect(status).toBe(200);
});
