import {act, renderHook} from '@testing-library/react-native';
import * as z from 'zod';
import {SessionContext} from '../context/SessionContext';
import {buildQuery} from '../services/api/requests';
import {usePagedQuery} from './usePagedQuery';
import {useQuery} from './useQuery';

jest.mock('./useQuery', () => ({useQuery: jest.fn()}));

const schema = z.unknown();

/** Each character of `ids` is one item. */
function buildPage(ids, nextCursor, status = 'pending') {
  return {items: [...ids].map(id => ({id, status})), nextCursor};
}

/** Renders a list whose first page is `cd`. The test answers each request for a later page. */
function renderList() {
  const requests = [];
  const session = {
    reportUnexpectedError: jest.fn(),
    api: {
      sendRequest: ({url}) =>
        new Promise((resolve, reject) => requests.push({url, resolve, reject})),
    },
  };
  useQuery.mockReturnValue({data: buildPage('cd', 'd')});
  const {result, rerender} = renderHook(
    url => usePagedQuery(buildQuery(url, schema)),
    {
      initialProps: '/items',
      wrapper: ({children}) => (
        <SessionContext value={session}>{children}</SessionContext>
      ),
    },
  );
  return {
    result,
    requests,
    getIds: () => result.current.data.map(({id}) => id).join(''),
    loadNextPage: () => act(() => result.current.loadNextPage()),
    answerRequest: page => act(async () => requests.at(-1).resolve(page)),
    failRequest: () =>
      act(async () => requests.at(-1).reject(new Error('no response'))),
    setFirstPage(page, url = '/items') {
      useQuery.mockReturnValue({data: page});
      rerender(url);
    },
  };
}

async function renderTwoPages() {
  const list = renderList();
  list.loadNextPage();
  await list.answerRequest(buildPage('ef', 'f'));
  return list;
}

test('appends pages until the cursor ends', async () => {
  const list = await renderTwoPages();

  list.loadNextPage();
  await list.answerRequest(buildPage('g', null));

  expect(list.getIds()).toBe('cdefg');
  expect(list.result.current.hasNextPage).toBe(false);
});

test('requests a page once, however often the end is reached', () => {
  const list = renderList();

  list.loadNextPage();
  list.loadNextPage();

  expect(list.requests).toMatchObject([{url: '/items?cursor=d'}]);
});

test('loads a failed page again on request', async () => {
  const list = renderList();
  list.loadNextPage();
  await list.failRequest();
  expect(list.result.current.nextPageError).toBeDefined();

  list.loadNextPage();
  await list.answerRequest(buildPage('ef', null));

  expect(list.getIds()).toBe('cdef');
  expect(list.result.current.nextPageError).toBeUndefined();
});

test('fetches the later pages from the new cursor after a refresh', async () => {
  const list = await renderTwoPages();

  list.setFirstPage(buildPage('bc', 'c'));
  await list.answerRequest(buildPage('de', 'e'));

  expect(list.requests.at(-1).url).toBe('/items?cursor=c');
  expect(list.getIds()).toBe('bcde');
});

test('keeps a row that left the first page if the later pages fail to refresh', async () => {
  const list = await renderTwoPages();

  list.setFirstPage(buildPage('bc', 'c'));
  await list.failRequest();

  expect(list.getIds()).toBe('bcdef');
});

test('shows the refreshed version of a row that is also in an older page', async () => {
  const list = await renderTwoPages();

  list.setFirstPage(buildPage('de', 'e', 'posted'));

  expect(list.result.current.data).toContainEqual({id: 'e', status: 'posted'});
});

test('retries a failed page at the next refresh', async () => {
  const list = renderList();
  list.loadNextPage();
  await list.failRequest();

  list.setFirstPage(buildPage('cd', 'd'));
  await list.answerRequest(buildPage('ef', null));

  expect(list.getIds()).toBe('cdef');
});

test('ignores a page that arrives after the filter has changed', async () => {
  const list = await renderTwoPages();
  list.loadNextPage();

  list.setFirstPage(buildPage('xy', null), '/items?kind=reward');
  await list.answerRequest(buildPage('g', null));

  expect(list.getIds()).toBe('xy');
});
