import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK = '127.0.0.1';

/** Forwards a loopback port to a dependency, so that an outage never touches the dependency itself. */
export class TcpProxy {
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer({ noDelay: true }, client =>
    this.forwardConnection(client),
  );

  constructor(
    readonly port: number,
    private readonly upstream: net.NetConnectOpts,
  ) {}

  async openPort(): Promise<void> {
    await once(this.server.listen(this.port, LOOPBACK), 'listening');
  }

  closePort(): void {
    this.server.close();
    this.sockets.forEach(socket => socket.destroy());
  }

  async simulateOutage(durationMs: number): Promise<void> {
    this.closePort();
    await sleep(durationMs);
    await this.openPort();
  }

  private forwardConnection(client: net.Socket): void {
    const upstream = net.connect(this.upstream).setNoDelay();
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      this.sockets.add(source);
      source.pipe(destination);
      source.on('error', () => destination.destroy());
      source.on('close', () => {
        this.sockets.delete(source);
        destination.destroySoon();
      });
    }
  }
}
