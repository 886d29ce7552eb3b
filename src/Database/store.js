import { newId } from "../Rules/ids.js";
import { oldestFirst } from "../Rules/plans.js";
import { reaches } from "../Rules/roles.js";
import { fellLow } from "../Rules/stock.js";
import { settleAccounts } from "./accounts.js";
import { connect, IN_LIST, list } from "./connection.js";
import { levelShifts, placeOf } from "./levels.js";
import { readMeta, writeMeta } from "./meta.js";
import { migrate } from "./migrations.js";
import { countItems } from "./outbox.js";
import { allRows, bodyOf } from "./rows.js";

const readSetup = async db => ({
    business: (await allRows(db, "business"))[0] ?? null,
    locations: (await allRows(db, "location")).sort(oldestFirst),
});

/** Compares each level before and after the whole change, so an alert fires once per crossing. */
const lowStockAlerts = async ({ tx, levels, meta }) => {
    const fallen = levels.all().filter(one => one.qty < 0 && reaches(meta.member, one.locationId));
    if (fallen.length === 0) return [];
    const falls = new Map(fallen.map(one => [placeOf(one), one.qty]));
    const low = await tx.all(
        `SELECT productId, locationId, qty, body FROM levels CROSS JOIN products ON id = productId
        WHERE productId ${IN_LIST} AND qty <= reorderLevel AND archived = 0`,
        [list(fallen.map(one => one.productId))],
    );
    return low.flatMap(({ productId, locationId, qty, body }) => {
        const moved = falls.get(placeOf({ productId, locationId })) ?? 0;
        const product = bodyOf({ body });
        const crossed = fellLow(qty - moved, qty, product.reorderLevel);
        return crossed ? [{ type: "lowStock", product, locationId, qty }] : [];
    });
};

/**
 * The device's database, with the few facts that are always needed held in memory: `meta`, the
 * outbox `counts`, the `business` and its `locations`. They change only when a transaction commits.
 */
export const openStore = async (driver, emit) => {
    const db = connect(driver);
    await migrate(db);
    const store = {
        db,
        meta: await readMeta(db),
        counts: await countItems(db),
        ...(await readSetup(db)),
    };

    /**
     * Runs `work(change)` in one transaction, and finishes the caches that it touched. `work` may
     * alter `change.meta`, and sets `change.quiet` when nothing on screen needs a refresh.
     */
    store.change = (work, { isLocal = false } = {}) => {
        let after;
        let events;
        const run = async tx => {
            const change = {
                tx,
                isLocal,
                meta: { ...store.meta },
                counts: { ...store.counts },
                kinds: new Set(),
                entries: [],
                accounts: new Set(),
                merges: new Set(),
                levels: levelShifts(tx),
            };
            const result = await work(change);
            await change.levels.save();
            await settleAccounts(change);
            const { meta, counts, kinds } = change;
            const altered = Object.entries(meta).filter(
                ([name, value]) => store.meta[name] !== value,
            );
            await writeMeta(tx, Object.fromEntries(altered));
            const setup = kinds.has("business") || kinds.has("location") ? await readSetup(tx) : {};
            const alerts =
                store.meta.historyReady && meta.historyReady ? await lowStockAlerts(change) : [];
            after = { meta, counts, ...setup };
            events = [
                ...(change.quiet ? [] : [{ type: "change" }]),
                ...alerts,
                ...(isLocal ? [{ type: "write" }] : []),
            ];
            return result;
        };
        return db.transaction(run, () => {
            Object.assign(store, after);
            events.forEach(emit);
        });
    };

    // A cursor kept outside this file is good only for the generation that it was made with.
    if (!store.meta.generation) await store.change(({ meta }) => (meta.generation = newId()));
    return store;
};
