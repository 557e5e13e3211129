#!/bin/sh
# Xcode build phase: fails a release build whose API_URL does not use HTTPS.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
if ! grep -Eqs "^(export +)?API_URL *= *[\"']?https://" "$env_file"; then
  echo "error: A release build requires an https:// API_URL in $env_file." >&2
  exit 1
fi
