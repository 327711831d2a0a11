import {TEST_CARDS} from '../../../dev/testCredentials';
import {setUpHttpStub} from '../../tests/support/httpStub';
import {GatewayError} from './gatewayRequest';
import {createHttpPaymentGateway} from './paymentGateway';

const CHARGE = {
  reference: 'topup-1',
  amountPaise: 500_00,
  card: TEST_CARDS.succeeds,
};

const {stub, setResponse} = setUpHttpStub();

function createGateway(overrides = {}) {
  return createHttpPaymentGateway({
    url: `${stub.url}/v1/`,
    token: 'payment-token',
    ...overrides,
  });
}

test('posts a charge as JSON with the bearer token', async () => {
  setResponse(200, {status: 'succeeded'});

  await createGateway().createCharge(CHARGE);

  expect(stub.lastRequest.url.pathname).toBe('/v1/charges');
  expect(stub.lastRequest).toMatchObject({
    method: 'POST',
    headers: {
      authorization: 'Bearer payment-token',
      'content-type': 'application/json',
    },
    body: JSON.stringify(CHARGE),
  });
});

test.each(['succeeded', 'declined', 'cancelled', 'pending'])(
  'returns the charge status %s',
  async status => {
    setResponse(200, {status});

    expect(await createGateway().createCharge(CHARGE)).toEqual({status});
  },
);

test('resolves a charge by its reference', async () => {
  setResponse(200, {status: 'cancelled'});

  const result = await createGateway().resolveCharge('topup-1');

  expect(stub.lastRequest.url.pathname).toBe('/v1/charges/topup-1/resolve');
  expect(result).toEqual({status: 'cancelled'});
});

test.each([
  ['a 500, whatever its body says', 500, {status: 'declined'}],
  ['a 402, whatever its body says', 402, {status: 'declined'}],
  ['an unknown status', 200, {status: 'ok'}],
  ['a body that is not JSON', 200, '<html></html>'],
  ['an empty body', 200, ''],
])('throws a GatewayError for %s', async (_description, status, body) => {
  setResponse(status, body);

  await expect(createGateway().createCharge(CHARGE)).rejects.toThrow(
    GatewayError,
  );
});

test('throws a GatewayError at the timeout', async () => {
  setResponse(200, {status: 'succeeded'});
  stub.setMode('slow');

  await expect(
    createGateway({timeoutMs: 50}).createCharge(CHARGE),
  ).rejects.toThrow(GatewayError);
});

test('applies the timeout to a body that never ends', async () => {
  setResponse(200, {status: 'succeeded'}, {'content-length': 1_000});

  await expect(
    createGateway({timeoutMs: 50}).createCharge(CHARGE),
  ).rejects.toThrow(GatewayError);
});

test('does not send the card to the target of a redirect', async () => {
  setResponse(307, '', {location: '/redirected'});

  await expect(createGateway().createCharge(CHARGE)).rejects.toThrow(
    GatewayError,
  );

  expect(stub.lastRequest.url.pathname).toBe('/v1/charges');
});
