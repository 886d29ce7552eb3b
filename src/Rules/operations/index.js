import * as f from "../fields.js";
import { heardAt } from "../movements.js";
import { insist } from "../Refusal.js";
import { importContacts, mergeContact, remindContact, saveContact } from "./contacts.js";
import { payment, writeOff } from "./money.js";
import { delivery, supplierReturn } from "./purchasing.js";
import { reverse } from "./reversing.js";
import { sale, saleReturn } from "./selling.js";
import * as setup from "./setup.js";
import { adjust, convert, count, transfer } from "./stock.js";

/** Everything that can change a shop's books, by the name that it has in the outbox. */
export const OPERATIONS = {
    sale,
    saleReturn,
    reverse,
    payment,
    writeOff,
    delivery,
    supplierReturn,
    adjust,
    transfer,
    convert,
    count,
    saveContact,
    importContacts,
    mergeContact,
    remindContact,
    ...setup,
};

/**
 * Judges one action, on the device that makes it and again on the server. It writes nothing: it
 * throws a Refusal, or returns the documents to append (the first has the action's id) and the
 * edits to lay over rows.
 *
 * `world` is either side's view of the books: `isServer`, `now`, `member`, `business`, and the
 * async look-ups `row(kind, id)`, `rows(kind)`, `rowsById(kind, ids)`, `activeCount(kind)`,
 * `codeOwner(key, exceptId)`, `document(id)`, `linked(id)`, `costsAt(productIds, at)`,
 * `valuations(productIds)` and `hasAmounts()`.
 */
export const runOperation = async (world, { id, op, payload }) => {
    insist(typeof op === "string" && Object.hasOwn(OPERATIONS, op), "unknownOperation");
    const operation = OPERATIONS[op];
    const checked = f.parse(operation.schema, payload);
    // Only the action that a derived id belongs to may take it.
    insist(id === (operation.idOf?.(checked) ?? f.parse(f.id, id)), "invalid", { path: "id" });
    const { documents, edits = [] } = await operation.run(world, id, checked);
    const timed = world.isServer ? documents.map(doc => heardAt(doc, world.now)) : documents;
    return { payload: checked, documents: timed, edits };
};
