const SQLITE_FAULT = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|CORRUPT|PROTOCOL)/;
// Connection, read-only standby, sign-in, deadlock, resources, locks, shutdown, system, internal.
const POSTGRES_FAULT = /^(08|25006|28|3D|40|53|55|57|58|XX)/;
const SYSTEM_FAULT = /^E(NOSPC|DQUOT|IO|CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN)/;
// The pg client gives these no code.
const LOST_CONNECTION =
    /Connection terminated|not queryable|timeout exceeded when trying|Query read timeout/;

/** True when the request was sound but the disk or the database could not serve it just now. */
export const isStorageFault = error =>
    [SQLITE_FAULT, POSTGRES_FAULT, SYSTEM_FAULT].some(codes => codes.test(error.code)) ||
    LOST_CONNECTION.test(error.message);
