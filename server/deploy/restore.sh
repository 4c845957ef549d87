#!/bin/sh
# Restores a custom-format dump into a new database. PGHOST, PGUSER and the other libpq variables
# must select a superuser of a cluster that has the roles of create-roles.sql.
set -eu

if [ $# -ne 2 ]; then
  echo "usage: $0 DUMP_FILE NEW_DATABASE_NAME" >&2
  exit 2
fi
dump_file=$1
database_name=$2

createdb --owner=splitline --template=template0 --encoding=UTF8 "$database_name"
pg_restore --single-transaction --dbname="$database_name" "$dump_file"
# The change counters went back, so a phone's cursor would skip the changes that reuse its numbers.
# A new sync_epoch makes every phone pull from the start.
psql --no-psqlrc --set=ON_ERROR_STOP=1 --dbname="$database_name" \
  --command='UPDATE clubs SET sync_epoch = gen_random_uuid()' --command=ANALYZE
