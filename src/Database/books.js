import { CACHES } from "./areas.js";
import { connect } from "./connection.js";
import { readPeople } from "./counter/people.js";
import { whileFilling } from "./journal.js";
import { readMeta, writeMeta } from "./meta.js";
import { migrate } from "./migrations/index.js";
import { countItems } from "./outbox.js";
import { rebuildCaches } from "./rebuild.js";
import { allRows } from "./rows.js";
import { oldestFirst } from "../Rules/business/plans.js";
import { insist } from "../Rules/Refusal.js";

const SETUP_KINDS = ["business", "location", "member", "staff"];

const readSetup = async db => {
    const [[business = null], locations, people] = await Promise.all([
        allRows(db, "business"),
        allRows(db, "location"),
        readPeople(db),
    ]);
    return { business, locations: locations.sort(oldestFirst), people };
};

/**
 * The device's database, with the few facts that are always needed held in memory: `meta`, the
 * outbox `counts`, the `business` and its `locations`. They change only when a transaction commits.
 */
export const openBooks = async (driver, emit) => {
    const db = connect(driver);
    await migrate(db);
    const [meta, counts, setup] = await Promise.all([readMeta(db), countItems(db), readSetup(db)]);
    const books = { db, meta, counts, ...setup };

    let previous = null;

    /**
     * Runs `work(change)` in one transaction, and finishes the caches that it touched. `work` may
     * alter `change.meta`, and sets `change.quiet` when nothing on screen needs a refresh. If it
     * `isOfSeries`, the next change may carry on with what this one has read.
     */
    books.change = (work, { isLocal = false, isOfSeries = false } = {}) => {
        let change;
        let after;
        let events;
        const run = async tx => {
            insist(!(isLocal && books.meta.isRemoved), "notAMember");
            change = {
                tx,
                isLocal,
                meta: { ...books.meta },
                counts: { ...books.counts },
                kinds: new Set(),
            };
            for (const cache of CACHES) Object.assign(change, cache.begin?.(previous));
            previous = null;
            const result = await work(change);
            for (const cache of CACHES) await cache.finish?.(change);
            const { meta, counts, kinds } = change;
            const altered = Object.entries(meta).filter(
                ([name, value]) => books.meta[name] !== value,
            );
            await writeMeta(tx, Object.fromEntries(altered));
            const setup = SETUP_KINDS.some(kind => kinds.has(kind)) ? await readSetup(tx) : {};
            const alerts = [];
            // History that is being filled in passes through levels that nobody need hear of.
            const isRefill = !isLocal && (books.meta.isRefilling || meta.isRefilling);
            if (books.meta.historyReady && !isRefill) {
                for (const { events: of } of CACHES) if (of) alerts.push(...(await of(change)));
            }
            after = { meta, counts, ...setup };
            events = [
                ...(change.quiet ? [] : [{ type: "change" }]),
                ...alerts,
                ...(isLocal ? [{ type: "write" }] : []),
            ];
            return result;
        };
        return db.transaction(run, () => {
            if (isOfSeries) previous = change;
            Object.assign(books, after);
            events.forEach(emit);
        });
    };

    if (books.meta.cachesStale) {
        await whileFilling(db, () =>
            books.change(change => {
                change.meta.cachesStale = false;
                return rebuildCaches(change);
            }),
        );
    }
    return books;
};
