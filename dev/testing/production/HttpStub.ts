import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

/**
 * - `slow` handles the request, and withholds the response until the mode changes.
 * - `failing` answers 500 without handling the request.
 * - `malformed` handles the request, and answers 200 with a body that is not JSON.
 *
 * The last two echo the request, so a client that logs a response leaks its secrets.
 */
export const FAULT_MODES = ['slow', 'failing', 'malformed'] as const;
export type StubMode = 'healthy' | (typeof FAULT_MODES)[number];

export interface StubRequest {
  method: string;
  url: URL;
  headers: http.IncomingHttpHeaders;
  body: string;
}

export interface StubResponse {
  status: number;
  body: string;
  headers?: http.OutgoingHttpHeaders;
}

type StubHandler = (request: StubRequest) => Promise<StubResponse>;

/** A loopback HTTP server with switchable faults. */
export class HttpStub {
  /** Set by `startListening`. */
  url = '';
  lastRequest?: StubRequest;

  private mode: StubMode = 'healthy';
  private readonly releaseCallbacks: (() => void)[] = [];
  private readonly server = http.createServer((message, response) => {
    this.createResponse(message).then(
      ({status, headers, body}) =>
        response.writeHead(status, headers).end(body),
      () => response.writeHead(500).end(),
    );
  });

  constructor(public handleRequest: StubHandler) {}

  get withheldResponseCount(): number {
    return this.releaseCallbacks.length;
  }

  /** Also sends the responses that `slow` has withheld. */
  setMode(mode: StubMode): void {
    this.mode = mode;
    this.releaseCallbacks.splice(0).forEach(release => release());
  }

  async startListening(): Promise<void> {
    // An idle timeout could close a connection just as a client reuses it.
    this.server.keepAliveTimeout = 0;
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stopListening(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private async createResponse(
    message: http.IncomingMessage,
  ): Promise<StubResponse> {
    const request = {
      method: message.method ?? '',
      url: new URL(this.url + message.url),
      headers: message.headers,
      body: await text(message),
    };
    this.lastRequest = request;
    const echoBody = `<html>${request.url} ${request.body}</html>`;
    if (this.mode === 'failing') {
      return {status: 500, body: echoBody};
    }
    const response = await this.handleRequest(request);
    if (this.mode === 'malformed') {
      return {status: 200, body: echoBody};
    }
    if (this.mode === 'slow') {
      await new Promise<void>(resolve => this.releaseCallbacks.push(resolve));
    }
    return response;
  }
}
