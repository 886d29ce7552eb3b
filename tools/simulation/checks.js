import assert from "node:assert/strict";
import { openReader } from "../../server/export/reading.js";
import { CACHES, KINDS } from "../../src/Database/areas.js";
import { rebuildCaches } from "../../src/Database/rebuild.js";
import AREAS from "./trade/index.js";

const TABLES = CACHES.flatMap(cache => cache.tables);

// An area's `caches` replace these queries where rows of zero may be left behind.
const CACHED = Object.assign(
    Object.fromEntries(TABLES.map(name => [name, `SELECT * FROM ${name}`])),
    ...AREAS.map(area => area.caches),
);

const RECORDS = {
    documents: "SELECT id, body FROM documents",
    ...Object.fromEntries(
        Object.values(KINDS).map(({ table }) => [table, `SELECT id, body FROM ${table}`]),
    ),
};

const snapshot = async (shop, queries) => {
    const tables = {};
    for (const [name, sql] of Object.entries(queries)) {
        tables[name] = (await shop.db.all(sql)).map(row => JSON.stringify(row)).sort();
    }
    return tables;
};

const gather = async pages => {
    const all = [];
    for await (const page of pages) all.push(...page);
    return all;
};

/** The server's records. */
export const readBooks = async (vault, businessId) => {
    const keys = await vault.keysFor(businessId);
    const { signal } = new AbortController();
    const reader = openReader({ db: vault.db, keys, businessId, signal });
    const documents = await gather(reader.documents());
    const rows = {};
    for (const kind of Object.keys(KINDS)) rows[kind] = await gather(reader.rows(kind));
    return { documents, rows };
};

/** Every confirmed sale and payment is in the books once, unchanged, or flagged on its device. */
export const checkNothingLost = async (books, confirmed) => {
    for (const { phone, doc } of confirmed) {
        const copies = books.documents.filter(
            one => one.kind === doc.kind && one.number === doc.number,
        );
        const flagged = "SELECT 1 FROM outbox WHERE id = ? AND state = 'refused'";
        if (copies.length === 0 && (await phone.shop.db.get(flagged, [doc.id]))) continue;
        const money = ({ id, total, paid, amount }) => ({ id, total, paid, amount });
        assert.deepEqual(copies.map(money), [money(doc)], `${doc.number} is not in the books once`);
    }
};

export const checkCaches = async shop => {
    const before = await snapshot(shop, CACHED);
    await shop.books.change(rebuildCaches);
    assert.deepEqual(before, await snapshot(shop, CACHED), "caches differ from their records");
};

/** A device that has been through everything equals a new one, and both agree with the books. */
export const checkAgreement = async (shop, fresh, books) => {
    const all = { ...RECORDS, ...CACHED };
    assert.deepEqual(await snapshot(shop, all), await snapshot(fresh, all), "devices disagree");

    for (const area of AREAS) await area.check?.(shop, books);
};

export const checkNoCosts = async shop => {
    const held = JSON.stringify(await snapshot(shop, RECORDS));
    assert.doesNotMatch(held, /cost\w*\\+":\d{1,9}\b|"supplier\\/i, "a cashier holds a cost");
    const spent =
        "SELECT 1 FROM movements WHERE cost UNION SELECT 1 FROM counts WHERE unitCost UNION SELECT 1 FROM days WHERE measure = 'cost' AND amount";
    assert.equal(await shop.db.get(spent), undefined, "a cashier holds a cost");
};
