#!/usr/bin/env bash
# Writes the database and the photos to a new directory under BACKUP_DIR, and prints its path.
set -euo pipefail
: "${DATABASE_URL:?is not set}" "${MEDIA_DIR:?is not set}" "${BACKUP_DIR:?is not set}"
umask 077

mkdir -p "$BACKUP_DIR"
backup_directory="$BACKUP_DIR/semestay-$(date -u +%Y%m%dT%H%M%SZ)"
partial_directory=$(mktemp -d "$BACKUP_DIR/partial-XXXXXX")
trap 'rm -rf "$partial_directory"' EXIT

# A photo is on disk before any record uses it, so the later archive covers the earlier dump.
pg_dump --format=custom --file="$partial_directory/database.dump" "$DATABASE_URL"
# tar exits with 1 when a photo is added or removed while it runs.
tar --create --file="$partial_directory/media.tar" --directory="$MEDIA_DIR" . || [[ $? -eq 1 ]]
(cd "$partial_directory" && sha256sum database.dump media.tar >SHA256SUMS)
mv "$partial_directory" "$backup_directory"

find "$BACKUP_DIR" -mindepth 1 -maxdepth 1 -name 'semestay-*Z' \
  -mtime "+${BACKUP_RETENTION_DAYS:-14}" -exec rm -r {} +
echo "$backup_directory"
