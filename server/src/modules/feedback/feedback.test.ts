import type {Feedback, Page} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {createParent} from '../../../../dev/client/testFamilies';
import {
  countStatuses,
  sendConcurrentRequests,
} from '../../../../dev/testing/concurrentRequests';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

function getPage(query: string) {
  return requireSuccess(
    server.operations.get<Page<Feedback>>(`/operations/feedback?${query}`),
  );
}

test("pages both roles' feedback for operations, the newest first", async () => {
  const {parent, child} = await server.createFamily();
  await parent.post('/feedback', {
    topic: 'Question',
    message: 'Line one\nLine two',
  });
  await child.post('/feedback', {topic: 'Idea', message: 'बहुत अच्छा 👍'});

  const firstPage = await getPage('limit=1');
  const secondPage = await getPage(`cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([
    {userId: child.id, topic: 'Idea', message: 'बहुत अच्छा 👍'},
  ]);
  expect(secondPage.items).toMatchObject([
    {userId: parent.id, phone: parent.phone, message: 'Line one\nLine two'},
  ]);
});

test.each([
  {length: 0, status: 422},
  {length: 1, status: 200},
  {length: 1_000, status: 200},
  {length: 1_001, status: 422},
])(
  'answers $status to a message of $length characters',
  async ({length, status}) => {
    const parent = await createParent(server.url);

    const response = await parent.post('/feedback', {
      topic: 'Idea',
      message: '🙂'.repeat(length),
    });

    expect(response.status).toBe(status);
  },
);

test('limits a user to 20 messages a day', async () => {
  const parent = await createParent(server.url);

  const responses = await sendConcurrentRequests(21, () =>
    parent.post('/feedback', {topic: 'Idea', message: 'More jars'}),
  );

  expect(countStatuses(responses)).toEqual({200: 20, 429: 1});
});
