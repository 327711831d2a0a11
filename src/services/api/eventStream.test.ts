import {openEventStream} from './eventStream';

let connections;
let accessToken;
let onSignal;
let closeStream;

class FakeXhr {
  static LOADING = 3;
  static DONE = 4;

  headers = {};
  responseText = '';
  open = jest.fn();
  abort = jest.fn();

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  send() {
    connections.push(this);
  }

  receiveEvent(name) {
    this.status = 200;
    this.readyState = FakeXhr.LOADING;
    this.responseText += `event: ${name}\ndata: \n\n`;
    this.onreadystatechange();
  }

  receiveEnd(status) {
    this.status = status;
    this.readyState = FakeXhr.DONE;
    this.onreadystatechange();
  }
}

/** Fails the newest connection, and returns the fake time until the next one opens. */
function measureReconnectSeconds() {
  const failed = connections.at(-1);
  const failedAtMs = jest.now();
  failed.onerror();
  while (connections.at(-1) === failed && jest.getTimerCount() > 0) {
    jest.advanceTimersToNextTimer();
  }
  return Math.round((jest.now() - failedAtMs) / 1_000);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.999);
  globalThis.XMLHttpRequest = FakeXhr;
  connections = [];
  accessToken = 'first';
  onSignal = jest.fn();
  closeStream = openEventStream({
    baseUrl: '',
    getAccessToken: () => accessToken,
    onSignal,
  });
  jest.advanceTimersByTime(0);
});

afterEach(() => {
  closeStream();
  Math.random.mockRestore();
  jest.useRealTimers();
});

test.each(['connected', 'family_updated'])('signals on the %s event', name => {
  connections[0].receiveEvent(name);

  expect(onSignal).toHaveBeenCalledTimes(1);
});

test('doubles the reconnect delay up to 30 seconds', () => {
  const delays = Array.from({length: 7}, measureReconnectSeconds);

  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('resets the reconnect delay once connected', () => {
  measureReconnectSeconds();
  measureReconnectSeconds();

  connections.at(-1).receiveEvent('connected');

  expect(measureReconnectSeconds()).toBe(1);
});

test('reconnects once after a 401, with the refreshed token', () => {
  onSignal.mockImplementation(() => (accessToken = 'second'));

  connections[0].receiveEnd(401);
  jest.advanceTimersByTime(10_000);

  expect(connections.map(({headers}) => headers.Authorization)).toEqual([
    'Bearer first',
    'Bearer second',
  ]);
});

test('replaces a connection that does not answer within 15 seconds', () => {
  jest.advanceTimersByTime(17_000);

  expect(connections[0].abort).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

test('replaces a connection that has been silent for two minutes', () => {
  connections[0].receiveEvent('connected');

  jest.advanceTimersByTime(122_000);

  expect(connections[0].abort).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

test('keeps a connection that delivers events', () => {
  connections[0].receiveEvent('connected');
  jest.advanceTimersByTime(100_000);

  connections[0].receiveEvent('family_updated');
  jest.advanceTimersByTime(100_000);

  expect(connections).toHaveLength(1);
});

test('does not reconnect after it is closed', () => {
  connections[0].receiveEnd(503);

  closeStream();
  jest.runAllTimers();

  expect(connections).toHaveLength(1);
});
