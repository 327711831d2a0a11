import {errorResponseSchema, tokensSchema, type Tokens} from '@potli/common';
import axios, {AxiosError, isAxiosError, type AxiosInstance} from 'axios';
import {getLocale} from '../../i18n/i18n';
import {waitForDelay} from '../../utils/waitForDelay';
import {authApi} from './auth';
import {
  ConnectionError,
  hasErrorCode,
  isRefusal,
  ResponseError,
} from './errors';
import type {ApiRequest} from './requests';
import {recordServerTime} from './serverTime';

const REQUEST_TIMEOUT_MS = 15_000;
const READ_RETRY_DELAYS_MS = [300, 900];

export interface ApiClientOptions {
  baseUrl: string;
  tokens: Tokens | null;
  saveTokens(tokens: Tokens): Promise<void>;
  onSessionExpired(): void;
}

export class ApiClient {
  tokens: Tokens | null;
  onReachabilityChange?: (isReachable: boolean) => void;

  private readonly http: AxiosInstance;
  private readonly abortController = new AbortController();
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly options: ApiClientOptions) {
    this.tokens = options.tokens;
    this.http = axios.create({
      baseURL: options.baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
      signal: this.signal,
      validateStatus: null,
    });
  }

  /** Aborts when the client closes. */
  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  /** Aborts every open and future request, so that no late response is used. */ close(): void {
    this.abortController.abort();
  }

  /** Resolves when no token refresh can still write to the keychain. */
  async waitForRefresh(): Promise<void> {
    await Promise.allSettled([this.pendingRefresh]);
  }

  async setTokens(tokens: Tokens): Promise<void> {
    await this.options.saveTokens(tokens);
    this.tokens = tokens;
  }

  async sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    return request.schema.parse(await this.fetchJson(request));
  }

  /** Returns the response body as it was sent. A read is retried twice, unless the server has already waited for a gateway. */
  async fetchJson(
    request: ApiRequest<unknown>,
    idempotencyKey?: string,
  ): Promise<unknown> {
    const retryDelaysMs =
      request.method === 'GET' ? [...READ_RETRY_DELAYS_MS] : [];
    while (true) {
      try {
        return await this.sendWithRefresh(request, idempotencyKey);
      } catch (error) {
        const delayMs = retryDelaysMs.shift();
        if (
          delayMs === undefined ||
          isRefusal(error) ||
          hasErrorCode(error, 'service_unavailable')
        ) {
          this.reportReachability(!(error instanceof ConnectionError));
          throw error;
        }
        await waitForDelay(delayMs, this.signal);
      }
    }
  }

  private reportReachability(isReachable: boolean): void {
    if (!this.signal.aborted) {
      this.onReachabilityChange?.(isReachable);
    }
  }

  private async sendWithRefresh(
    request: ApiRequest<unknown>,
    idempotencyKey?: string,
  ): Promise<unknown> {
    const sentTokens = this.tokens;
    try {
      return await this.sendOnce(request, idempotencyKey);
    } catch (error) {
      if (!sentTokens || !hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
    }
    // Another request may have refreshed the tokens since this one was sent.
    if (this.tokens === sentTokens) {
      this.pendingRefresh ??= this.refreshTokens(sentTokens);
      await this.pendingRefresh;
    }
    return this.sendOnce(request, idempotencyKey);
  }

  private async refreshTokens({refreshToken}: Tokens): Promise<void> {
    try {
      await this.setTokens(
        tokensSchema.parse(
          await this.sendOnce(authApi.refreshTokens(refreshToken)),
        ),
      );
    } catch (error) {
      if (hasErrorCode(error, 'refresh_token_invalid')) {
        this.options.onSessionExpired();
      }
      throw error;
    } finally {
      this.pendingRefresh = null;
    }
  }

  private async sendOnce(
    {method, url, body}: ApiRequest<unknown>,
    idempotencyKey?: string,
  ): Promise<unknown> {
    const headers = {
      Authorization: this.tokens && `Bearer ${this.tokens.accessToken}`,
      'Idempotency-Key': idempotencyKey,
      'Accept-Language': getLocale(),
    };
    // An axios error holds the token and the body, so it is not passed on.
    const response = await this.http
      .request<unknown>({method, url, data: body, headers})
      .catch((error: unknown) => {
        // The retries of a read could take another 30 s, so a timeout is reported at once.
        if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) {
          this.reportReachability(false);
        }
        return null;
      });
    // Without this header, the answer came from a proxy or a captive portal.
    const serverTime: unknown = response?.headers['x-server-time'];
    if (!response || typeof serverTime !== 'string') {
      throw new ConnectionError(
        `no response from the server to ${method} ${url}`,
      );
    }
    recordServerTime(serverTime);
    this.reportReachability(true);
    if (response.status >= 400) {
      throw new ResponseError(
        response.status,
        errorResponseSchema.parse(response.data),
      );
    }
    return response.data;
  }
}
