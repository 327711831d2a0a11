import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => createAsyncStorage('potli').clear());

test('returns no items on a new installation', async () => {
  expect(await createStorage().getAllItems()).toEqual({});
});

test('returns the items that an earlier instance stored', async () => {
  await createStorage().setItem('first', '1');
  await createStorage().setItem('second', '2');

  expect(await createStorage().getAllItems()).toEqual({
    first: '1',
    second: '2',
  });
});

test('removes only the given keys', async () => {
  const storage = createStorage();
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');

  await storage.removeItems(['first']);

  expect(await storage.getAllItems()).toEqual({second: '2'});
});
