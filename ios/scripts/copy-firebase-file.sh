#!/bin/bash
# Xcode build phase. GoogleService-Info.plist is optional, so the project cannot list it as a resource.
set -euo pipefail

source_file="$SRCROOT/GoogleService-Info.plist"
bundled_file="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$source_file" ]; then
  cp "$source_file" "$bundled_file"
else
  rm -f "$bundled_file"
fi
