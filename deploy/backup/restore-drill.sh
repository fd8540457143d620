#!/usr/bin/env bash
# Restores the latest backup into a scratch database and directory, checks them, and removes them.
# The role in DATABASE_URL needs CREATEDB. The live database is not changed.
set -euo pipefail
: "${DATABASE_URL:?is not set}" "${BACKUP_DIR:?is not set}"
export LC_ALL=C

backup_directories=("$BACKUP_DIR"/semestay-*Z)
latest_backup=${backup_directories[${#backup_directories[@]} - 1]}
scratch_name="semestay_drill_$$"
[[ $DATABASE_URL == *\?* ]] && separator='&' || separator='?'
scratch_url="$DATABASE_URL${separator}dbname=$scratch_name"

run_query() {
  psql --no-psqlrc -At -c "$1" "$scratch_url"
}

assert_no_rows() {
  local description=$1 rows=$2
  [[ -z $rows ]] && return
  printf 'Restore drill failed. %s:\n%s\n' "$description" "$rows" >&2
  exit 1
}

remove_scratch_copy() {
  dropdb --if-exists --maintenance-db="$DATABASE_URL" "$scratch_name"
  rm -rf "$scratch_directory"
}

scratch_directory=$(mktemp -d "$BACKUP_DIR/drill-XXXXXX")
trap remove_scratch_copy EXIT
createdb --maintenance-db="$DATABASE_URL" --template=template0 --encoding=UTF8 "$scratch_name"
DATABASE_URL=$scratch_url MEDIA_DIR=$scratch_directory "$(dirname "$0")/restore.sh" "$latest_backup"

ledger_problems=$(run_query 'TABLE support.reconciliation')
assert_no_rows 'The ledger does not reconcile' "$ledger_problems"

altered_agreements=$(run_query "SELECT id FROM agreements
  WHERE body_sha256 <> encode(sha256(convert_to(body_text, 'UTF8')), 'hex')")
assert_no_rows 'These agreements do not match their SHA-256' "$altered_agreements"

# The name of each photo file starts with its 36-character media id.
missing_photos=$(run_query 'SELECT id FROM media WHERE is_attached ORDER BY id' |
  comm -23 - <(find "$scratch_directory" -type f | sed 's|.*/||' | cut -c 1-36 | sort -u))
assert_no_rows 'These photos have no file' "$missing_photos"

echo "Restore drill passed: $latest_backup"
