import type { Schemas } from './api';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 seconds. */
const SILENCE_TIMEOUT_MS = 60_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface LiveUpdateOptions {
  apiBaseUrl: string;
  token: string;
  /** Changes may have been missed, because the socket was not connected. */
  onGap(): void;
  onUpdate(topic: Schemas['LiveTopic']): void;
  /** The server refused `token`. No further connection is attempted. */
  onRejected(): void;
}

/** Jitter keeps every phone from returning at once after a server restart. */
function calculateReconnectDelay(failureCount: number): number {
  const delay = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return delay * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket open until the returned function is called. */
export function connectLiveUpdates({
  apiBaseUrl,
  token,
  onGap,
  onUpdate,
  onRejected,
}: LiveUpdateOptions): () => void {
  let socket: WebSocket;
  /** The silence timeout while a socket exists, and otherwise the reconnect delay. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    setTimer(openSocket, calculateReconnectDelay(failureCount++));
  }

  function openSocket(): void {
    let isAuthenticated = false;
    socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/ws`);
    setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = event => {
      setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
      const message: Schemas['LiveMessage'] = JSON.parse(event.data);
      if (message.type === 'ready') {
        isAuthenticated = true;
        failureCount = 0;
        onGap();
      } else if (message.type === 'update') {
        onUpdate(message.topic);
      }
    };
    socket.onclose = ({ code }) => {
      // A revocation is reported only by the next attempt: this device's own
      // account deletion closes the socket before its response arrives.
      if (code === UNAUTHENTICATED_CLOSE_CODE && !isAuthenticated) {
        closeSocket();
        onRejected();
      } else {
        scheduleReconnect();
      }
    };
  }

  openSocket();
  return closeSocket;
}
