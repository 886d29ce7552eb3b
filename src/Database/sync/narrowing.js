import { can } from "../../Rules/business/roles.js";
import * as effects from "../../Rules/records/effects.js";
import { DOCUMENTS, OPERATIONS } from "../../Rules/records/registry.js";
import { documentFor, rowFor } from "../../Rules/records/visibility.js";
import { stockEffectsFor } from "../../Rules/stock/movements.js";
import { KINDS } from "../areas.js";
import { IN_LIST, LIMIT, list } from "../connection.js";
import { putPulledDocuments, removeDocuments } from "../documents.js";
import { bodyOf, findRows, putPulledRows } from "../rows.js";
import { dropUnusedPhotos } from "./photos.js";

// When a member loses access, their device cuts what it holds down to what the server would now send
// them. It needs no connection for that, and keeps all the rest. Their unsent work stays whole.

/** The member as the server knows them. */
export const grantedTo = member => (member.isUnplaced ? { ...member, locationIds: [] } : member);

/** Of the items that are kept for a server that goes back, a cashier keeps only a cashier's. */
const narrowKeptItems = async ({ tx, meta: { member } }) => {
    if (can(member, "seeCosts")) return;
    const kept = await tx.all(
        "SELECT seq, op, payload FROM outbox WHERE state = 'settled' AND version AND op <> 'sale'",
    );
    const beyond = kept.filter(({ op, payload }) => {
        const { needs } = OPERATIONS[op];
        const permission = typeof needs === "function" ? needs(JSON.parse(payload)) : needs;
        return !can(member, permission, { cashiersKeepBook: true });
    });
    await tx.run(`DELETE FROM outbox WHERE seq ${IN_LIST}`, [list(beyond.map(item => item.seq))]);
};

export const narrowRows = async change => {
    const member = grantedTo(change.meta.member);
    for (const [kind, { table }] of Object.entries(KINDS)) {
        const sql = `SELECT coalesce(base, body) AS body FROM ${table} WHERE base IS NOT 'null'`;
        const narrowed = (await change.tx.all(sql)).flatMap(stored => {
            const held = bodyOf(stored);
            const row = rowFor(member, kind, held) ?? { id: held.id, gone: true };
            return JSON.stringify(row) === stored.body ? [] : [{ kind, row }];
        });
        await putPulledRows(change, narrowed);
    }
    await narrowKeptItems(change);
};

/** A partial copy names no party, so its entries stay for as long as their contacts do. */
const narrowPartial = (member, doc, contacts) => {
    const entries = doc.entries.filter(entry => contacts.has(entry.contactId));
    const lists = { entries, ...stockEffectsFor(member, doc, effects) };
    const isOfUse = DOCUMENTS[doc.kind].tells || Object.values(lists).some(all => all.length > 0);
    return isOfUse ? { ...doc, ...lists } : null;
};

/** Goes through `count` documents, newest first, from `meta.narrowBelow`. Returns whether any are left. */
export const narrowDocuments = async (change, count) => {
    const { tx, meta } = change;
    const page = await tx.all(
        `SELECT key, id, body FROM documents WHERE key < ? AND outboxSeq IS NULL ORDER BY key DESC ${LIMIT}`,
        [meta.narrowBelow, count],
    );
    const docs = page.map(bodyOf);
    const entries = docs.flatMap(doc => (doc.partial ? doc.entries : []));
    const contacts = await findRows(
        tx,
        "contact",
        entries.map(entry => entry.contactId),
    );
    const member = grantedTo(meta.member);
    const views = docs.map(doc =>
        doc.partial ? narrowPartial(member, doc, contacts) : documentFor(member, doc),
    );
    await removeDocuments(
        change,
        page.filter((_, n) => !views[n]),
    );
    const texts = views.map(view => JSON.stringify(view));
    const altered = texts.filter((text, n) => views[n] && text !== page[n].body);
    await putPulledDocuments(
        change,
        altered.map(text => JSON.parse(text)),
        altered,
    );
    meta.narrowBelow = page.length === count ? page.at(-1).key : null;
    if (!meta.narrowBelow) await dropUnusedPhotos(tx, "");
    return Boolean(meta.narrowBelow);
};
