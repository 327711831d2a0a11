import type {ErrorCode, ErrorResponse} from '@potli/common';

/** The server answered with an error. */
export class ResponseError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: ErrorResponse,
  ) {
    super(`request failed with status ${statusCode} and code ${body.code}`);
  }
}

/** No answer came from the server, so the request may or may not have run. */
export class ConnectionError extends Error {}

/** True if the server refused the request, which therefore changed nothing. */
export function isRefusal(error: unknown): error is ResponseError {
  return error instanceof ResponseError && error.statusCode < 500;
}

export function isServerError(error: unknown): boolean {
  return error instanceof ResponseError && error.statusCode >= 500;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ResponseError && error.body.code === code;
}

/** Wraps `reportError`, so that it skips an error response and a lost connection. */
export function createUnexpectedErrorReporter(
  reportError: (error: Error) => void,
): (error: unknown) => void {
  return error => {
    if (!(error instanceof ResponseError || error instanceof ConnectionError)) {
      reportError(error as Error);
    }
  };
}
