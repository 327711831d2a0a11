import {randomUUID} from 'node:crypto';
import type {Tokens} from '@potli/common';

export interface ApiResponse<Body = unknown> {
  status: number;
  body: Body;
  headers: Headers;
}

interface RequestOptions {
  /** A new key by default. */
  idempotencyKey?: string;
}

/** Returns the body of a 2xx response, and throws for any other. */
export async function requireSuccess<Body>(
  request: Promise<ApiResponse<Body>>,
): Promise<Body> {
  const {status, body} = await request;
  if (status >= 300) {
    throw new Error(
      `expected a 2xx status, received ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}

/** An HTTP client for the demo, tests and benchmarks. It refreshes an expired access token. */
export class ApiClient {
  private pendingRefresh?: Promise<void>;

  constructor(
    public baseUrl: string,
    public tokens: Partial<Tokens> = {},
  ) {}

  get<Body>(path: string): Promise<ApiResponse<Body>> {
    return this.sendRequest('GET', path);
  }

  post<Body>(
    path: string,
    body?: unknown,
    options?: RequestOptions,
  ): Promise<ApiResponse<Body>> {
    return this.sendRequest('POST', path, body, options);
  }

  put<Body>(path: string, body: unknown): Promise<ApiResponse<Body>> {
    return this.sendRequest('PUT', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<ApiResponse<Body>> {
    return this.sendRequest('PATCH', path, body);
  }

  delete<Body>(path: string): Promise<ApiResponse<Body>> {
    return this.sendRequest('DELETE', path);
  }

  async sendRequest<Body>(
    method: string,
    path: string,
    body?: unknown,
    {idempotencyKey = randomUUID()}: RequestOptions = {},
  ): Promise<ApiResponse<Body>> {
    const response = await this.fetchJson<Body>(
      method,
      path,
      body,
      idempotencyKey,
    );
    if (response.status !== 401 || !this.tokens.refreshToken) {
      return response;
    }
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = undefined;
    });
    await this.pendingRefresh;
    return this.fetchJson(method, path, body, idempotencyKey);
  }

  private async refreshTokens(): Promise<void> {
    const response = await this.fetchJson<Tokens>(
      'POST',
      '/auth/refresh',
      {refreshToken: this.tokens.refreshToken},
      randomUUID(),
    );
    if (response.status === 200) {
      this.tokens = response.body;
    }
  }

  private async fetchJson<Body>(
    method: string,
    path: string,
    body: unknown,
    idempotencyKey: string,
  ): Promise<ApiResponse<Body>> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        'idempotency-key': idempotencyKey,
        ...(this.tokens.accessToken && {
          authorization: `Bearer ${this.tokens.accessToken}`,
        }),
        ...(body !== undefined && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
    });
    const isText = response.headers.get('content-type')?.startsWith('text/');
    return {
      status: response.status,
      body: (await (isText ? response.text() : response.json())) as Body,
      headers: response.headers,
    };
  }
}
