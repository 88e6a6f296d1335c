import type { Unsubscribe } from '../services';
import { getRetryDelay } from './backoff';
import type { Change } from './queries';

const FIRST_POLL_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 30_000;
// The server sends a heartbeat every 25 seconds.
const HEARTBEAT_TIMEOUT_MS = 60_000;
const CLOSE_UNAUTHORIZED = 4401;

type Message = { type: 'ready' | 'heartbeat' } | ({ type: 'change' } & Change);

export interface LiveUpdateOptions {
  url: string;
  token: string;
  onChange(change: Change): void;
  /** Changes may have been missed: called on connecting, and every 30 seconds while the socket is down. */
  onRefreshNeeded(): void;
  onUnauthorized(): void;
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function startLiveUpdates(options: LiveUpdateOptions): Unsubscribe {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isLive = false;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openSocket(): void {
    socket = new WebSocket(options.url);
    socket.onopen = () => socket.send(JSON.stringify({ token: options.token }));
    socket.onmessage = event => handleMessage(JSON.parse(event.data) as Message);
    socket.onclose = event => (event.code === CLOSE_UNAUTHORIZED ? options.onUnauthorized() : reconnectLater());
    setTimer(reconnectLater, HEARTBEAT_TIMEOUT_MS);
  }

  function handleMessage(message: Message): void {
    setTimer(reconnectLater, HEARTBEAT_TIMEOUT_MS);
    if (message.type === 'change') {
      options.onChange(message);
    } else if (message.type === 'ready') {
      isLive = true;
      failureCount = 0;
      options.onRefreshNeeded();
    }
  }

  function closeSocket(): void {
    isLive = false;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function reconnectLater(): void {
    closeSocket();
    setTimer(openSocket, getRetryDelay(++failureCount));
  }

  openSocket();
  const pollIfDown = () => isLive || options.onRefreshNeeded();
  const firstPollTimer = setTimeout(pollIfDown, FIRST_POLL_DELAY_MS);
  const pollTimer = setInterval(pollIfDown, POLL_INTERVAL_MS);
  return () => {
    clearTimeout(firstPollTimer);
    clearInterval(pollTimer);
    clearTimeout(timer);
    closeSocket();
  };
}
