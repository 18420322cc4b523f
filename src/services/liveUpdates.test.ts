import { FakeWebSocket } from '../testing/fakeWebSocket';
import { connectLiveUpdates } from './liveUpdates';

const handlers = {
  onGap: jest.fn(),
  onUpdate: jest.fn(),
  onRejected: jest.fn(),
};
let disconnect: () => void;

function getSocket() {
  return FakeWebSocket.instances.at(-1) as FakeWebSocket;
}

/** Closes the newest socket and returns the milliseconds until the next one opens. */
function measureReconnectDelay(code = 1006) {
  const closedAt = Date.now();
  getSocket().onclose?.({ code });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  disconnect = connectLiveUpdates({
    apiBaseUrl: 'https://api.ruri.test',
    token: 'secret',
    ...handlers,
  });
});

afterEach(() => {
  disconnect();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('sends the token in a message, not in the URL', () => {
  getSocket().onopen?.();

  expect(getSocket().url).toBe('wss://api.ruri.test/ws');
  expect(getSocket().sentMessages).toEqual([{ token: 'secret' }]);
});

test('doubles the reconnect delay up to a limit', () => {
  const delays = Array.from({ length: 7 }, () => measureReconnectDelay());

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('resets the delay after a successful connection', () => {
  measureReconnectDelay();
  getSocket().receiveMessage({ type: 'ready' });

  expect(measureReconnectDelay()).toBe(500);
});

test('reports a gap after each connection', () => {
  getSocket().receiveMessage({ type: 'ready' });
  measureReconnectDelay();
  getSocket().receiveMessage({ type: 'ready' });

  expect(handlers.onGap).toHaveBeenCalledTimes(2);
});

test('replaces a socket 60 seconds after its last message', () => {
  const socket = getSocket();
  jest.advanceTimersByTime(50_000);
  socket.receiveMessage({ type: 'heartbeat' });

  jest.advanceTimersByTime(59_999);
  expect(socket.isClosed).toBe(false);
  jest.advanceTimersByTime(501);
  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([
    true,
    false,
  ]);
});

test('stops when a revoked token is refused on reconnection', () => {
  getSocket().receiveMessage({ type: 'ready' });
  measureReconnectDelay(4401);
  expect(handlers.onRejected).not.toHaveBeenCalled();

  getSocket().onclose?.({ code: 4401 });

  expect(handlers.onRejected).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('does not reconnect after disconnect', () => {
  getSocket().onclose?.({ code: 1006 });

  disconnect();

  expect(jest.getTimerCount()).toBe(0);
});
