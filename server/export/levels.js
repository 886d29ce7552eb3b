import { setImmediate as breathe } from "node:timers/promises";
import { movementsOf } from "../../src/Rules/records/effects.js";
import { openFold } from "../../src/Rules/stock/fold.js";
import { newHolding } from "../../src/Rules/stock/holding.js";
import { inTimeOrder } from "../../src/Rules/stock/movements.js";
import { isSlip, isStockCount, placeDayOf, placedSlip } from "../../src/Rules/stock/slips.js";
import { openSorter } from "./sorter.js";

const PAGE = 500;

const keyOf = ({ at, documentId, n, locationId }) => ({ at, documentId, n, locationId });

// A line's cost price, which has no location, comes before its goods.
const inFoldOrder = (a, b) => {
    const [first, second] = [a.locationId ?? "", b.locationId ?? ""];
    return inTimeOrder(a, b) || (first < second ? -1 : Number(first > second));
};

/** Sets slips aside until all the counts are known. */
const openSlips = db => {
    db.exec(`create table slips (placeDay text, body text);
        create table counts (placeDay text primary key, at integer) without rowid`);
    const putSlip = db.prepare("insert into slips values (?, ?)");
    const putCount = db.prepare(
        "insert into counts values (?, ?) on conflict do update set at = max(at, excluded.at)",
    );
    const page = db.prepare(`select slips.rowid as place, body, at from slips
        left join counts using (placeDay) where slips.rowid > ? order by slips.rowid limit ${PAGE}`);
    return {
        add: movement => putSlip.run(placeDayOf(movement), JSON.stringify(movement)),
        addCount: movement => putCount.run(placeDayOf(movement), movement.at),
        *pages() {
            for (let rows = page.all(0); rows.length > 0; rows = page.all(rows.at(-1).place)) {
                yield rows.map(({ body, at }) => placedSlip(JSON.parse(body), at ?? undefined));
            }
        },
    };
};

/**
 * Works out stock and its cost by the fold that devices use. The earliest movement may be in the last
 * document to arrive, so they are all set aside first, and sorted.
 */
export const openLevels = (db, texts) => {
    db.exec(
        "create table prices (productId text, body text); create index byProduct on prices (productId)",
    );
    const putPrice = db.prepare("insert into prices values (?, ?)");
    const findPrices = db
        .prepare("select body from prices where productId = ? order by rowid")
        .pluck();
    const sorter = openSorter(texts, inFoldOrder, keyOf);
    const slips = openSlips(db);

    const referring = [];
    const products = new Map();
    const placeFor = movement => {
        const { productId, locationId } = movement;
        if (!products.has(productId)) products.set(productId, []);
        const places = products.get(productId);
        const known = places.find(place => place.locationId === locationId);
        if (known) return known;
        const prices = findPrices.all(productId).map(body => JSON.parse(body));
        places.push({ productId, locationId, holding: newHolding(), prices });
        return places.at(-1);
    };

    return {
        addDocuments(docs) {
            for (const doc of docs) {
                for (const movement of movementsOf(doc)) {
                    const kept = doc.reason ? { ...movement, reason: doc.reason } : movement;
                    (isSlip(movement) ? slips : sorter).add(kept);
                    if (isStockCount(movement)) slips.addCount(movement);
                    if (movement.origin) referring.push(movement);
                }
            }
        },

        /** Pages of `{ movement, outcome }`, once every document has been added. */
        async *movements() {
            for (const page of slips.pages()) {
                for (const movement of page) sorter.add(movement);
                await breathe();
            }
            const done = [];
            const fold = openFold(referring, (_, movement, outcome) =>
                done.push({ movement, outcome }),
            );
            for (const page of sorter.pages()) {
                for (const movement of page) {
                    if (movement.locationId) fold.add(placeFor(movement), movement);
                    else {
                        putPrice.run(movement.productId, JSON.stringify(movement));
                        for (const place of products.get(movement.productId) ?? []) {
                            fold.add(place, { ...movement, locationId: place.locationId });
                        }
                    }
                }
                yield done.splice(0);
                await breathe();
            }
        },

        /** Pages of `{ productId, locationId, holding }`, once `movements` has been read. */
        async *levels() {
            const places = [...products.values()].flat();
            while (places.length > 0) {
                yield places.splice(0, PAGE);
                await breathe();
            }
        },
    };
};
