import {createHash} from 'node:crypto';
import type {FastifyReply} from 'fastify';
import type {ServerContext} from '../context';
import {runFamilyWrite, type LockedScope} from '../family/scope';
import {runIdempotentWrite, type IdempotentRequest} from './service';
import {renderStoredBody, type StoredResponse} from './storedResponses';

const CARD_FIELDS = ['card', 'cvv'];

/** The hash omits `CARD_FIELDS`, so that card data is not stored even as a hash. */
export function getIdempotentRequest({
  request,
}: FastifyReply): IdempotentRequest {
  // A route without a body schema ignores its body, which can be any JSON.
  const body = (request.routeOptions.schema?.body && request.body) ?? {};
  const content = JSON.stringify(
    [request.method, request.routeOptions.url, request.params, body],
    (name, value: unknown) => (CARD_FIELDS.includes(name) ? undefined : value),
  );
  return {
    caller: request.caller,
    key: String(request.headers['idempotency-key']),
    requestHash: createHash('sha256').update(content).digest(),
  };
}

export async function sendStoredResponse(
  reply: FastifyReply,
  response: StoredResponse,
): Promise<void> {
  await reply
    .code(response.statusCode)
    .type('application/json')
    .send(renderStoredBody(response, reply.request.caller.locale));
}

/**
 * Answers a route that takes an Idempotency-Key. `write` commits at most once for
 * a key, under the family lock, and a replay gets the stored response.
 */
export async function sendIdempotentWrite<Body extends Record<string, unknown>>(
  context: ServerContext,
  reply: FastifyReply,
  write: (scope: LockedScope) => Promise<Body>,
  getStatusCode: (body: Body) => number = () => 200,
): Promise<void> {
  async function buildResponse(scope: LockedScope): Promise<StoredResponse> {
    const body = await write(scope);
    const statusCode = getStatusCode(body);
    return {
      statusCode,
      bodyJson: String(reply.serializeInput(body, String(statusCode))),
    };
  }

  const {caller, headers} = reply.request;
  // Where the header is optional, a request without it is never a replay.
  if (headers['idempotency-key'] === undefined) {
    return sendStoredResponse(
      reply,
      await runFamilyWrite(context, caller, buildResponse),
    );
  }
  const {response} = await runIdempotentWrite(
    context,
    getIdempotentRequest(reply),
    'completed',
    buildResponse,
  );
  return sendStoredResponse(reply, response);
}
