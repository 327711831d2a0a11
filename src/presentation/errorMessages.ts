import type {ErrorResponse} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {ConnectionError, ResponseError} from '../services/api/errors';

const MINUTES_PER_HOUR = 60;

function describeRetryDelay(secondCount = 60): string {
  const minuteCount = Math.ceil(secondCount / 60);
  return minuteCount < MINUTES_PER_HOUR
    ? i18n.t('errors.tooManyRequests', {count: minuteCount})
    : i18n.t('errors.retryInHours', {
        count: Math.ceil(minuteCount / MINUTES_PER_HOUR),
      });
}

function describeConflict({
  status,
  actorName,
}: ErrorResponse['values'] = {}): string {
  const options = {context: String(status), replace: {actorName}};
  return actorName
    ? i18n.t('errors.handledBy', options)
    : i18n.t('errors.statusConflict', options);
}

/** Returns what to tell the user about a failed request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) {
    return i18n.t('errors.connection');
  }
  if (!(error instanceof ResponseError)) {
    return i18n.t('errors.unknown');
  }
  if (error.statusCode === 422) {
    return error.body.message;
  }
  switch (error.body.code) {
    case 'otp_invalid':
      return i18n.t('errors.otpInvalid');
    case 'otp_expired':
      return error.body.values?.reason === 'otp_used'
        ? i18n.t('errors.otpUsed')
        : i18n.t('errors.otpExpired');
    case 'otp_attempts_exceeded':
      return i18n.t('errors.otpAttempts');
    case 'too_many_requests':
      return describeRetryDelay(error.body.retryAfterSeconds);
    case 'quote_expired':
      return i18n.t('errors.quoteExpired');
    case 'price_unavailable':
      return i18n.t('errors.priceUnavailable');
    case 'status_conflict':
      return describeConflict(error.body.values);
    case 'already_in_family':
      return i18n.t('errors.alreadyInFamily');
    case 'not_found':
      return i18n.t('errors.notFound');
    case 'quiz_already_attempted':
      return i18n.t('errors.quizAttempted');
    case 'quiz_closed':
      return i18n.t('errors.quizClosed');
    case 'idempotency_key_cancelled':
      return i18n.t('errors.notSent');
    default:
      return i18n.t('errors.unknown');
  }
}
