#!/usr/bin/env bash
# Writes the database at DATABASE_URL and the files in STORAGE_DIRECTORY to a new directory.
set -euo pipefail
umask 077

backup_directory=${1:?Usage: backup.sh NEW_DIRECTORY}
: "${DATABASE_URL:?is not set}"
[ -n "${S3_BUCKET:-}" ] || : "${STORAGE_DIRECTORY:?is not set}"

mkdir "$backup_directory"

# An object is stored before the row that names it, so the database has to be copied first.
pg_dump --format custom --dbname "$DATABASE_URL" --file "$backup_directory/database.partial"

if [ -n "${S3_BUCKET:-}" ]; then
  echo "Now copy the bucket $S3_BUCKET, which this backup does not hold."
else
  # Status 1 means that a directory changed meanwhile, as it does on a running server.
  tar --create --file "$backup_directory/storage.tar" --exclude '*.tmp' \
    --directory "$STORAGE_DIRECTORY" . || [ $? -eq 1 ]
fi

# Only a complete backup has this file.
mv "$backup_directory/database.partial" "$backup_directory/database.dump"
