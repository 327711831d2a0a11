import {
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorResponse,
} from '@potli/common';

/** A refusal. The message of a 422 is in the user's words; any other is technical. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly body: ErrorResponse;

  constructor(
    code: ErrorCode,
    message: string,
    details: Omit<ErrorResponse, 'code' | 'message'> = {},
  ) {
    super(message);
    this.statusCode = ERROR_STATUSES[code];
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
    );
  }
}

/** Throws a 422 for `field` if a rule returned an `errorMessage`. */
export function requireValid(field: string, errorMessage: string | null): void {
  if (errorMessage !== null) {
    throw new ApiError('invalid_value', errorMessage, {field});
  }
}
