import * as business from "../business/index.js";
import * as contacts from "../contacts/index.js";
import * as counter from "../counter/index.js";
import * as money from "../money/index.js";
import * as products from "../products/index.js";
import * as purchasing from "../purchasing/index.js";
import * as selling from "../selling/index.js";
import * as stock from "../stock/index.js";
import * as sync from "../sync/index.js";
import { reversalKinds } from "./reversal.js";
import { edit } from "./saving.js";

// Every kind of record has one module, which its area's index.js lists. docs/records.md says what
// such a module holds. None of them may import this file or effects.js, which import them.

const AREAS = [selling, contacts, purchasing, stock, products, money, counter, business, sync];

const byKind = kinds => Object.fromEntries(kinds.map(one => [one.kind, one]));

const originals = byKind([...AREAS.flatMap(area => area.documents), edit]);

/** The kinds of append-only record. */
export const DOCUMENTS = { ...originals, ...byKind(reversalKinds(originals)) };

/** The kinds of editable record. */
export const ROWS = byKind(AREAS.flatMap(area => area.rows));

/** Everything that can change a shop's books, by the name that it has in the outbox. */
export const OPERATIONS = Object.assign(
    {},
    ...[...Object.values(DOCUMENTS), ...Object.values(ROWS)].map(one => one.operations),
);
