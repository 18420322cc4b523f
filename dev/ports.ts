export const DEFAULT_PORTS = {
  page: 3000,
  console: 5173,
  server: 8080,
  metro: 8081,
  preview: 8082,
  s3: 9000,
  smtp: 1025,
  inbox: 1080,
};

export type PortName = keyof typeof DEFAULT_PORTS;

export function getPort(name: PortName, portOffset: number): number {
  return DEFAULT_PORTS[name] + portOffset;
}

export function getOrigin(
  name: PortName,
  portOffset: number,
  host = '127.0.0.1',
): string {
  return `http://${host}:${getPort(name, portOffset)}`;
}

export function parsePortOffset(value = '0'): number {
  const portOffset = Number(value);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > 50_000) {
    throw new Error(
      `DEV_PORT_OFFSET must be an integer from 0 to 50000, got "${value}"`,
    );
  }
  return portOffset;
}
