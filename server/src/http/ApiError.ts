import {
  describeRefusal,
  type ErrorCode,
  type ErrorResponse,
  type Locale,
  type Refusal,
  type RefusalCode,
  type RefusalReason,
} from '@potli/common';

/** An error of any status but 422. Its `message` is technical. */
export class ApiError extends Error {
  readonly body: ErrorResponse & {code: ErrorCode};

  constructor(
    code: Exclude<ErrorCode, RefusalCode>,
    message: string,
    details: Omit<ErrorResponse, 'code' | 'message'> = {},
  ) {
    super(message);
    this.body = {code, message, ...details};
  }
}

/** Returns `value`, or throws a 404 that names `resourceName`. */
export function requireFound<Value>(
  value: Value | undefined,
  resourceName: string,
): Value {
  if (value === undefined) {
    throw new ApiError('not_found', `${resourceName} not found`);
  }
  return value;
}

/** Throws a 409 unless `status` is one of `expectedStatuses`. */
export function requireStatus<Status extends string>(
  status: Status,
  expectedStatuses: NoInfer<Status>[],
): void {
  if (!expectedStatuses.includes(status)) {
    throw new ApiError(
      'status_conflict',
      `status is ${status}, expected ${expectedStatuses.join(' or ')}`,
      {values: {status}},
    );
  }
}

/** A 422. The response takes its `message` from the catalogue. */
export class RefusalError extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly refusal: Refusal = {reason: code},
    readonly details: Pick<ErrorResponse, 'field' | 'shortfallPaise'> = {},
  ) {
    super(`refused with code ${code} and reason ${refusal.reason}`);
  }

  buildBody(locale: Locale): ApiError['body'] {
    return {
      code: this.code,
      message: describeRefusal(locale, this.refusal),
      values: this.refusal,
      ...this.details,
    };
  }
}

/** Throws a 422 for `field` if a rule returned a `refusal`. */
export function requireValid(field: string, refusal: Refusal | null): void {
  if (refusal !== null) {
    throw new RefusalError('invalid_value', refusal, {field});
  }
}

/** Throws a 422 if `itemCount` leaves no room for another item. */
export function requireCapacity(
  itemCount: number,
  maxCount: number,
  reason: RefusalReason,
): void {
  if (itemCount >= maxCount) {
    throw new RefusalError('count_limit_reached', {reason, maxCount});
  }
}

/** Returns `value`, or throws a 400 for a `field` that only some requests may omit. */
export function requireField<Value>(
  field: string,
  value: Value | undefined,
): Value {
  if (value === undefined) {
    throw new ApiError(
      'invalid_request',
      `${field}: required for this request`,
      {field},
    );
  }
  return value;
}
