#!/usr/bin/env bash
# Restarts the server processes one at a time. If one does not become ready, the rest keep running.
set -euo pipefail
: "${1:?Usage: rolling-restart.sh PORT...}"

for port in "$@"; do
  systemctl restart "semestay@$port"
  if ! curl --fail --silent --retry 120 --retry-delay 1 --retry-connrefused \
    "http://127.0.0.1:$port/health" >/dev/null; then
    echo "semestay@$port is not ready. See: journalctl -u semestay@$port" >&2
    exit 1
  fi
  echo "semestay@$port is ready."
done
