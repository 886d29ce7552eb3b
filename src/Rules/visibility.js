import { entriesOf, linksOf } from "./entries.js";
import { countsOf, movementsOf } from "./movements.js";
import { can, reaches } from "./roles.js";

// What of each record a member's device is sent. Null means nothing.

const without = (object, field) => ({ ...object, [field]: undefined });

/** Only what levels and balances need, built field by field so that nothing else can leak. */
const effectsOnly = (doc, member) => {
    const here = item => reaches(member, item.locationId);
    const mayKnow = doc.party === "customer" || can(member, "seeSuppliers");
    const entries = mayKnow ? entriesOf(doc) : [];
    const movements = movementsOf(doc)
        .filter(movement => here(movement) && movement.qty !== 0)
        .map(({ type, productId, locationId, date, at, qty, expiry }) => {
            return { type, productId, locationId, date, at, qty, expiry };
        });
    const counts = countsOf(doc)
        .filter(here)
        .map(count => without(count, "unitCost"));
    // Whoever could pay a sale back must learn that another branch has done so.
    const mayRefund = can(member, "refund");
    const returnsOwnSale =
        mayRefund && doc.kind === "return" && reaches(member, doc.saleLocationId);
    const effects = entries.length + movements.length + counts.length;
    if (effects === 0 && !returnsOwnSale) return null;
    const { id, kind, at, latestAt, date, reverses } = doc;
    const links = mayRefund && !reverses && linksOf(doc).length > 0 ? linksOf(doc) : undefined;
    const known = { id, kind, at, latestAt, date, reverses, links };
    return { ...known, partial: true, entries, movements, counts };
};

export const documentFor = (member, doc) => {
    const here =
        !doc.locationId ||
        reaches(member, doc.locationId) ||
        (doc.kind === "transfer" && reaches(member, doc.toLocationId));
    if (here && can(member, "seeCosts")) return doc;
    if (here && doc.userId === member.userId) {
        if (doc.kind === "payment" && doc.party === "customer") return doc;
        if (doc.kind === "sale") {
            return { ...doc, lines: doc.lines.map(line => without(line, "unitCost")) };
        }
    }
    return effectsOnly(doc, member);
};

/** A row that has moved to another location is sent as gone, so that the old copy is dropped. */
const located = (member, row) => {
    if (!can(member, "seeCosts")) return null;
    return reaches(member, row.locationId) ? row : { id: row.id, gone: true };
};

const ROWS = {
    product: (member, row) =>
        can(member, "seeCosts") ? row : { ...row, cost: undefined, stamps: undefined },
    contact: (member, row) => (row.kind === "customer" || can(member, "seeSuppliers") ? row : null),
    member: (member, row) =>
        row.userId === member.userId || can(member, "seeActivity") ? row : null,
    order: located,
    expense: located,
};

export const rowFor = (member, kind, row) => (ROWS[kind] ? ROWS[kind](member, row) : row);

export const seesEverything = member => member.role === "owner";
