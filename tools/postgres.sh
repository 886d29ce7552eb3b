#!/bin/sh
# Starts a throwaway PostgreSQL cluster on loopback from Debian's package, and prints its URL.
#   TEST_DATABASE_URL=$(tools/postgres.sh)
#   tools/postgres.sh stop "$TEST_DATABASE_URL"     # stops it and deletes its files
set -eu

bin=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1)
if [ ! -x "$bin/initdb" ]; then
    echo "PostgreSQL is not installed: apt-get install postgresql" >&2
    exit 1
fi
cd /

# PostgreSQL refuses to run as root.
unprivileged() {
    if [ "$(id -u)" = 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi
}

if [ "${1:-start}" = stop ]; then
    data=$("$bin/psql" "${2:?give the URL that was printed}" -Atc "show data_directory")
    case "$data" in
        */shop-pos-postgres.*/data) ;;
        *) echo "That cluster was not started by this script." >&2 && exit 1 ;;
    esac
    unprivileged "$bin/pg_ctl" -D "$data" -m immediate stop >/dev/null
    rm -rf "$(dirname "$data")"
    exit 0
fi

folder=$(unprivileged mktemp -d /tmp/shop-pos-postgres.XXXXXX)
password=$(node -p 'crypto.randomUUID()')
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => {
    process.stdout.write(String(s.address().port));
    s.close();
})')

echo "$password" | unprivileged tee "$folder/password" >/dev/null
unprivileged "$bin/initdb" -D "$folder/data" -U shop --pwfile="$folder/password" \
    --auth=scram-sha-256 --encoding=UTF8 --locale=C.UTF-8 --no-sync >/dev/null
unprivileged "$bin/pg_ctl" -D "$folder/data" -l "$folder/log" -w start \
    -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=300" >/dev/null

echo "postgres://shop:$password@127.0.0.1:$port/postgres"
