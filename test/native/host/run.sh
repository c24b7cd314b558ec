#!/usr/bin/env bash
# Runs TypeScript tests on react-native-audio-api's real C++. See docs/audio-engine.md.
# Usage: run.sh [test file ...]
set -euo pipefail
cd "$(dirname "${BASH_SOURCE[0]}")/../../.."

tools_directory=${DUSKDIAL_TOOLS_DIRECTORY:-$HOME/.cache/duskdial}
build_directory=$PWD/build/native-audio-host

if [ ! -x "$tools_directory/ffmpeg/bin/ffmpeg" ] || [ ! -d "$tools_directory/node-api-jsi" ]; then
  echo "test:native needs FFmpeg 8 and node-api-jsi in $tools_directory; .ci/run installs them." >&2
  exit 1
fi

# Copies by checksum: npm and patch-package do not keep the modification times that ninja needs.
mkdir -p "$build_directory"
rsync --recursive --checksum --delete --chmod=u+w \
  node_modules/react-native-audio-api/common/cpp/audioapi \
  node_modules/react-native/ReactCommon/jsi/jsi \
  node_modules/react-native/ReactCommon/callinvoker/ReactCommon \
  "$tools_directory/node-api-jsi" \
  test/native/host/native \
  "$build_directory/source/"

export CCACHE_DIR=$tools_directory/ccache CCACHE_BASEDIR=$build_directory
cmake -G Ninja -S "$build_directory/source/native" -B "$build_directory/addon" \
  -DPROJECT_ROOT="$PWD" -DFFMPEG_DIRECTORY="$tools_directory/ffmpeg" >/dev/null
ninja --quiet -C "$build_directory/addon" >&2

run_directory=$(mktemp -d "$build_directory/run-XXXXXX")
trap 'rm -rf "$run_directory"' EXIT
[ $# -gt 0 ] || set -- test/native/*.test.ts
node test/native/host/bundle.cjs "$run_directory" "$@"

export NATIVE_AUDIO_HOST_ADDON=$build_directory/addon/native_audio_host.node
export NATIVE_AUDIO_HOST_FFMPEG=$tools_directory/ffmpeg/bin/ffmpeg
export NATIVE_AUDIO_HOST_RUN_DIRECTORY=$run_directory
# One file at a time, because audio renders in real time. The timeout is external, because a
# blocked native call also blocks JavaScript timers.
timeout --foreground --verbose 1200 node --expose-gc --enable-source-maps \
  --test --test-concurrency=1 --test-force-exit --test-reporter=spec "$run_directory"/*.mjs
