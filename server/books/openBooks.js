import { codesOf } from "../../src/Rules/products/codes.js";
import { dayOf } from "../../src/Rules/dates.js";
import { newId } from "../../src/Rules/ids.js";
import { editDocument } from "../../src/Rules/records/saving.js";
import {
    applyEdit,
    derivedEdit,
    effectiveStamp,
    standInFor,
} from "../../src/Rules/records/edits.js";
import { ROWS } from "../../src/Rules/records/registry.js";
import { prepared } from "../storage/prepared.js";
import { openCosting } from "./costing.js";
import { openRecords } from "./sealedRecords.js";

const codeKeysOf = product => (product ? codesOf(product).map(({ key }) => key) : []);

const createBooks = (records, costing, businessId, time) => {
    const now = time.now();
    const row = async (kind, id) => (await records.findRows(kind, [id]))[0];

    const putProduct = async (current, next, edit) => {
        // Goods can be received before their product arrives; the cost they set then stands.
        const [received] = current ? [] : await costing.costsAt([next.id], Infinity);
        const product = { ...next, cost: received ?? next.cost };
        if (product.cost !== current?.cost) await costing.setCost(next.id, product.cost, edit.at);
        await records.moveCodes(product.id, codeKeysOf(current), codeKeysOf(product));
        records.putRow("product", product);
    };

    const putEdit = async edit => {
        const current = await row(edit.kind, edit.id);
        const at = Math.min(edit.at, now);
        if (edit.derived && !current) return costing.setCost(edit.id, edit.patch.cost, at);
        const next = applyEdit(
            current,
            { ...edit, at: effectiveStamp(current, { ...edit, at }) },
            ROWS[edit.kind].defaults,
        );
        if (edit.kind === "product") return putProduct(current, next, { ...edit, at });
        return records.putRow(edit.kind, next);
    };

    return {
        // The `world` that operations judge by.
        isServer: true,
        now,
        hear: time.hear,
        row,
        rows: records.allRows,
        activeCount: records.activeCount,
        linked: records.linked,
        costsAt: costing.costsAt,
        valuations: costing.valuations,
        document: async id => (await records.findDocuments([id]))[0],
        rowsById: async (kind, ids) => (await records.findRows(kind, ids)).filter(Boolean),
        codeOwners: records.codeOwners,
        async codeOwner(key, exceptId) {
            const id = (await records.codeOwners([key])).get(key)?.[0];
            return id && id !== exceptId ? row("product", id) : null;
        },
        async hasAmounts() {
            for await (const { doc } of records.documentsAfter(0)) {
                if (!["business", "location", "member", "category"].includes(doc.entity))
                    return true;
            }
            return false;
        },

        records,

        /** Writes what an operation returned. */
        async write({ documents, edits }) {
            const known = await records.findDocuments(documents.map(doc => doc.id));
            for (const doc of documents.filter((_, n) => !known[n])) {
                records.appendDocument(doc);
                if (doc.kind === "sale") await costing.noteUncosted(doc);
            }
            for (const edit of edits) await putEdit(edit);
            const [first] = documents;
            if (first.contactId && first.party && !(await row("contact", first.contactId))) {
                await putEdit(standInFor(first));
            }
        },

        /** Creates or edits a row on the server's own authority, and logs it for Activity. */
        async change({ userId, kind, id, patch }) {
            const current = await row(kind, id);
            // The salt keeps the ids of imported contacts from giving their names away.
            const own = kind === "business" && !current ? { salt: newId() } : {};
            const edit = derivedEdit(kind, id, { ...patch, ...own }, now);
            const next = applyEdit(
                current,
                { ...edit, at: effectiveStamp(current, edit) },
                ROWS[kind].defaults,
            );
            records.putRow(kind, next);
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
        .returning(["version", "foldedVersion"]),
);

const saveCounters = prepared((trx, businessId, version, foldedVersion) =>
    counterRow(trx, businessId).set({ version, foldedVersion }),
);

/**
 * Runs `work(books)` as the only writer of a business. Its counter row stays locked until the
 * commit, so versions become visible in order and a pull can never skip one.
 */
export const changeBooks = async (vault, trx, businessId, work) => {
    const [{ version, foldedVersion }] = await lockCounters(trx, businessId);
    const records = openRecords({
        trx,
        keys: await vault.keysFor(businessId),
        businessId,
        version,
    });
    const costing = openCosting(records, foldedVersion);
    const result = await work(createBooks(records, costing, businessId, vault.timeOf(businessId)));
    await records.save();
    await saveCounters(trx, businessId, records.version, costing.foldedVersion);
    return result;
};

export const readRow = async (vault, db, businessId, kind, id) => {
    const records = openRecords({ trx: db, keys: await vault.keysFor(businessId), businessId });
    return (await records.findRows(kind, [id]))[0];
};
