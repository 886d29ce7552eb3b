import assert from "node:assert/strict";
import { changeBooks } from "../../server/books/openBooks.js";
import { COSTING } from "../../server/books/shelf.js";
import { openReader } from "../../server/export/reading.js";
import { getOwed, getStanding, getStatement } from "../../src/Api/ledger.js";
import { stockAt } from "../../src/Database/levels.js";
import { rebuildCaches } from "../../src/Database/rebuild.js";
import { KINDS } from "../../src/Database/rows.js";
import { sum } from "../../src/Rules/arithmetic.js";
import { entriesOf } from "../../src/Rules/entries.js";
import { rootOf } from "../../src/Rules/ledger.js";
import { countsOf, movementsOf } from "../../src/Rules/movements.js";
import { reaches } from "../../src/Rules/roles.js";
import { TOTALS } from "../../src/Rules/totals.js";

const CACHES = {
    accounts: "SELECT id, rootId, balance, oldestDue FROM contacts",
    levels: "SELECT * FROM levels WHERE qty <> 0",
    lots: "SELECT * FROM lots WHERE qty <> 0",
    days: `SELECT * FROM days WHERE ${TOTALS.join(" OR ")}`,
    ...Object.fromEntries(
        ["links", "movements", "counts", "entries", "bills", "dues"].map(name => [
            name,
            `SELECT * FROM ${name}`,
        ]),
    ),
};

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

/** The server's records, and the balances and levels that a plain replay of them gives. */
export const readBooks = async (store, businessId) => {
    // Asking for a valuation brings the server's own stock levels up to date.
    await store.transaction(trx =>
        changeBooks(store, trx, businessId, books => books.valuations([])),
    );
    const keys = await store.keysFor(businessId);
    const { signal } = new AbortController();
    const reader = openReader({ db: store.db, keys, businessId, signal });
    const documents = await gather(reader.documents());
    const contacts = await gather(reader.rows("contact"));
    const mergedInto = new Map(contacts.map(contact => [contact.id, contact.mergedInto]));
    const balances = new Map();
    for (const { contactId, amount } of documents.flatMap(entriesOf)) {
        assert(mergedInto.has(contactId), "a ledger entry has no contact to be listed under");
        const id = rootOf(contactId, mergedInto);
        balances.set(id, (balances.get(id) ?? 0) + amount);
    }
    const events = documents
        .flatMap(doc =>
            [...movementsOf(doc), ...countsOf(doc)].map(event => ({ ...event, id: doc.id })),
        )
        .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : Number(a.id > b.id)));
    const levels = new Map();
    for (const { productId, locationId, qty, counted } of events) {
        const place = `${productId} ${locationId}`;
        levels.set(place, counted ?? (levels.get(place) ?? 0) + qty);
    }
    return { documents, balances, levels, costing: await gather(reader.rows(COSTING)) };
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
    const priced = new Set(books.costing.filter(one => one.costs.length > 0).map(one => one.id));
    for (const sale of books.documents.filter(doc => doc.kind === "sale")) {
        assert(
            sale.lines.every(line => line.unitCost !== undefined || !priced.has(line.productId)),
            `${sale.number} has no cost`,
        );
    }
    for (const { id, levels } of books.costing) {
        for (const { locationId, qty } of Object.values(levels)) {
            assert.equal(
                qty,
                books.levels.get(`${id} ${locationId}`),
                "the server's stock is wrong",
            );
        }
    }
};

export const checkCaches = async shop => {
    const before = await snapshot(shop, CACHES);
    await shop.store.change(rebuildCaches);
    assert.deepEqual(before, await snapshot(shop, CACHES), "caches differ from their records");
};

/** A device that has been through everything equals a new one, and both agree with the books. */
export const checkAgreement = async (shop, fresh, books) => {
    const all = { ...RECORDS, ...CACHES };
    assert.deepEqual(await snapshot(shop, all), await snapshot(fresh, all), "devices disagree");

    const owed = { customer: 0, supplier: 0 };
    for (const { id } of await shop.db.all("SELECT id FROM contacts WHERE rootId IS NULL")) {
        const standing = await getStanding(shop, id);
        const balance = books.balances.get(id) ?? 0;
        assert.deepEqual(
            [standing.balance, (await getStatement(shop, id)).closing, standing.owed],
            [balance, balance, Math.max(0, balance)],
            "a balance is wrong",
        );
        owed[standing.kind] += standing.owed;
    }
    for (const kind of Object.keys(owed))
        assert.equal((await getOwed(shop, kind)).owed, owed[kind]);

    for (const [place, level] of books.levels) {
        const [productId, locationId] = place.split(" ");
        if (!reaches(shop.member, locationId)) continue;
        const { qty, batches } = (await stockAt(shop.db, locationId, [productId])).get(productId);
        assert.deepEqual(
            [qty, sum(batches, b => b.qty)],
            [level, Math.max(0, level)],
            "a level is wrong",
        );
    }
};

export const checkNoCosts = async shop => {
    const held = JSON.stringify(await snapshot(shop, RECORDS));
    assert.doesNotMatch(held, /cost\w*\\+":\d{1,9}\b|"supplier\\/i, "a cashier holds a cost");
    const spent =
        "SELECT 1 FROM movements WHERE cost UNION SELECT 1 FROM counts WHERE unitCost UNION SELECT 1 FROM days WHERE cost";
    assert.equal(await shop.db.get(spent), undefined, "a cashier holds a cost");
};
