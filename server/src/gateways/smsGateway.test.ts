import {MINUTE_MS} from '@potli/common';
import {HttpStub} from '../../../dev/testing/production/HttpStub';
import {setUpHttpStub} from '../../tests/support/httpStub';
import {GatewayError, GatewayTimeoutError} from './gatewayRequest';
import {createKannelSmsGateway} from './smsGateway';

const PHONE = '+919876543210';

const {stub, setResponse} = setUpHttpStub();

function createGateway(overrides = {}) {
  return createKannelSmsGateway({
    url: `${stub.url}/cgi-bin/sendsms`,
    username: 'potli',
    password: 'p&ss word',
    senderId: 'POTLI',
    ...overrides,
  });
}

function buildSms(text: string) {
  return {
    phone: PHONE,
    text,
    templateName: 'en.otp',
    validityMs: 5 * MINUTE_MS,
  };
}

function getSentParameters() {
  return Object.fromEntries(stub.lastRequest.url.searchParams);
}

test('sends ASCII text in the 7-bit coding with the sendsms parameters', async () => {
  setResponse(202, '0: Accepted for delivery');

  await createGateway().sendSms(buildSms('Rs 50 + 10% & more'));

  expect(stub.lastRequest.method).toBe('GET');
  expect(stub.lastRequest.url.pathname).toBe('/cgi-bin/sendsms');
  expect(getSentParameters()).toEqual({
    username: 'potli',
    password: 'p&ss word',
    from: 'POTLI',
    to: PHONE,
    text: 'Rs 50 + 10% & more',
    charset: 'UTF-8',
    coding: '0',
    validity: '5',
  });
});

test('sends other scripts in the UCS-2 coding', async () => {
  setResponse(202, '0: Accepted for delivery');

  await createGateway().sendSms(buildSms('दिया is asking'));

  expect(getSentParameters()).toMatchObject({
    text: 'दिया is asking',
    charset: 'UTF-8',
    coding: '2',
  });
});

test('keeps the parameters of the configured URL', async () => {
  setResponse(202, '0: Accepted for delivery');
  const gateway = createGateway({
    url: `${stub.url}/cgi-bin/sendsms?smsc=india`,
  });

  await gateway.sendSms(buildSms('Hello'));

  expect(getSentParameters()).toMatchObject({smsc: 'india'});
});

test('accepts a queued message', async () => {
  setResponse(202, '3: Queued for later delivery');

  await expect(
    createGateway().sendSms(buildSms('Hello')),
  ).resolves.toBeUndefined();
});

test.each([200, 400, 403, 503])(
  'reports status %i without the query string',
  async status => {
    setResponse(status, `Not sent to ${PHONE}`);

    await expect(createGateway().sendSms(buildSms('Hello'))).rejects.toThrow(
      new GatewayError(
        `gateway request to /cgi-bin/sendsms failed: Error, status ${status}`,
      ),
    );
  },
);

test('throws a GatewayTimeoutError at the timeout', async () => {
  setResponse(202, '0: Accepted for delivery');
  stub.setMode('slow');

  await expect(
    createGateway({timeoutMs: 50}).sendSms(buildSms('Hello')),
  ).rejects.toThrow(GatewayTimeoutError);
});

test('sends a backtick in the UCS-2 coding', async () => {
  setResponse(202, '0: Accepted for delivery');

  await createGateway().sendSms(buildSms('D`Souza is asking'));

  expect(getSentParameters().coding).toBe('2');
});

test('sends the DLT ids of the entity and the template', async () => {
  setResponse(202, '0: Accepted for delivery');
  const gateway = createGateway({
    dltEntityId: '1101',
    dltTemplateIds: {'en.otp': '1107'},
  });

  await gateway.sendSms(buildSms('Hello'));

  expect(getSentParameters()['meta-data']).toBe(
    '?smpp?entity_id=1101&template_id=1107',
  );
});

test('names the cause when the gateway is stopped', async () => {
  const stoppedStub = new HttpStub(jest.fn());
  await stoppedStub.startListening();
  await stoppedStub.stopListening();

  await expect(
    createGateway({url: stoppedStub.url}).sendSms(buildSms('Hello')),
  ).rejects.toThrow('ECONNREFUSED');
});
