#!/usr/bin/env bash
# Lints all Kotlin, then compiles the files that need no Android SDK and runs their tests.
set -euo pipefail
cd "$(dirname "$0")/.."

kotlin_version=2.3.20
ktlint_version=1.8.0
tools="$PWD/.cache/kotlin-$kotlin_version-ktlint-$ktlint_version"
classes=.cache/kotlin-tests
sources=modules/watch/android/src/main/java
tests=modules/watch/jvm-tests

if ! command -v micromamba > /dev/null; then
  echo "The Kotlin tests need micromamba, which installs Kotlin and ktlint from conda-forge. Install it and run this again." >&2
  exit 1
fi

if [[ ! -x "$tools/bin/kotlinc" || ! -x "$tools/bin/ktlint" ]]; then
  micromamba create --yes --quiet --prefix "$tools" --override-channels --channel conda-forge "kotlin=$kotlin_version" "ktlint=$ktlint_version"
fi

run() {
  micromamba run --prefix "$tools" "$@"
}

run ktlint --relative "$sources/**/*.kt" "$tests/**/*.kt"

assertions=$(find "$tools/" -name kotlin-test.jar -print -quit)
rm -rf "$classes"
# The Android build uses Kotlin 2.2.
run kotlinc -Werror -language-version 2.2 -api-version 2.2 -classpath "$assertions" -d "$classes" "$sources/app/wearosnotes/watch/core" "$tests"
run kotlin -classpath "$classes:$assertions" app.wearosnotes.watch.core.RunnerKt
