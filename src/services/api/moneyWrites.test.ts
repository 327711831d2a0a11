import {ResponseError} from './errors';
import {attemptMoneyWrite, resolveMoneyWrite} from './moneyWrites';
import {transferApi} from './transfers';

const REQUEST = transferApi.createTransfer({
  childUserId: 'child-1',
  amountPaise: 100,
});
const WRITE = {key: 'key-1', kind: 'transfer'};

test('a 422 is a definite failure', async () => {
  const error = new ResponseError(422, {
    code: 'insufficient_balance',
    message: 'Not enough',
  });
  const api = {fetchJson: jest.fn().mockRejectedValue(error)};

  expect(await attemptMoneyWrite(api, REQUEST, WRITE)).toEqual({
    isSuccess: false,
    error,
  });
});

test('a 500 is not a definite answer', async () => {
  const error = new ResponseError(500, {
    code: 'internal_error',
    message: 'failed',
  });
  const api = {fetchJson: jest.fn().mockRejectedValue(error)};

  expect(await attemptMoneyWrite(api, REQUEST, WRITE)).toBeNull();
});

test('a key resolves to a stored refusal whose code is newer than the app', async () => {
  const body = {code: 'over_monthly_limit', message: 'Over monthly limit'};
  const api = {
    signal: new AbortController().signal,
    sendRequest: async () => ({
      status: 'completed',
      response: {statusCode: 422, body},
    }),
  };

  const outcome = await resolveMoneyWrite(api, WRITE.key);

  expect(outcome).toMatchObject({
    isSuccess: false,
    error: {body: {message: 'Over monthly limit'}},
  });
});
