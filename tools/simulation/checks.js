import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { openReader } from "../../server/export/reading.js";
import { sell } from "../../src/Api/selling/selling.js";
import { CACHES, KINDS } from "../../src/Database/areas.js";
import { removeDocuments } from "../../src/Database/documents.js";
import { rebuildCaches } from "../../src/Database/rebuild.js";
import { bodyOf, putPulledRows } from "../../src/Database/rows.js";
import { isWritable } from "../../src/Rules/business/plans.js";
import { rowFor } from "../../src/Rules/records/visibility.js";
import { HELD } from "../../src/Rules/sync/held.js";
import AREAS from "./trade/index.js";

const ROWS_SHOWN = 3;

const TABLES = CACHES.flatMap(cache => cache.tables);

// An area's `caches` replace these queries where rows of zero may be left behind.
const CACHED = Object.assign(
    Object.fromEntries(TABLES.map(name => [name, `SELECT * FROM ${name}`])),
    ...AREAS.map(area => area.caches),
);

const RECORDS = {
    documents: "SELECT id, kind, date, at, body FROM documents",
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

/** Fails with just the rows that are in one snapshot and not in the other. */
const assertSame = (snapshots, failure) => {
    const [first, second] = Object.values(snapshots);
    const lines = Object.entries(snapshots).flatMap(([side, tables]) =>
        Object.entries(tables).flatMap(([name, rows]) => {
            const others = new Set((tables === first ? second : first)[name]);
            const own = rows.filter(row => !others.has(row));
            return own.slice(0, ROWS_SHOWN).map(row => `${side} ${name}: ${row}`);
        }),
    );
    assert.ok(isDeepStrictEqual(first, second), [failure, ...lines].join("\n"));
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

/** Every confirmed sale and payment is in the books once and unchanged, with the owner, or flagged on its device. */
export const checkNothingLost = async (books, confirmed) => {
    for (const { phone, doc } of confirmed) {
        const copies = books.documents.filter(
            one => one.kind === doc.kind && one.number === doc.number,
        );
        const isHeld = books.documents.some(one => one.id === doc.id + HELD);
        const flagged =
            "SELECT 1 FROM outbox WHERE id = ? AND state IN ('refused', 'waiting') AND lastError ->> 'status' <> 403";
        if (copies.length === 0 && (isHeld || (await phone.shop.db.get(flagged, [doc.id]))))
            continue;
        const money = ({ id, total, paid, amount }) => ({ id, total, paid, amount });
        assert.deepEqual(copies.map(money), [money(doc)], `${doc.number} is not in the books once`);
    }
};

/** Whatever a device holds as accepted work of its own is in the books, so no orphan has a maker left. */
export const checkOwnWorkIsIn = async (books, shop) => {
    const ids = new Set(books.documents.map(doc => doc.id));
    const items = await shop.db.all(
        "SELECT id, op, state FROM outbox WHERE state NOT IN ('refused', 'waiting') AND remark IS NULL",
    );
    const missing = items.filter(({ id }) => !ids.has(id));
    assert.deepEqual(missing, [], "a device's own work is not in the books");
};

/** The confirmed records of which a copy is left: on the server, in their maker's outbox, or on the owner's device. */
export const survivors = async (confirmed, vault, owner) => {
    const idsIn = async (shop, table) =>
        (await shop.db.all(`SELECT id FROM ${table}`)).map(({ id }) => id);
    const stored = await vault.db.selectFrom("documents").select("id").execute();
    const left = new Set([
        ...stored.map(({ id }) => id),
        ...(await idsIn(owner.shop, "documents")),
    ]);
    for (const { shop } of new Set(confirmed.map(({ phone }) => phone))) {
        for (const id of await idsIn(shop, "outbox")) left.add(id);
    }
    return confirmed.filter(({ doc }) => left.has(doc.id) || left.has(doc.id + HELD));
};

class TakenBack extends Error {}

const triedOn = new WeakMap();

/** Makes a cash sale, up to the moment of its commit, on a till whose member may sell and that ever could. */
export const checkCanSell = async (phone, productId) => {
    const { shop } = phone;
    assert.ok(shop.ready || !phone.couldSell, "a till has closed");
    phone.couldSell = shop.ready;
    if (!shop.ready || !shop.can("sell")) return;
    // Every commit and every opening makes a new `meta`, so an unchanged file is tried once a day.
    if (triedOn.get(shop.books.meta) === shop.today()) return;
    triedOn.set(shop.books.meta, shop.today());
    const location = shop.locations.find(({ id }) =>
        isWritable(shop.business, shop.allLocations, id),
    );
    if (!location) return;
    const change = (work, options) =>
        shop.books.change(async made => {
            await work(made);
            throw new TakenBack();
        }, options);
    const trying = Object.create(shop, { books: { value: { ...shop.books, change } } });
    const cart = {
        locationId: location.id,
        lines: [{ productId, qty: 1000 }],
        tenders: { cash: 10 ** 9 },
    };
    const outcome = await sell(trying, cart).catch(error => error);
    assert.ok(outcome instanceof TakenBack, `a till cannot sell: ${outcome.message}`);
};

/**
 * A device never drops a record, so after a server has gone back in time it may hold one whose every
 * other copy is lost. Only an owner's device may give such a record back. This drops them from another,
 * so that the rest can be compared, and returns how many there were.
 */
export const dropOrphans = (shop, books) =>
    shop.books.change(async change => {
        const { tx, meta } = change;
        const ids = new Set(books.documents.map(doc => doc.id));
        const orphans = (await tx.all("SELECT id, body FROM documents")).filter(
            ({ id }) => !ids.has(id),
        );
        await removeDocuments(change, orphans);
        const rows = [];
        for (const [kind, { table }] of Object.entries(KINDS)) {
            for (const own of (await tx.all(`SELECT body FROM ${table}`)).map(bodyOf)) {
                const stored = books.rows[kind].find(({ id }) => id === own.id);
                if (stored?.updatedAt >= own.updatedAt && stored.standIn === own.standIn) continue;
                await putPulledRows(change, [{ kind, row: { id: own.id, gone: true } }]);
                rows.push({ kind, row: stored && rowFor(meta.member, kind, stored) });
            }
        }
        await putPulledRows(
            change,
            rows.filter(({ row }) => row),
        );
        return orphans.length + rows.length;
    });

export const checkCaches = async shop => {
    const before = await snapshot(shop, CACHED);
    await shop.books.change(rebuildCaches);
    assertSame(
        { kept: before, rebuilt: await snapshot(shop, CACHED) },
        "caches differ from their records",
    );
};

/** A device that has been through everything equals a new one. */
export const checkAgreement = async (shop, fresh) => {
    const all = { ...RECORDS, ...CACHED };
    const snapshots = { old: await snapshot(shop, all), new: await snapshot(fresh, all) };
    assertSame(snapshots, `a ${shop.member.role}'s devices disagree`);
};

/** A synced device's figures are those that follow from the server's records. */
export const checkFigures = async (shop, books) => {
    for (const area of AREAS) await area.check?.(shop, books);
};

export const checkNoCosts = async shop => {
    const held = JSON.stringify(await snapshot(shop, RECORDS));
    assert.doesNotMatch(held, /cost\w*\\+":\d{1,9}\b|"supplier\\/i, "a cashier holds a cost");
    const spent = `SELECT 1 FROM movements WHERE cost OR value UNION SELECT 1 FROM levels WHERE value
        UNION SELECT 1 FROM costPrices WHERE body ->> 'value'
        UNION SELECT 1 FROM days WHERE measure = 'cost' AND amount`;
    assert.equal(await shop.db.get(spent), undefined, "a cashier holds a cost");
};
