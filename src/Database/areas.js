import * as business from "./business/index.js";
import * as contacts from "./contacts/index.js";
import * as counter from "./counter/index.js";
import * as money from "./money/index.js";
import * as products from "./products/index.js";
import * as purchasing from "./purchasing/index.js";
import * as stock from "./stock/index.js";
import * as sync from "./sync/index.js";
import links from "./links.js";

// Money comes last, since the others add to its day totals as they finish.
const AREAS = [business, products, contacts, purchasing, stock, counter, sync, money];

/** Each kind of row: its `table`, the `columns` beside its body, and its search `index`. */
export const KINDS = Object.assign({}, ...AREAS.map(area => area.rows));

/**
 * What follows from documents. Each cache has its `tables` and `post(change, docs, sign)`, where a
 * sign of -1 takes the documents back. It may also have `begin(previous)` for its part of a new change,
 * `finish(change)` and `events(change)` for a change's end, and `rebuilt(change)` for a rebuild's.
 */
export const CACHES = [links, ...AREAS.flatMap(area => area.caches)];
