// Reads the phone build's configuration from the environment and .env, and prints it as
// JSON for Gradle or as an xcconfig file for Xcode. With --release, a missing value fails.
const { existsSync } = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const GOOGLE_CLIENT_ID = {
  pattern: /^[\w-]+\.apps\.googleusercontent\.com$/,
  description: 'an OAuth client id that ends in .apps.googleusercontent.com',
};
const NON_EMPTY = { pattern: /\S/, description: 'set' };
const COMMON_RULES = {
  EXPO_PUBLIC_API_BASE_URL: {
    pattern: /^https:\/\/[a-z0-9.-]+$/,
    description: 'an https origin without a port, path or trailing slash',
  },
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT_ID,
};
const RELEASE_RULES = {
  android: {
    ...COMMON_RULES,
    GOOGLE_MAPS_ANDROID_API_KEY: NON_EMPTY,
    ANDROID_KEYSTORE_PATH: NON_EMPTY,
    ANDROID_KEYSTORE_PASSWORD: NON_EMPTY,
    ANDROID_KEY_ALIAS: NON_EMPTY,
    ANDROID_KEY_PASSWORD: NON_EMPTY,
  },
  ios: {
    ...COMMON_RULES,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: GOOGLE_CLIENT_ID,
    GOOGLE_MAPS_IOS_API_KEY: NON_EMPTY,
    APPLE_TEAM_ID: NON_EMPTY,
  },
};
// The Maps SDKs crash on an empty key, but only draw no tiles with an invalid one.
const DEBUG_PLACEHOLDER = 'unconfigured';

function listViolations(platform, environment) {
  return Object.entries(RELEASE_RULES[platform])
    .filter(([name, { pattern }]) => !pattern.test(environment[name] ?? ''))
    .map(
      ([name, { description }]) =>
        `error: ${name} must be ${description} for a release build; see .env.example`,
    );
}

function getAppLinkHost(environment) {
  return new URL(environment.EXPO_PUBLIC_API_BASE_URL || 'http://localhost')
    .hostname;
}

function formatAndroidConfiguration(environment) {
  return JSON.stringify({
    appLinkHost: getAppLinkHost(environment),
    googleMapsApiKey:
      environment.GOOGLE_MAPS_ANDROID_API_KEY || DEBUG_PLACEHOLDER,
    usesSentry: Boolean(environment.EXPO_PUBLIC_SENTRY_DSN),
    keystorePath: environment.ANDROID_KEYSTORE_PATH,
    keystorePassword: environment.ANDROID_KEYSTORE_PASSWORD,
    keyAlias: environment.ANDROID_KEY_ALIAS,
    keyPassword: environment.ANDROID_KEY_PASSWORD,
    bundleVariables: Object.entries(environment).filter(([name]) =>
      name.startsWith('EXPO_PUBLIC_'),
    ),
  });
}

function formatIosConfiguration(environment) {
  const googleClientId =
    environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || DEBUG_PLACEHOLDER;
  return [
    `APP_LINK_HOST = ${getAppLinkHost(environment)}`,
    `DEVELOPMENT_TEAM = ${environment.APPLE_TEAM_ID ?? ''}`,
    `GOOGLE_MAPS_API_KEY = ${environment.GOOGLE_MAPS_IOS_API_KEY || DEBUG_PLACEHOLDER}`,
    `GOOGLE_URL_SCHEME = ${googleClientId.split('.').reverse().join('.')}`,
    `SENTRY_DISABLE_AUTO_UPLOAD = ${!environment.EXPO_PUBLIC_SENTRY_DSN}`,
  ].join('\n');
}

const FORMATTERS = {
  android: formatAndroidConfiguration,
  ios: formatIosConfiguration,
};

const { values } = parseArgs({
  options: {
    platform: { type: 'string' },
    release: { type: 'boolean' },
    'dotenv-path': { type: 'string', default: path.join(__dirname, '../.env') },
  },
});
if (!Object.hasOwn(FORMATTERS, values.platform)) {
  throw new Error(`--platform must be android or ios, got ${values.platform}`);
}
if (existsSync(values['dotenv-path'])) {
  process.loadEnvFile(values['dotenv-path']);
}

const violations = values.release
  ? listViolations(values.platform, process.env)
  : [];
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log(FORMATTERS[values.platform](process.env));
}
