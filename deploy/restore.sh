#!/usr/bin/env bash
# Restores a backup into the empty database at DATABASE_URL and into STORAGE_DIRECTORY.
set -euo pipefail
umask 077

backup_directory=${1:?Usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?is not set}"
[ -n "${S3_BUCKET:-}" ] || : "${STORAGE_DIRECTORY:?is not set}"

# On a database that is in use, the first statement fails and nothing changes.
pg_restore --single-transaction --no-owner --no-privileges --dbname "$DATABASE_URL" \
  "$backup_directory/database.dump"

if [ -z "${S3_BUCKET:-}" ]; then
  mkdir -p "$STORAGE_DIRECTORY"
  tar --extract --file "$backup_directory/storage.tar" --directory "$STORAGE_DIRECTORY"
fi
