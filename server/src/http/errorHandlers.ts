import {ERROR_STATUSES, type Refusal} from '@potli/common';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {GatewayError} from '../gateways/gatewayRequest';
import {ApiError, RefusalError} from './ApiError';
import {getRequestLocale} from './requestLocale';
import type {App} from './types';

export const MAX_BODY_BYTES = 64 * 1024;

/** Returns the part of the request that Fastify could not parse, if that is the error. */
function getUnparsableField({code = ''}: FastifyError): string | undefined {
  if (code === 'FST_ERR_BAD_URL') {
    return 'url';
  }
  // CTP is Fastify's content-type parser.
  return code.startsWith('FST_ERR_CTP_') ? 'body' : undefined;
}

function convertToApiError(error: FastifyError): ApiError | RefusalError {
  if (error instanceof ApiError || error instanceof RefusalError) {
    return error;
  }
  if (error instanceof GatewayError) {
    return new ApiError(
      'service_unavailable',
      'a gateway gave no usable answer',
    );
  }
  const issue = error.validation?.[0];
  if (issue) {
    const field =
      issue.instancePath.slice(1).replaceAll('/', '.') ||
      error.validationContext;
    // A `refine` in a schema has the keyword `custom` and carries a `Refusal`.
    return issue.keyword === 'custom'
      ? new RefusalError('invalid_value', issue.params.params as Refusal, {
          field,
        })
      : new ApiError('invalid_request', `${field}: ${issue.message}`, {field});
  }
  const {statusCode = 500} = error;
  if (statusCode === 413) {
    return new ApiError(
      'request_too_large',
      'body exceeds the limit of 64 KB',
      {field: 'body'},
    );
  }
  if (statusCode === 429) {
    return new ApiError('too_many_requests', error.message);
  }
  return statusCode < 500
    ? new ApiError('invalid_request', error.message, {
        field: getUnparsableField(error),
      })
    : new ApiError('internal_error', 'internal server error');
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error);
  const body =
    apiError instanceof RefusalError
      ? apiError.buildBody(getRequestLocale(request))
      : apiError.body;
  const statusCode = ERROR_STATUSES[body.code];
  if (statusCode >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  if (body.retryAfterSeconds !== undefined) {
    reply.header('retry-after', body.retryAfterSeconds);
  }
  reply.code(statusCode).send(body);
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'route not found');
  });
}
