import type {ApiResponse} from '../client/ApiClient';

export function sendConcurrentRequests<Body>(
  requestCount: number,
  sendRequest: () => Promise<ApiResponse<Body>>,
): Promise<ApiResponse<Body>[]> {
  return Promise.all(Array.from({length: requestCount}, () => sendRequest()));
}

/** Maps each HTTP status to the number of `responses` that have it. */
export function countStatuses(
  responses: ApiResponse[],
): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const {status} of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
