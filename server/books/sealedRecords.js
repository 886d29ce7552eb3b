import { linksOf } from "../../src/Rules/records/effects.js";
import { insist } from "../../src/Rules/Refusal.js";
import { slicesOf } from "../../src/Rules/lists.js";
import { prepared } from "../storage/prepared.js";
import { openNewDocuments } from "./newDocuments.js";

const CHUNK = 250;

/** The most bytes of documents that one transaction opens: a small request can name large ones. */
export const MOST_BYTES_HELD = 32_000_000;

export const inChunks = async (items, work) => {
    for (const chunk of slicesOf(items, CHUNK)) await work(chunk);
};

const isActive = row => Boolean(row) && !row.archived;

const among = (trx, table, businessId, ids) =>
    trx.selectFrom(table).select("id").where("businessId", "=", businessId).where("id", "in", ids);

const rowsAmong = prepared((trx, businessId, kind, ids) =>
    among(trx, "rows", businessId, ids).select("sealed").where("kind", "=", kind),
);

const partiesAmong = prepared((trx, businessId, ids) =>
    among(trx, "rows", businessId, ids).select("party").where("kind", "=", "contact"),
);

const documentsAmong = prepared((trx, businessId, ids) =>
    among(trx, "documents", businessId, ids).select("sealed"),
);

const documentIdsAmong = prepared((trx, businessId, ids) =>
    among(trx, "documents", businessId, ids),
);

/**
 * One business's stored records during one transaction. Reads are cached and writes are held until
 * `save`, so a whole batch costs a few statements and every read sees the writes before it.
 */
export const openRecords = ({ trx, keys, businessId, version, thread }) => {
    const rows = new Map();
    const documents = new Map();
    const parties = new Map();
    const codes = new Map();
    const activeChange = new Map();
    const changed = { rows: new Map(), codes: new Map(), photos: [], links: [] };
    const newDocuments = openNewDocuments({ trx, keys, businessId, thread });

    const from = table => trx.selectFrom(table).where("businessId", "=", businessId);
    const open = ({ sealed }) => JSON.parse(keys.unseal(sealed));
    const seal = record => keys.seal(JSON.stringify(record));
    const rowsOf = kind => rows.get(kind) ?? rows.set(kind, new Map()).get(kind);

    const fill = (cache, ids, find) =>
        inChunks([...new Set(ids)], async chunk => {
            const found = await find(chunk);
            if (cache === documents) {
                for (const stored of found) records.bytesHeld += stored.sealed.length;
                insist(records.bytesHeld <= MOST_BYTES_HELD, "tooManyRecords");
            }
            for (const id of chunk) cache.set(id, null);
            for (const stored of found) cache.set(stored.id, open(stored));
        });

    const load = async (cache, ids, find) => {
        const missing = ids.filter(id => !cache.has(id));
        if (missing.length > 0) await fill(cache, missing, find);
        return ids.map(id => cache.get(id));
    };

    const insert = (table, values, finish = query => query) =>
        inChunks(values, chunk => finish(trx.insertInto(table).values(chunk)).execute());

    const remove = (table, column, values) =>
        inChunks(values, chunk =>
            trx
                .deleteFrom(table)
                .where("businessId", "=", businessId)
                .where(column, "in", chunk)
                .execute(),
        );

    const records = {
        version,
        bytesHeld: 0,
        /** Is told each new document, and its JSON. */
        onAppend: () => {},

        findRows: (kind, ids) =>
            load(rowsOf(kind), ids, chunk => rowsAmong(trx, businessId, kind, chunk)),

        /** Every sale asks whether its contact is a customer, so that much is stored unsealed. */
        readParties: ids =>
            inChunks([...new Set(ids.filter(id => !parties.has(id)))], async chunk => {
                for (const id of chunk) parties.set(id, null);
                const found = await partiesAmong(trx, businessId, chunk);
                for (const { id, party } of found) parties.set(id, party);
            }),

        async partyOf(id) {
            if (!parties.has(id)) await records.readParties([id]);
            return parties.get(id);
        },

        async allRows(kind) {
            const cache = rowsOf(kind);
            const found = await from("rows")
                .select(["id", "sealed"])
                .where("kind", "=", kind)
                .execute();
            for (const stored of found)
                if (!cache.has(stored.id)) cache.set(stored.id, open(stored));
            return [...cache.values()].filter(Boolean);
        },

        async activeCount(kind) {
            const { count } = await from("rows")
                .select(eb => eb.fn.countAll().as("count"))
                .where("kind", "=", kind)
                .where("active", "=", 1)
                .executeTakeFirst();
            return count + (activeChange.get(kind) ?? 0);
        },

        /** The row must have been looked up first. */
        putRow(kind, row) {
            const change = Number(isActive(row)) - Number(isActive(rowsOf(kind).get(row.id)));
            activeChange.set(kind, (activeChange.get(kind) ?? 0) + change);
            rowsOf(kind).set(row.id, row);
            if (kind === "contact") parties.set(row.id, row.kind);
            changed.rows.set(`${kind} ${row.id}`, { kind, row, version: ++records.version });
        },

        findDocuments(ids) {
            for (const id of ids) {
                const held = documents.get(id);
                if (typeof held === "string") documents.set(id, JSON.parse(held));
            }
            return load(documents, ids, chunk => documentsAmong(trx, businessId, chunk));
        },

        /** Which of these documents are stored, without opening them. */
        async storedAmong(ids) {
            const stored = new Set();
            await inChunks(ids, async chunk => {
                for (const { id } of await documentIdsAmong(trx, businessId, chunk)) stored.add(id);
            });
            for (const id of ids)
                if (!stored.has(id) && !documents.has(id)) documents.set(id, null);
            return stored;
        },

        /** Only a migration gives it an `own` version, one that no document has. */
        appendDocument(doc, own = ++records.version) {
            const text = JSON.stringify(doc);
            // Few are read again, and keeping a backlog's as objects is slow work for the collector.
            documents.set(doc.id, text);
            newDocuments.add(own, doc, text);
            records.onAppend(doc, text);
            for (const targetId of linksOf(doc)) {
                changed.links.push({ businessId, targetId, documentId: doc.id });
            }
        },

        /** A row's photo goes when the row takes another. */
        dropPhoto: (id, owner) => changed.photos.push({ businessId, id, owner }),

        async linked(targetId) {
            const stored = await from("links")
                .select("documentId")
                .where("targetId", "=", targetId)
                .execute();
            const held = changed.links.filter(link => link.targetId === targetId);
            return records.findDocuments([...stored, ...held].map(link => link.documentId));
        },

        /** Maps each of these code keys that is in use to the ids of the products that have it. */
        async codeOwners(codeKeys) {
            const hashes = codeKeys.map(keys.hash);
            const unread = hashes.filter(hash => !codes.has(hash));
            await inChunks(unread, async chunk => {
                for (const hash of chunk) codes.set(hash, null);
                const found = await from("codes").selectAll().where("hash", "in", chunk).execute();
                for (const { hash, productId } of found) codes.set(hash, productId);
            });
            const pairs = codeKeys.map((key, n) => [key, [codes.get(hashes[n])]]);
            return new Map(pairs.filter(([, [id]]) => id));
        },

        /** Old data may give one code to two products, so a product lets go only of what is its own. */
        async moveCodes(productId, had, has) {
            const put = (key, id) => {
                const hash = keys.hash(key);
                for (const held of [codes, changed.codes]) held.set(hash, id);
            };
            const dropped = await records.codeOwners(had.filter(key => !has.includes(key)));
            for (const [key, [id]] of dropped) if (id === productId) put(key, null);
            for (const key of has) if (!had.includes(key)) put(key, productId);
        },

        async save() {
            await newDocuments.save();
            for (const photo of changed.photos) {
                await trx
                    .deleteFrom("photos")
                    .where(eb => eb.and(photo))
                    .execute();
            }
            await insert("links", changed.links);
            await insert(
                "rows",
                [...changed.rows.values()].map(({ kind, row, version: own }) => {
                    const active = Number(isActive(row));
                    return {
                        businessId,
                        kind,
                        id: row.id,
                        version: own,
                        active,
                        party: kind === "contact" ? row.kind : null,
                        sealed: seal(row),
                    };
                }),
                query =>
                    query.onConflict(
                        replacing(
                            ["businessId", "kind", "id"],
                            ["version", "active", "party", "sealed"],
                        ),
                    ),
            );
            await remove("codes", "hash", [...changed.codes.keys()]);
            await insert(
                "codes",
                [...changed.codes]
                    .filter(([, id]) => id)
                    .map(([hash, productId]) => ({ businessId, hash, productId })),
            );
        },
    };
    return records;
};

/** The conflict clause of an upsert that overwrites `columns`. */
export const replacing = (key, columns) => conflict =>
    conflict
        .columns(key)
        .doUpdateSet(eb =>
            Object.fromEntries(columns.map(name => [name, eb.ref(`excluded.${name}`)])),
        );
