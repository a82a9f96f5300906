#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL: scripts/postgres.sh npm test
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

find_initdb() {
  command -v initdb || find /usr/lib/postgresql -name initdb 2>/dev/null | sort -V | tail -n 1 || true
}

if [ -z "$(find_initdb)" ]; then
  if ! command -v apt-get >/dev/null; then
    echo "PostgreSQL is not installed. Install it, and put its initdb on PATH." >&2
    exit 1
  fi
  as_root=(env DEBIAN_FRONTEND=noninteractive)
  [ "$(id -u)" -eq 0 ] || as_root=(sudo "${as_root[@]}")
  "${as_root[@]}" apt-get update -qq
  "${as_root[@]}" apt-get install -y -qq --no-install-recommends postgresql
fi
bin=$(dirname "$(find_initdb)")

# In /tmp, since the postgres user may have no way into this user's TMPDIR.
folder=$(mktemp -d /tmp/haccp-postgres.XXXXXX)

# PostgreSQL refuses to run as root.
as_owner() {
  if [ "$(id -u)" -eq 0 ]; then (cd "$folder" && runuser -u postgres -- "$@"); else "$@"; fi
}

clean_up() {
  as_owner "$bin/pg_ctl" stop -D "$folder/data" -m immediate >/dev/null 2>&1 || true
  rm -rf "$folder"
}
trap clean_up EXIT
trap 'exit 130' INT
trap 'exit 143' TERM

password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"
[ "$(id -u)" -ne 0 ] || chown -R postgres "$folder"
as_owner "$bin/initdb" -D "$folder/data" -U haccp --auth scram-sha-256 --pwfile "$folder/password" \
  --encoding UTF8 --no-locale --no-sync >/dev/null

port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')
as_owner "$bin/pg_ctl" start -D "$folder/data" --wait --log "$folder/log" \
  -o "-h 127.0.0.1 -p $port -k $folder" >/dev/null || {
  cat "$folder/log" >&2
  exit 1
}

TEST_DATABASE_URL="postgres://haccp:$password@127.0.0.1:$port/postgres" "$@"
