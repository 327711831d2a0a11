import * as z from 'zod';
import {FakeDevice} from '../../dev/device/FakeDevice';
import {LocalStore} from './LocalStore';
import {MoneyWriteTracker} from './MoneyWriteTracker';
import {ConnectionError, ResponseError} from './api/errors';
import {buildWrite} from './api/requests';

const REQUEST = buildWrite('POST', '/transfers', z.object({id: z.string()}));
const ACTION = {
  userId: 'user-1',
  kind: 'transfer',
  subjectId: 'child-1',
  amountPaise: 200_00,
};
const RESULT = {id: 'transfer-1'};

let api;
let store;
let caller;
let tracker;

function createTracker(storedWrites = []) {
  return new MoneyWriteTracker(api, store, jest.fn(), storedWrites);
}

function sendWrite(action = ACTION) {
  return tracker.sendWrite(REQUEST, action, caller.signal);
}

async function listStoredWrites() {
  return (await store.loadState()).pendingWrites;
}

beforeEach(() => {
  const {storage, keychain} = new FakeDevice().createServices('');
  store = new LocalStore(storage, keychain);
  api = {
    signal: new AbortController().signal,
    fetchJson: jest.fn().mockResolvedValue(RESULT),
    sendRequest: jest.fn().mockResolvedValue({
      status: 'completed',
      response: {statusCode: 200, body: RESULT},
    }),
  };
  caller = new AbortController();
  tracker = createTracker();
});

test('stores the key before it sends the request', async () => {
  let storedWrites;
  api.fetchJson.mockImplementation(async () => {
    storedWrites = await listStoredWrites();
    return RESULT;
  });

  await sendWrite();

  expect(storedWrites).toMatchObject([{key: api.fetchJson.mock.lastCall[1]}]);
});

test('removes the stored write once its caller has the result', async () => {
  await sendWrite();

  expect(await listStoredWrites()).toEqual([]);
});

test('throws a refusal to its caller', async () => {
  const error = new ResponseError(422, {code: 'insufficient_balance'});
  api.fetchJson.mockRejectedValue(error);

  await expect(sendWrite()).rejects.toBe(error);
});

test('resolves the key after a lost response, and does not send again', async () => {
  api.fetchJson.mockRejectedValue(new ConnectionError());

  expect(await sendWrite()).toEqual(RESULT);
  expect(api.fetchJson).toHaveBeenCalledTimes(1);
});

test('keeps the outcome if its caller has gone', async () => {
  const result = sendWrite();
  caller.abort();
  await result;

  expect(tracker.getWrites()).toMatchObject([{outcome: {isSuccess: true}}]);
});

test("drops a row's success if that row has gone", async () => {
  const result = sendWrite({...ACTION, kind: 'approval'});
  caller.abort();
  await result;

  expect(tracker.getWrites()).toEqual([]);
});

test("resolves only the given user's stored writes", async () => {
  tracker = createTracker([
    {...ACTION, key: 'key-1'},
    {...ACTION, key: 'key-2', userId: 'user-2'},
  ]);

  await tracker.resolveStoredWrites('user-1');

  expect(tracker.getWrites().map(write => write.outcome?.isSuccess)).toEqual([
    true,
    undefined,
  ]);
});
