import { spawnSync } from 'node:child_process';
import { devNull } from 'node:os';
import path from 'node:path';

const IOS_ENVIRONMENT = {
  EXPO_PUBLIC_API_BASE_URL: 'https://app.ruri.example',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  GOOGLE_MAPS_IOS_API_KEY: 'maps-key',
  APPLE_TEAM_ID: 'TEAM123456',
};

function runScript(
  scriptArguments: string[],
  environment: Record<string, string>,
) {
  return spawnSync(
    process.execPath,
    [
      path.join(__dirname, 'build-configuration.js'),
      '--dotenv-path',
      devNull,
      ...scriptArguments,
    ],
    { env: { NODE_ENV: 'test', ...environment }, encoding: 'utf8' },
  );
}

test('derives the Xcode settings from a complete release configuration', () => {
  const { stdout } = runScript(
    ['--platform', 'ios', '--release'],
    IOS_ENVIRONMENT,
  );

  expect(stdout.trim().split('\n')).toEqual([
    'APP_LINK_HOST = app.ruri.example',
    'DEVELOPMENT_TEAM = TEAM123456',
    'GOOGLE_MAPS_API_KEY = maps-key',
    'GOOGLE_URL_SCHEME = com.googleusercontent.apps.1-ios',
    'SENTRY_DISABLE_AUTO_UPLOAD = true',
  ]);
});

test.each([
  ['ios', 'GOOGLE_MAPS_IOS_API_KEY', ''],
  ['ios', 'EXPO_PUBLIC_API_BASE_URL', 'http://app.ruri.example'],
  ['ios', 'EXPO_PUBLIC_API_BASE_URL', 'https://app.ruri.example/'],
  ['android', 'ANDROID_KEYSTORE_PATH', ''],
])('fails a release for %s when %s is "%s"', (platform, name, value) => {
  const result = runScript(['--platform', platform, '--release'], {
    ...IOS_ENVIRONMENT,
    [name]: value,
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${name} must be`),
  });
});

test('configures a debug build without any variable', () => {
  const { stdout } = runScript(['--platform', 'android'], {});

  expect(JSON.parse(stdout)).toMatchObject({
    appLinkHost: 'localhost',
    googleMapsApiKey: 'unconfigured',
  });
});
