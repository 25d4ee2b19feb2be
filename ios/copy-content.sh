#!/bin/bash
# Xcode build phase: runs the content build and copies its output into the app bundle.
set -euo pipefail

# Xcode does not inherit the shell's PATH, and the content build needs npm and Homebrew's ffmpeg.
export PATH="$(dirname "$NODE_BINARY"):$PATH:/opt/homebrew/bin:/usr/local/bin"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
cd "$SRCROOT/.."

if [[ "$CONFIGURATION" == Release ]]; then
  : "${HALQA_INVITE_HOST:?A release build requires this setting in ios/Release.local.xcconfig.}"
  npm run content -- --release
else
  npm run content
fi

rm -rf "$resources_directory/content"
# UIAppFonts and notification sounds name files at the root of the bundle.
shopt -s nullglob
cp -R build/assets/content build/assets/fonts/* build/sounds/ios/* "$resources_directory/"
