import { dayOf } from "../../src/Rules/dates.js";
import { newId } from "../../src/Rules/ids.js";
import { codesOf } from "../../src/Rules/products/codes.js";
import {
    applyEdit,
    derivedEdit,
    effectiveStamp,
    standInFor,
} from "../../src/Rules/records/edits.js";
import { runOperation } from "../../src/Rules/records/operations.js";
import { ROWS } from "../../src/Rules/records/registry.js";
import { editDocument } from "../../src/Rules/records/saving.js";
import { holdsAmounts } from "../../src/Rules/sync/currency.js";
import { prepared } from "../storage/prepared.js";
import { openRecords } from "./sealedRecords.js";

const codeKeysOf = product => (product ? codesOf(product).map(({ key }) => key) : []);

const createBooks = (records, { businessId, time, hadAmounts }) => {
    const now = time.now();
    let hasAmounts = hadAmounts;
    const row = async (kind, id) => (await records.findRows(kind, [id]))[0];

    const putRow = async (kind, next) => {
        const current = await row(kind, next.id);
        if (kind === "product") {
            await records.moveCodes(next.id, codeKeysOf(current), codeKeysOf(next));
        }
        if (current?.photoId && current.photoId !== next.photoId) {
            records.dropPhoto(current.photoId, kind);
        }
        records.putRow(kind, next);
        return next;
    };

    const putEdit = async edit => {
        const current = await row(edit.kind, edit.id);
        const at = effectiveStamp(current, { ...edit, at: Math.min(edit.at, time.now()) });
        return putRow(edit.kind, applyEdit(current, { ...edit, at }, ROWS[edit.kind].defaults));
    };

    return {
        // The `world` that operations judge by.
        isServer: true,
        now,
        hear: time.hear,
        runOperation,
        row,
        rows: records.allRows,
        partyOf: records.partyOf,
        activeCount: records.activeCount,
        linked: records.linked,
        document: async id => (await records.findDocuments([id]))[0],
        rowsById: async (kind, ids) => (await records.findRows(kind, ids)).filter(Boolean),
        codeOwners: records.codeOwners,
        hasAmounts: async () => hasAmounts,

        records,
        putRow,

        /** Writes what an operation returned. A document that is stored already stays as it is. */
        async write({ documents, edits }) {
            const known = await records.findDocuments(documents.map(doc => doc.id));
            const fresh = new Map(documents.filter((_, n) => !known[n]).map(doc => [doc.id, doc]));
            for (const doc of fresh.values()) records.appendDocument(doc);
            for (const edit of edits) await putEdit(edit);
            for (const doc of fresh.values()) {
                hasAmounts ||= holdsAmounts(doc);
                const lacksContact =
                    doc.contactId && doc.party && !(await records.partyOf(doc.contactId));
                if (lacksContact) await putEdit(standInFor(doc));
            }
        },

        /** Creates or edits a row on the server's own authority, and logs it for Activity. */
        async change({ userId, kind, id, patch, at = now }) {
            const current = await row(kind, id);
            // The salt keeps the ids of imported contacts from giving their names away.
            const own = kind === "business" && !current ? { salt: newId() } : {};
            const next = await putEdit(derivedEdit(kind, id, { ...patch, ...own }, at));
            const { timeZone } = await row("business", businessId);
            const stamp = { at: now, date: dayOf(now, timeZone) };
            const logged = { kind, row: next, current, patch, isNew: !current };
            records.appendDocument(editDocument({ member: { userId } }, newId(now), stamp, logged));
        },
    };
};

const counterRow = (trx, businessId) => trx.updateTable("businesses").where("id", "=", businessId);

const lockCounters = prepared((trx, businessId) =>
    counterRow(trx, businessId)
        .set(eb => ({ version: eb.ref("version") }))
        .returning(["version", "hasAmounts"]),
);

const saveCounters = prepared((trx, businessId, version, hasAmounts) =>
    counterRow(trx, businessId).set({ version, hasAmounts }),
);

/**
 * Runs `work(books)` as the only writer of a business. Its counter row stays locked until the
 * commit, so versions become visible in order and a pull can never skip one.
 */
export const changeBooks = async (vault, trx, businessId, work) => {
    const [{ version, hasAmounts }] = await lockCounters(trx, businessId);
    const keys = await vault.keysFor(businessId);
    const records = openRecords({ trx, keys, businessId, version, thread: vault.sealingThread });
    const time = vault.timeOf(businessId);
    const books = createBooks(records, { businessId, time, hadAmounts: hasAmounts === 1 });
    const result = await work(books);
    await records.save();
    await saveCounters(trx, businessId, records.version, Number(await books.hasAmounts()));
    return result;
};

export const readRow = async (vault, db, businessId, kind, id) => {
    const records = openRecords({ trx: db, keys: await vault.keysFor(businessId), businessId });
    return (await records.findRows(kind, [id]))[0];
};
