#!/bin/bash
# Build phase: validates a release's configuration, embeds index.js and uploads its source map.
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
cd "$PROJECT_DIR"

if [[ "$CONFIGURATION" = Debug ]]; then
  export SKIP_BUNDLING=1 SENTRY_DISABLE_AUTO_UPLOAD=true
else
  expected_settings=$("$NODE_BINARY" ../scripts/build-configuration.js --platform ios --release)
  if [[ "$expected_settings" != "$(cat Configuration.xcconfig)" ]]; then
    echo "error: Configuration.xcconfig is stale; run pod install" >&2
    exit 1
  fi
fi

# Expo's CLI loads .env and inlines the EXPO_PUBLIC_ variables.
CLI_PATH=$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")
export CLI_PATH BUNDLE_COMMAND=export:embed ENTRY_FILE="$PROJECT_ROOT/index.js"

/bin/sh ../node_modules/@sentry/react-native/scripts/sentry-xcode.sh \
  ../node_modules/react-native/scripts/react-native-xcode.sh
