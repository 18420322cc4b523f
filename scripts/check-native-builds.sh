#!/usr/bin/env bash
# Runs every step of the iOS and Android release builds that needs no platform SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1
output_directory=build/native
rm -rf "$output_directory"
mkdir -p "$output_directory"

case "$(uname -sm)" in
  Darwin*) hermesc=(node_modules/hermes-compiler/hermesc/osx-bin/hermesc) ;;
  'Linux x86_64') hermesc=(node_modules/hermes-compiler/hermesc/linux64-bin/hermesc) ;;
  # hermes-compiler has no Arm binary for Linux.
  *) hermesc=(qemu-x86_64 node_modules/hermes-compiler/hermesc/linux64-bin/hermesc) ;;
esac

for platform in ios android; do
  bundle=$output_directory/$platform.bundle
  npx expo export:embed --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" \
    --assets-dest "$output_directory/$platform-assets"
  # As in both release builds, the debug information goes into a source map.
  "${hermesc[@]}" -O -w -emit-binary -output-source-map -out "$bundle.hbc" "$bundle"

  npx expo-modules-autolinking react-native-config --json --platform "$platform" \
    >"$output_directory/$platform-libraries.json"
  npx expo-modules-autolinking resolve --json --platform "$platform" \
    >"$output_directory/$platform-expo-modules.json"
  node scripts/check-bundle-contents.js "$output_directory" "$platform"
done

npx expo-modules-autolinking verify
node node_modules/react-native/scripts/generate-codegen-artifacts.js \
  --path . --targetPlatform all --outputPath "$output_directory/codegen" >"$output_directory/codegen.log"
echo 'The release bundles, autolinking and codegen passed.'
