import {ReadLimiter} from './ReadLimiter';

test('starts only three of ten concurrent reads', () => {
  const limiter = new ReadLimiter();
  const read = jest.fn(() => new Promise(() => {}));

  Array.from({length: 10}, () => limiter.runRead(read));

  expect(read).toHaveBeenCalledTimes(3);
});

test('serves all queued callers with one later read', async () => {
  const limiter = new ReadLimiter();
  const read = jest.fn(async () => {});

  await Promise.all(Array.from({length: 10}, () => limiter.runRead(read)));

  expect(read).toHaveBeenCalledTimes(4);
});
