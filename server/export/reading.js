import { setImmediate as breathe } from "node:timers/promises";
import { sql } from "kysely";
import { reversalId } from "../../src/Rules/ids.js";

const MOST_RECORDS = 100;
const PAGE_BYTES = 256 * 1024;

/** Reads a business through `db`, a page at a time, until `signal` says to stop. */
export const openReader = ({ db, keys, businessId, signal }) => {
    const from = table => db.selectFrom(table).where("businessId", "=", businessId);

    async function* pages(query, key, start, limit = MOST_RECORDS) {
        for (let position = start; ;) {
            signal.throwIfAborted();
            const page = await query
                .select(key)
                .where(key, ">", position)
                .orderBy(key)
                .limit(limit)
                .execute();
            yield page;
            if (page.length < limit) return;
            position = page.at(-1)[key];
            // SQLite answers without waiting, so other requests need to be let in.
            await breathe();
        }
    }

    // One record can have thousands of lines, so few such are open at once.
    async function* opened(query, key, start) {
        for await (const page of pages(query.select("sealed"), key, start)) {
            let records = [];
            let bytes = 0;
            for (const { sealed } of page) {
                records.push(JSON.parse(keys.unseal(sealed)));
                if ((bytes += sealed.length) < PAGE_BYTES) continue;
                yield records;
                [records, bytes] = [[], 0];
                await breathe();
            }
            yield records;
        }
    }

    return {
        rows: kind => opened(from("rows").where("kind", "=", kind), "id", ""),
        documents: () => opened(from("documents"), "version", 0),
        async *reversedIds() {
            const reversal = sql`"targetId" || ${reversalId("")}`;
            const links = from("links").where("documentId", "=", reversal);
            for await (const page of pages(links, "targetId", "")) {
                yield* page.map(link => link.targetId);
            }
        },
        async *photos() {
            for await (const page of pages(from("photos").select("sealed"), "id", "", 4)) {
                for (const { id, sealed } of page) yield { id, bytes: keys.unsealBytes(sealed) };
            }
        },
    };
};
