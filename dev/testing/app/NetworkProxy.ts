import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

export type NetworkFault =
  'dropRequest' | 'dropResponse' | 'holdResponse' | 'serverError';

/**
 * A loopback proxy between the app and the test server. It records requests and
 * injects faults. A route is a method and a path, such as `POST /transfers`.
 */
export class NetworkProxy {
  url = '';
  /** Each function delivers one response that `holdResponse` delayed, the oldest first. */
  readonly heldResponses: (() => void)[] = [];

  private readonly requests: {route: string; isOpen: boolean}[] = [];
  private readonly faults = new Map<string, NetworkFault>();
  private readonly rewriters = new Map<string, (body: string) => string>();
  private readonly forwardings: Promise<unknown>[] = [];
  private readonly server = http.createServer((request, response) =>
    this.forwardings.push(
      this.forwardRequest(request, response).catch(() => response.destroy()),
    ),
  );
  private targetUrl = '';
  private isReachable = true;

  async startListening(targetUrl: string): Promise<void> {
    this.targetUrl = targetUrl;
    // An idle timeout could close a connection just as the app reuses it.
    this.server.keepAliveTimeout = 0;
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** Resolves once the server has answered every request, so that its database can be closed. */
  async stopListening(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
    await Promise.all(this.forwardings);
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.server.closeAllConnections();
    }
  }

  setFault(route: string, fault: NetworkFault): void {
    this.faults.set(route, fault);
  }

  /** Passes each response body of `route` through `rewriteBody`, to imitate a newer server. */
  rewriteResponses(route: string, rewriteBody: (body: string) => string): void {
    this.rewriters.set(route, rewriteBody);
  }

  clearFault(route: string): void {
    this.faults.delete(route);
  }

  /** Clears every fault and delivers the held responses. */
  restoreNetwork(): void {
    this.isReachable = true;
    this.faults.clear();
    this.heldResponses.splice(0).forEach(deliverResponse => deliverResponse());
  }

  countRequests(route: string): number {
    return this.requests.filter(request => request.route === route).length;
  }

  countOpenRequests(route: string): number {
    return this.requests.filter(
      request => request.route === route && request.isOpen,
    ).length;
  }

  private async forwardRequest(
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ): Promise<void> {
    const {method, url = '', headers} = request;
    const record = {route: getRoute(method, url), isOpen: true};
    this.requests.push(record);
    response.on('close', () => (record.isOpen = false));
    const fault = this.faults.get(record.route);
    if (!this.isReachable || fault === 'dropRequest') {
      response.destroy();
      return;
    }

    const upstream = request.pipe(
      http.request(this.targetUrl + url, {method, headers, agent: false}),
    );
    request.on('error', error => request.complete || upstream.destroy(error));
    const upstreamResponse: http.IncomingMessage = await once(
      upstream,
      'response',
    ).then(([message]) => message);
    upstreamResponse.on('error', () => response.destroy());
    response.on('close', () => upstreamResponse.destroy());

    function deliverResponse(): void {
      const {statusCode = 502} = upstreamResponse;
      upstreamResponse.pipe(
        response.writeHead(statusCode, upstreamResponse.headers),
      );
    }
    function replaceResponse(statusCode: number, body: string): void {
      response
        .writeHead(statusCode, {
          ...upstreamResponse.headers,
          'content-length': Buffer.byteLength(body),
        })
        .end(body);
    }

    const rewriteBody = this.rewriters.get(record.route);
    if (fault === 'dropResponse' || !record.isOpen) {
      upstreamResponse.destroy();
      response.destroy();
    } else if (fault === 'serverError') {
      upstreamResponse.resume();
      replaceResponse(500, '{"code":"internal_error","message":"injected"}');
    } else if (rewriteBody) {
      replaceResponse(
        upstreamResponse.statusCode,
        rewriteBody(await text(upstreamResponse)),
      );
    } else if (fault === 'holdResponse' && this.faults.has(record.route)) {
      this.heldResponses.push(deliverResponse);
    } else {
      deliverResponse();
    }
  }
}

/** Drops the query string, and replaces each UUID with `:id`. */
function getRoute(method: string | undefined, url: string): string {
  return `${method} ${url.replace(/\?.*/, '').replace(/[0-9a-f-]{36}/g, ':id')}`;
}
