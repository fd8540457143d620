#!/usr/bin/env bash
# Restores a backup into the empty database at DATABASE_URL, and its photos into MEDIA_DIR.
set -euo pipefail
backup_directory="${1:?Usage: restore.sh BACKUP_DIRECTORY}"
: "${DATABASE_URL:?is not set}" "${MEDIA_DIR:?is not set}"

(cd "$backup_directory" && sha256sum --check --quiet SHA256SUMS >&2)

table_count=$(psql --no-psqlrc -At -c 'SELECT count(*) FROM pg_stat_user_tables' "$DATABASE_URL")
if [[ $table_count -ne 0 ]]; then
  echo "DATABASE_URL must name an empty database, but this one has $table_count tables." >&2
  exit 1
fi

mkdir -p "$MEDIA_DIR"
tar --extract --file="$backup_directory/media.tar" --directory="$MEDIA_DIR"
pg_restore --single-transaction --no-owner --dbname="$DATABASE_URL" "$backup_directory/database.dump"
psql --no-psqlrc --quiet -c 'SET client_min_messages = error' -c ANALYZE "$DATABASE_URL"
