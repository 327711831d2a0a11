import {randomUUID} from 'node:crypto';
import {
  cardAuthorizationSchema,
  idSchema,
  type CardEventResult,
} from '@potli/common';
import * as z from 'zod';
import type {ServerContext} from '../../server/src/core/context';
import {runInLockedFamily} from '../../server/src/core/family/locking';
import {listMembers, type Member} from '../../server/src/core/family/members';
import {createLedgerTransactions} from '../../server/src/core/ledger/posting';
import type {Database} from '../../server/src/database/createDatabase';
import {requireFound} from '../../server/src/http/ApiError';
import {findOpenCard} from '../../server/src/modules/cards/issuing';
import {buildTopupTransaction} from '../../server/src/modules/topups/settlement';
import {requireSuccess, type ApiClient} from '../client/ApiClient';

export const cardSpendSchema = cardAuthorizationSchema
  .omit({eventId: true, authorizationId: true, cardId: true})
  .extend({childUserId: idSchema, shouldCapture: z.boolean().default(true)});

async function getMember(database: Database, userId: string): Promise<Member> {
  const user = await database
    .selectFrom('users')
    .select('familyId')
    .where('id', '=', userId)
    .executeTakeFirst();
  const members = await listMembers(database, [
    requireFound(user, 'user').familyId,
  ]);
  return requireFound(
    members.find(member => member.id === userId),
    'user',
  );
}

/** Posts the difference through the ledger. */
export async function setBalance(
  context: ServerContext,
  userId: string,
  balancePaise: number,
): Promise<void> {
  const {familyId} = await getMember(context.database, userId);
  await runInLockedFamily(context, familyId, async transaction => {
    const member = await getMember(transaction.database, userId);
    const differencePaise = balancePaise - member.account.balancePaise;
    if (differencePaise !== 0) {
      await createLedgerTransactions(transaction, [
        buildTopupTransaction(randomUUID(), member, differencePaise),
      ]);
    }
  });
}

function sendCardEvent(
  operations: ApiClient,
  type: string,
  event: object,
): Promise<CardEventResult> {
  return requireSuccess(
    operations.post(`/operations/card-events/${type}`, {
      ...event,
      eventId: randomUUID(),
    }),
  );
}

/** Sends the events that an issuer would: an authorization and, if it is approved and `shouldCapture`, its capture. */
export async function simulateCardSpend(
  database: Database,
  operations: ApiClient,
  {childUserId, shouldCapture, ...payment}: z.infer<typeof cardSpendSchema>,
): Promise<CardEventResult> {
  const child = await getMember(database, childUserId);
  const card = requireFound(
    await findOpenCard(database, child.account.id),
    'card',
  );
  const event = {...payment, cardId: card.id, authorizationId: randomUUID()};
  const authorization = await sendCardEvent(operations, 'authorize', event);
  return shouldCapture && authorization.status === 'pending'
    ? sendCardEvent(operations, 'capture', event)
    : authorization;
}
