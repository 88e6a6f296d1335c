import { startLiveUpdates } from './liveUpdates';

let sockets;
let options;
let stop;

class FakeSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  receive(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  global.WebSocket = FakeSocket;
  sockets = [];
  options = {
    url: 'wss://api/live',
    token: 'secret',
    onChange: jest.fn(),
    onRefreshNeeded: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  stop = startLiveUpdates(options);
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('the token is the first message, and not part of the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('it polls after 2 seconds, and every 30 seconds, while the socket is down', () => {
  jest.advanceTimersByTime(90_000);

  expect(options.onRefreshNeeded).toHaveBeenCalledTimes(4);
});

test('it refreshes once on connecting, and does not poll while live', () => {
  sockets[0].receive({ type: 'ready' });
  jest.advanceTimersByTime(45_000);

  expect(options.onRefreshNeeded).toHaveBeenCalledTimes(1);
});

test('it reconnects after the socket closes', () => {
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(2000);

  expect(sockets).toHaveLength(2);
});

test('it replaces a socket that misses its heartbeats', () => {
  sockets[0].receive({ type: 'ready' });
  jest.advanceTimersByTime(62_000);

  expect(sockets).toHaveLength(2);
});

test('the end of the session is reported', () => {
  sockets[0].onclose({ code: 4401 });

  expect(options.onUnauthorized).toHaveBeenCalled();
});
