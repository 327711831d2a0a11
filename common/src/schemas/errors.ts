import * as z from 'zod';
import type {RefusalReason} from '../i18n/messages';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  otp_invalid: 401,
  otp_expired: 401,
  refresh_token_invalid: 401,
  wrong_role: 403,
  not_found: 404,
  not_acceptable: 406,
  already_in_family: 409,
  idempotency_key_reused: 409,
  idempotency_key_cancelled: 409,
  status_conflict: 409,
  event_out_of_order: 409,
  quote_expired: 409,
  price_unavailable: 409,
  quiz_already_attempted: 409,
  quiz_closed: 409,
  request_too_large: 413,
  invalid_value: 422,
  count_limit_reached: 422,
  invite_invalid: 422,
  payment_failed: 422,
  payment_outstanding: 422,
  wallet_limit_exceeded: 422,
  insufficient_balance: 422,
  insufficient_holding: 422,
  account_frozen: 422,
  online_disabled: 422,
  in_store_disabled: 422,
  merchant_blocked: 422,
  card_suspended: 422,
  over_per_payment_limit: 422,
  over_daily_limit: 422,
  card_closed: 422,
  card_not_issued: 422,
  task_not_started: 422,
  goal_not_reached: 422,
  approval_required: 422,
  deletion_blocked: 422,
  price_change_too_large: 422,
  too_many_requests: 429,
  otp_attempts_exceeded: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The codes of status 422. Each has a message in the catalogue. */
export type RefusalCode = ErrorCode & RefusalReason;

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** For a 422, its `reason` and the values that `message` names. */
  values: z.record(z.string(), z.unknown()).optional(),
  field: z.string().optional(),
  shortfallPaise: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
