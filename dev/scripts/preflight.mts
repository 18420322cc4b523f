import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts } from 'node:net';

const CONNECT_TIMEOUT_MS = 3000;
// The directories in which SQLx looks for a socket when DATABASE_URL has no host.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/private/tmp', '/tmp'];

export async function assertPortIsFree(
  name: string,
  port: number,
): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(
      `Port ${port} (${name}) is in use. Stop the process that listens on it, or set DEV_PORT_OFFSET (for example to 100) to shift every port.`,
      { cause: error },
    );
  }
  await once(server.close(), 'close');
}

async function probeAddress(address: NetConnectOpts): Promise<void> {
  const socket = connect(address);
  try {
    await once(socket, 'connect', {
      signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS),
    });
  } finally {
    socket.destroy();
  }
}

function listPostgresAddresses(databaseUrl: string): NetConnectOpts[] {
  const { hostname, port: urlPort, searchParams } = new URL(databaseUrl);
  const port = Number(
    searchParams.get('port') || urlPort || process.env.PGPORT || 5432,
  );
  const configuredHost =
    searchParams.get('host') ||
    decodeURIComponent(hostname).replace(/^\[|\]$/g, '') ||
    process.env.PGHOST;
  const hosts = configuredHost
    ? [configuredHost]
    : [...SOCKET_DIRECTORIES, 'localhost'];
  return hosts.map(host =>
    host.startsWith('/')
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
}

/** The dev server checks this too, but only after a first build of several minutes. */
export async function assertPostgresIsReachable(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL ?? 'postgres:///postgres';
  try {
    await Promise.any(listPostgresAddresses(databaseUrl).map(probeAddress));
  } catch (error) {
    throw new Error(
      'PostgreSQL is unreachable. Start it, or set DATABASE_URL to a running server, for example postgres://user:password@127.0.0.1:5432/postgres.',
      { cause: error },
    );
  }
}
