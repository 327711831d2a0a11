import {
  addMilliseconds,
  DAY_MS,
  type EmptyResponse,
  type RewardPrompt,
} from '@potli/common';
import {sql} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import type {LockedScope} from '../../core/family/scope';
import {requireFound} from '../../http/ApiError';

export async function findRewardPrompt(
  {database, now}: QueryContext,
  child: Member,
): Promise<RewardPrompt | null> {
  const {rows} = await sql<RewardPrompt>`
    select id as reward_id, (sum(amount_paise) over ())::bigint as amount_paise
    from ledger_transactions
    where child_account_id = ${child.account.id} and kind = 'reward'
      and created_at > ${addMilliseconds(now, -DAY_MS)}
      and sequence > (select answered_reward_sequence from users where id = ${child.id})
    order by sequence desc limit 1
  `.execute(database);
  return rows[0] ?? null;
}

/** Ends the prompt for the reward `rewardId` and every earlier one. */
export async function answerRewardPrompt(
  {database}: LockedScope,
  child: Member,
  rewardId: string,
): Promise<EmptyResponse> {
  const {sequence} = requireFound(
    await database
      .selectFrom('ledgerTransactions')
      .select('sequence')
      .where('id', '=', rewardId)
      .where('childAccountId', '=', child.account.id)
      .executeTakeFirst(),
    'reward',
  );
  await database
    .updateTable('users')
    .set({answeredRewardSequence: sequence})
    .where('id', '=', child.id)
    .where('answeredRewardSequence', '<', sequence)
    .execute();
  return {};
}
