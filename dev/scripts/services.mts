import path from 'node:path';

import { getOrigin, getPort, type PortName } from '../ports';
import type { DevOptions, ServiceName } from './options.mts';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const LOOPBACK = '127.0.0.1';
const METRO_WORKER_COUNT = 2;

export interface Command {
  file: string;
  arguments: (string | number)[];
  /** Relative to the repository root. */
  directory?: string;
  environment?: Record<string, string>;
}

export interface Service {
  label: string;
  portNames: PortName[];
  /** Runs to completion before `command`. */
  buildCommand?: Command;
  command?: Command;
  /** Printed once `healthUrl`, or else this address itself, answers. */
  url?: string;
  healthUrl?: string;
}

export function defineServices(
  options: DevOptions,
): Record<ServiceName, Service> {
  const { portOffset, lanAddress, resetsData, servesBuilds } = options;
  const publicHost = lanAddress ?? LOOPBACK;
  const port = (name: PortName): number => getPort(name, portOffset);
  const origin = (name: PortName): string => getOrigin(name, portOffset);
  const apiBaseUrl = getOrigin('server', portOffset, publicHost);
  const suffix = portOffset === 0 ? '' : `_${portOffset}`;
  const previewDirectory = path.join(REPOSITORY_ROOT, `build/preview${suffix}`);

  function createViteArguments(name: PortName): Command['arguments'] {
    return [
      '--host',
      LOOPBACK,
      '--port',
      port(name),
      '--strictPort',
      '--logLevel',
      'warn',
    ];
  }

  function createExpoCommand(
    directory: string,
    expoArguments: Command['arguments'],
  ): Command {
    return {
      file: 'expo',
      arguments: [...expoArguments, '--max-workers', METRO_WORKER_COUNT],
      directory,
      environment: {
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_DEV_API_BASE_URL: apiBaseUrl,
      },
    };
  }

  function createWorkspaceBuild(workspace: string): Command {
    return {
      file: 'npm',
      arguments: [
        'run',
        '--silent',
        'build',
        '--workspace',
        workspace,
        '--',
        '--logLevel',
        'error',
      ],
    };
  }

  const livePreview = {
    command: createExpoCommand('dev', [
      'start',
      '--web',
      '--localhost',
      '--port',
      port('preview'),
    ]),
  };
  const builtPreview = {
    buildCommand: createExpoCommand('dev', [
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      previewDirectory,
    ]),
    command: {
      file: 'vite',
      arguments: [
        'preview',
        '--outDir',
        previewDirectory,
        ...createViteArguments('preview'),
      ],
    },
  };
  const liveConsole: Omit<Service, 'label'> = {
    portNames: ['console'],
    command: {
      file: 'vite',
      arguments: createViteArguments('console'),
      directory: 'console',
      environment: { API_BASE_URL: origin('server') },
    },
    url: `${origin('console')}/console/`,
  };
  const builtConsole = {
    portNames: [],
    url: `${origin('server')}/console/`,
  };

  return {
    page: {
      label: 'Dev page',
      portNames: ['page'],
      command: {
        file: 'vite',
        arguments: ['dev/page', ...createViteArguments('page')],
      },
      url: origin('page'),
    },
    preview: {
      label: 'App preview',
      portNames: ['preview'],
      url: origin('preview'),
      ...(servesBuilds ? builtPreview : livePreview),
    },
    console: {
      label: 'Console',
      // Operator sign-in mail links to the built console, which the API serves.
      buildCommand: createWorkspaceBuild('console'),
      ...(servesBuilds ? builtConsole : liveConsole),
    },
    inbox: {
      label: 'Mail inbox',
      portNames: ['inbox', 'smtp'],
      command: {
        file: 'maildev',
        // prettier-ignore
        arguments: [
          '--ip', LOOPBACK, '--smtp', port('smtp'),
          '--web-ip', LOOPBACK, '--web', port('inbox'),
          '--silent',
        ],
      },
      url: origin('inbox'),
    },
    server: {
      label: 'API',
      portNames: ['server', 's3'],
      command: {
        file: 'cargo',
        // prettier-ignore
        arguments: [
          'run', '--package', 'ruri-dev', '--',
          '--host', lanAddress ? '0.0.0.0' : LOOPBACK,
          '--port', port('server'),
          '--s3-port', port('s3'),
          '--smtp-port', port('smtp'),
          '--public-host', publicHost,
          '--app-url', origin('preview'),
          '--database-name', `ruri_dev${suffix}`,
          '--data-directory', path.join(REPOSITORY_ROOT, `.dev-data${suffix}`),
          ...(resetsData ? ['--reset'] : []),
        ],
        directory: 'server',
      },
      url: apiBaseUrl,
      healthUrl: `${origin('server')}/health`,
    },
    viewer: {
      label: '3D viewer',
      portNames: [],
      buildCommand: createWorkspaceBuild('viewer'),
    },
    metro: {
      label: 'Metro',
      portNames: ['metro'],
      command: createExpoCommand('.', [
        'start',
        '--dev-client',
        lanAddress ? '--lan' : '--localhost',
        '--port',
        port('metro'),
      ]),
      url: getOrigin('metro', portOffset, publicHost),
      healthUrl: `${origin('metro')}/status`,
    },
  };
}
