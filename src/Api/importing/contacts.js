import { IN_LIST, list } from "../../Database/connection.js";
import { NOT_REVERSED } from "../../Database/documents.js";
import { groupBy } from "../../Database/groupBy.js";
import { bodyOf } from "../../Database/rows.js";
import { likeAnyOf } from "../../Files/importing/contacts/register.js";
import { LIMITS } from "../../Rules/limits.js";
import { act } from "../act.js";
import { inSteps, wantedRows } from "./steps.js";

const OPENINGS = `SELECT targetId, at, body ->> 'amount' AS amount
    FROM links CROSS JOIN documents ON id = documentId
    WHERE targetId ${IN_LIST} AND +links.kind = 'opening' AND ${NOT_REVERSED}`;

/** The contacts of one kind that a file's rows may be, each with the `openings` in force on its account. */
const readExisting = async (shop, { kind }, entries) => {
    const merged = await shop.db.all("SELECT id, rootId FROM contacts WHERE rootId IS NOT NULL");
    // An account's openings may stand on any of its contacts.
    const ids = new Set([...merged.flatMap(Object.values), ...entries.map(entry => entry.id)]);
    const isAlike = await inSteps(shop, likeAnyOf(entries));
    const accounts = new Map();
    const { rows, others } = await wantedRows(shop, {
        table: "contacts",
        columns: "body ->> 'phone', body ->> 'phone2'",
        isWanted: (id, name, phone, phone2) => ids.has(id) || isAlike({ name, phone, phone2 }),
        async read(page) {
            const own = page.filter(stored => stored.kind === kind);
            const found = await shop.db.all(OPENINGS, [list(own.map(({ id }) => id))]);
            const byContact = groupBy(found, opening => opening.targetId);
            return own.map(stored => {
                const row = bodyOf(stored);
                const accountId = stored.rootId ?? row.id;
                const inForce = byContact.get(row.id) ?? [];
                if (!accounts.has(accountId)) accounts.set(accountId, []);
                accounts.get(accountId).push(...inForce.map(({ amount }) => amount));
                const updatedAt = Math.max(row.updatedAt, ...inForce.map(({ at }) => at));
                return { ...row, updatedAt, openings: accounts.get(accountId) };
            });
        },
    });
    return { existing: rows, others };
};

export default {
    needs: "editContacts",
    chunk: LIMITS.importChunk,
    readExisting,
    write: (shop, { kind }, contacts, after) =>
        act(shop, "importContacts", ({ stamp }) => ({ ...stamp(after), party: kind, contacts })),
};
