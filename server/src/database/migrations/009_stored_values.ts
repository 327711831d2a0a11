// Replaces the English sentences in stored rows with their values.
export const STORED_VALUES_SQL = `
alter table ledger_transactions add column details jsonb;

update ledger_transactions set note = null, details = '{"type": "allowance_share"}'
where kind = 'jar_move' and note is not null;

update ledger_transactions
set note = null, details = jsonb_build_object('type', metal || '_trade', 'milligrams', milligrams)
from metal_trades
where metal_trades.id = ledger_transactions.id and note is not null;

update ledger_transactions
set note = null, details = jsonb_build_object('type', 'quiz_reward', 'title', title)
from quiz_attempts join quizzes on quizzes.id = quiz_id
where kind = 'reward' and child_user_id = user_id and note = 'Quiz: ' || title;

update notifications set content = content #- '{values,declineReason}'
where content ->> 'kind' = 'card_declined';

update card_events set result = result - 'declineReason';

update idempotency_records set body_json = body_json::jsonb - 'message' where status_code = 422;
`;
