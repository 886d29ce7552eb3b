import { IN_LIST, list } from "../../Database/connection.js";
import { NOT_REVERSED } from "../../Database/documents.js";
import { groupBy } from "../../Database/groupBy.js";
import { LIMITS } from "../../Rules/limits.js";
import { act } from "../act.js";
import { everyRow } from "./steps.js";

const OPENINGS = `SELECT targetId, at, body ->> 'amount' AS amount
    FROM links CROSS JOIN documents ON id = documentId
    WHERE targetId ${IN_LIST} AND +links.kind = 'opening' AND ${NOT_REVERSED}`;

/** The contacts of one kind, each with the amounts of the `openings` in force on its account. */
const readExisting = (shop, { kind }) => {
    const accounts = new Map();
    return everyRow(shop, "contacts", async page => {
        const own = page.filter(({ row }) => row.kind === kind);
        const found = await shop.db.all(OPENINGS, [list(own.map(({ row }) => row.id))]);
        const byContact = groupBy(found, opening => opening.targetId);
        return own.map(({ stored, row }) => {
            const accountId = stored.rootId ?? row.id;
            const inForce = byContact.get(row.id) ?? [];
            if (!accounts.has(accountId)) accounts.set(accountId, []);
            accounts.get(accountId).push(...inForce.map(({ amount }) => amount));
            const updatedAt = Math.max(row.updatedAt, ...inForce.map(({ at }) => at));
            return { ...row, updatedAt, openings: accounts.get(accountId) };
        });
    });
};

export default {
    needs: "editContacts",
    chunk: LIMITS.importChunk,
    readExisting,
    write: (shop, { kind }, contacts, after) =>
        act(shop, "importContacts", ({ stamp }) => ({ ...stamp(after), party: kind, contacts })),
};
