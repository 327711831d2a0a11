import {randomUUID} from 'node:crypto';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();

function postCardEvent(type: string, fields: object) {
  return requireSuccess(
    server.operations.post(`/operations/card-events/${type}`, {
      eventId: randomUUID(),
      authorizationId: 'authorization-1',
      ...fields,
    }),
  );
}

test('refunds a further capture in full after a refund has repaid the loss', async () => {
  const {child} = await server.createFamily({childBalancePaise: 50_00});
  const {cardId} = await server.context.database
    .selectFrom('cards')
    .select('id as cardId')
    .executeTakeFirstOrThrow();
  await postCardEvent('authorize', {
    cardId,
    amountPaise: 50_00,
    channel: 'online',
    merchantName: 'Book shop',
  });
  await postCardEvent('capture', {amountPaise: 80_00});
  await postCardEvent('refund', {amountPaise: 80_00});
  await postCardEvent('capture', {amountPaise: 40_00});

  await postCardEvent('refund', {amountPaise: 40_00});

  expect(await child.getBalance()).toBe(50_00);
});
