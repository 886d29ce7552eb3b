import { setImmediate as breathe } from "node:timers/promises";
import { entriesOf } from "../../src/Rules/entries.js";
import { rootOf } from "../../src/Rules/ledger.js";
import { changeBooks } from "../books/openBooks.js";

const PAGE = 200;

/** Reads a business a page at a time, as it stood when this was called. */
export const openReader = async (store, businessId) => {
    const keys = await store.keysFor(businessId);
    const version = await store.transaction(trx =>
        changeBooks(store, trx, businessId, async books => {
            await books.valuations([]);
            return books.shelf.version;
        }),
    );

    async function* scan(table, key, start, narrow, limit = PAGE) {
        for (let position = start; ;) {
            const page = await narrow(store.db.selectFrom(table))
                .select([key, "sealed"])
                .where("businessId", "=", businessId)
                .where(key, ">", position)
                .orderBy(key)
                .limit(limit)
                .execute();
            yield* page;
            if (page.length < limit) return;
            position = page.at(-1)[key];
            // SQLite answers without waiting, so other requests need to be let in.
            await breathe();
        }
    }

    async function* opened(stored) {
        for await (const { sealed } of stored) yield JSON.parse(keys.unseal(sealed));
    }

    const rows = kind => opened(scan("rows", "id", "", query => query.where("kind", "=", kind)));
    const documents = () =>
        opened(scan("documents", "version", 0, query => query.where("version", "<=", version)));

    async function* photos() {
        for await (const { id, sealed } of scan("photos", "id", "", query => query, 4)) {
            yield { id, bytes: keys.unsealBytes(sealed) };
        }
    }

    return { rows, documents, photos };
};

/** What the files need of each other: names, balances, and which records were reversed. */
export const gatherFacts = async reader => {
    const names = new Map();
    const mergedInto = new Map();
    for (const kind of ["location", "category", "product", "contact", "member"]) {
        for await (const row of reader.rows(kind)) {
            names.set(row.userId ?? row.id, row.name ?? row.email);
            if (row.mergedInto) mergedInto.set(row.id, row.mergedInto);
        }
    }
    const balances = new Map();
    const reversed = new Set();
    for await (const doc of reader.documents()) {
        if (doc.reverses) reversed.add(doc.reverses);
        for (const { contactId, amount } of entriesOf(doc)) {
            const id = rootOf(contactId, mergedInto);
            balances.set(id, (balances.get(id) ?? 0) + amount);
        }
    }
    return { nameOf: id => names.get(id), balances, reversed };
};
