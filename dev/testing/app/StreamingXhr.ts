import http from 'node:http';

/** The part of `XMLHttpRequest` that react-native-sse uses: `responseText` grows as data arrives. */
export class StreamingXhr {
  static readonly LOADING = 3;
  static readonly DONE = 4;

  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange?: () => void;
  onerror?: () => void;

  private request?: http.ClientRequest;

  open(method: string, url: string): void {
    this.request = http.request(url, {method, agent: false});
    this.request.on('response', response => this.readResponse(response));
    this.request.on('error', () => this.reportFailure());
  }

  setRequestHeader(name: string, value: string): void {
    this.request?.setHeader(name, value);
  }

  send(): void {
    this.request?.end();
  }

  abort(): void {
    this.onreadystatechange = undefined;
    this.onerror = undefined;
    this.request?.destroy();
  }

  private readResponse(response: http.IncomingMessage): void {
    this.status = response.statusCode ?? 0;
    response.setEncoding('utf8');
    response.on('data', text => {
      this.responseText += text;
      this.setReadyState(StreamingXhr.LOADING);
    });
    response.on('end', () => this.setReadyState(StreamingXhr.DONE));
    response.on('error', () => this.reportFailure());
  }

  private reportFailure(): void {
    if (this.readyState !== StreamingXhr.DONE) {
      this.setReadyState(StreamingXhr.DONE);
      this.onerror?.();
    }
  }

  private setReadyState(readyState: number): void {
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
}
