#!/bin/bash
# Build phase: lets a debug build reach Metro and the dev server over plain HTTP.
set -e

if [[ "$CONFIGURATION" = Debug ]]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsArbitraryLoads": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the dev server.' "$info_plist"
fi
