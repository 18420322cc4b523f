import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { parsePortOffset } from '../ports';

const SERVICE_NAMES = [
  'page',
  'preview',
  'console',
  'inbox',
  'server',
  'viewer',
  'metro',
] as const;

export type ServiceName = (typeof SERVICE_NAMES)[number];

export interface DevOptions {
  serviceNames: ServiceName[];
  portOffset: number;
  /** This computer's address on the local network, or `null` to stay on loopback. */
  lanAddress: string | null;
  resetsData: boolean;
  /** Serves production builds of the preview and console, without reloading. */
  servesBuilds: boolean;
}

function parseServiceNames(list: string): ServiceName[] {
  const requestedNames = list.split(',').map(name => name.trim());
  const unknownName = requestedNames.find(
    name => !SERVICE_NAMES.some(serviceName => serviceName === name),
  );
  if (unknownName !== undefined) {
    throw new Error(
      `--only has the unknown service "${unknownName}"; expected ${SERVICE_NAMES.join(', ')}`,
    );
  }
  return SERVICE_NAMES.filter(name => requestedNames.includes(name));
}

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (address === undefined) {
    throw new Error(
      '--lan found no external IPv4 address; set DEV_LAN_ADDRESS',
    );
  }
  return address;
}

export function parseDevOptions(): DevOptions {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', default: SERVICE_NAMES.join(',') },
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
      built: { type: 'boolean', default: false },
    },
  });
  return {
    serviceNames: parseServiceNames(values.only),
    portOffset: parsePortOffset(process.env.DEV_PORT_OFFSET),
    lanAddress: values.lan
      ? (process.env.DEV_LAN_ADDRESS ?? findLanAddress())
      : null,
    resetsData: values.reset,
    servesBuilds: values.built,
  };
}
