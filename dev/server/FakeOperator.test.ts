import {setUpTestServer} from '../testing/testServer';

const server = setUpTestServer();

test("publishes the week's quiz on the call after a failure", async () => {
  const {child} = await server.createFamily();
  jest
    .spyOn(server.operations, 'post')
    .mockResolvedValueOnce({status: 500, body: {code: 'internal_error'}});
  await expect(server.operator.publishQuiz()).rejects.toThrow('500');

  await server.operator.publishQuiz();

  expect((await child.get('/quiz/current')).body.questions).toHaveLength(5);
});
