#!/bin/bash
# Xcode build phase. Fails when a release build lacks HTTPS URLs, or when the variant's .env file
# or the version has changed since `pod install` copied the settings into the build.
set -euo pipefail
cd "$SRCROOT/.."

if [ "$CONFIGURATION" = Debug ]; then
  settings=$("$NODE_BINARY" scripts/variants/cli.js "$APP_VARIANT")
else
  settings=$("$NODE_BINARY" scripts/variants/cli.js "$APP_VARIANT" --release)
fi

while IFS='=' read -r name expected; do
  if [ "${!name:-}" != "$expected" ]; then
    echo "error: $name has changed since the last pod install; run 'bundle exec pod install' in ios/" >&2
    exit 1
  fi
done <<< "$settings"
