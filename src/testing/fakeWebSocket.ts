/** Replaces the global `WebSocket`, which Jest's environment lacks. A test plays the server. */
export class FakeWebSocket {
  /** Every socket that the current test has opened, oldest first. */
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.isClosed = true;
  }

  receiveMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

Object.assign(globalThis, { WebSocket: FakeWebSocket });

afterEach(() => {
  FakeWebSocket.instances = [];
});
