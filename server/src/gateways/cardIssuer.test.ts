import {inspect} from 'node:util';
import {TEST_CARDS} from '../../../dev/testCredentials';
import {setUpHttpStub} from '../../tests/support/httpStub';
import {createHttpCardIssuer} from './cardIssuer';
import {GatewayError} from './gatewayRequest';

const CARD = TEST_CARDS.succeeds;
const METHOD_NAMES = ['issueCard', 'getCardDetails', 'closeCard'];

const {stub, setResponse} = setUpHttpStub();

function createIssuer(overrides = {}) {
  return createHttpCardIssuer({
    url: stub.url,
    token: 'issuer-token',
    ...overrides,
  });
}

test('issues a card under the given id', async () => {
  setResponse(200, {lastFour: '1234'});

  const card = await createIssuer().issueCard('card-1');

  expect(stub.lastRequest.url.pathname).toBe('/cards');
  expect(stub.lastRequest).toMatchObject({
    method: 'POST',
    headers: {authorization: 'Bearer issuer-token'},
    body: JSON.stringify({cardId: 'card-1'}),
  });
  expect(card).toEqual({lastFour: '1234'});
});

test("fetches a card's details", async () => {
  setResponse(200, CARD);

  const details = await createIssuer().getCardDetails('card-1');

  expect(stub.lastRequest.url.pathname).toBe('/cards/card-1/details');
  expect(details).toEqual(CARD);
});

test('closes a card', async () => {
  setResponse(200, {status: 'closed'});

  await createIssuer().closeCard('card-1');

  expect(stub.lastRequest.url.pathname).toBe('/cards/card-1/close');
});

test.each(METHOD_NAMES)(
  '%s throws a GatewayError for a 200 with the wrong fields',
  async methodName => {
    setResponse(200, {status: 'active', lastFour: '12', number: 1234});

    await expect(createIssuer()[methodName]('card-1')).rejects.toThrow(
      GatewayError,
    );
  },
);

test('throws a GatewayError at the timeout', async () => {
  setResponse(200, CARD);
  stub.setMode('slow');

  await expect(
    createIssuer({timeoutMs: 50}).getCardDetails('card-1'),
  ).rejects.toThrow(GatewayError);
});

test('omits the card number of a malformed response from the error', async () => {
  setResponse(200, `<${CARD.number}>`);

  const error = await createIssuer()
    .getCardDetails('card-1')
    .catch(reason => reason);

  expect(error).toBeInstanceOf(GatewayError);
  expect(inspect(error)).not.toContain(CARD.number);
});
