import first from "./1.js";
import second from "./2.js";
import third from "./3.js";

/**
 * Append only: a database's format version is the number of these that it has been through. Each
 * changes the tables with `alter(trx, dialect)`. A restore runs the other two parts on an old backup:
 * `fit(table, row)` gives a row its new columns, and `convert(trx, keysFor)` rewrites the records.
 */
export const MIGRATIONS = [first, second, third];
