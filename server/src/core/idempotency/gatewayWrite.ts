import type {ServerContext} from '../context';
import type {LockedScope} from '../family/scope';
import {
  findStoredResponse,
  runIdempotentWrite,
  type IdempotentRequest,
} from './service';
import type {StoredResponse} from './storedResponses';

interface GatewayWrite {
  /** `pending` if the key must not resolve until the gateway has answered. */
  keyStatus: 'pending' | 'completed';
  recordPending(scope: LockedScope): Promise<StoredResponse>;
  /** Calls the gateway and stores the outcome. If it throws, a job does that later. */
  callGateway(): Promise<void>;
}

/** Commits an operation as pending, calls the gateway with no lock held, and returns the stored response. */
export async function runGatewayWrite(
  context: ServerContext,
  request: IdempotentRequest,
  {keyStatus, recordPending, callGateway}: GatewayWrite,
): Promise<StoredResponse> {
  const {response, isReplay} = await runIdempotentWrite(
    context,
    request,
    keyStatus,
    recordPending,
  );
  if (isReplay) {
    return response;
  }
  try {
    await callGateway();
  } catch (error) {
    context.logger.warn({err: error}, 'gateway operation stays pending');
  }
  return (await findStoredResponse(context.database, request)) ?? response;
}

export function buildStatusResponse(
  id: string,
  status: string,
): StoredResponse {
  return {
    statusCode: status === 'pending' ? 202 : 200,
    bodyJson: JSON.stringify({id, status}),
  };
}
