import { setImmediate as breathe } from "node:timers/promises";
import { movementsOf } from "../../src/Rules/records/effects.js";
import { openFold } from "../../src/Rules/stock/fold.js";
import { newHolding } from "../../src/Rules/stock/holding.js";

const PAGE = 500;

const KEY = "at, documentId, n, locationId";

/**
 * Works out stock and its cost by the fold that devices use. The earliest movement may be in the last
 * document to arrive, so they are all set aside first, in time order.
 */
export const openLevels = db => {
    db.exec(`
        create table moves (
            at integer, documentId text, n integer, locationId text, productId text, body text,
            primary key (${KEY})
        ) without rowid;
        create index prices on moves (productId) where locationId = ''`);
    const put = db.prepare("insert into moves values (?, ?, ?, ?, ?, ?)");
    const bodies = where => {
        const query = db.prepare(`select body from moves ${where}`).pluck();
        return (...params) => query.all(...params).map(body => JSON.parse(body));
    };
    const after = bodies(`where (${KEY}) > (?, ?, ?, ?) order by ${KEY} limit ${PAGE}`);
    const pricesBefore = bodies(`indexed by prices
        where locationId = '' and productId = ? and (${KEY}) < (?, ?, ?, ?) order by ${KEY}`);
    const keyOf = ({ at, documentId, n, locationId }) => [at, documentId, n, locationId ?? ""];

    const referring = [];
    const products = new Map();
    const placeFor = movement => {
        const { productId, locationId } = movement;
        if (!products.has(productId)) products.set(productId, []);
        const places = products.get(productId);
        const known = places.find(place => place.locationId === locationId);
        if (known) return known;
        const prices = pricesBefore(productId, ...keyOf(movement));
        places.push({ productId, locationId, holding: newHolding(), prices });
        return places.at(-1);
    };

    return {
        addDocuments(docs) {
            for (const doc of docs) {
                for (const movement of movementsOf(doc)) {
                    const body = JSON.stringify({ ...movement, reason: doc.reason });
                    put.run(...keyOf(movement), movement.productId, body);
                    if (movement.origin) referring.push(movement);
                }
            }
        },

        /** Pages of movements, each with its `outcome`, once every document has been added. */
        async *movements() {
            const done = [];
            const fold = openFold(referring, (_, movement, outcome) =>
                done.push({ ...movement, outcome }),
            );
            for (let page = after(-1, "", 0, ""); page.length > 0;) {
                for (const movement of page) {
                    if (movement.locationId) fold.add(placeFor(movement), movement);
                    else {
                        for (const place of products.get(movement.productId) ?? []) {
                            fold.add(place, { ...movement, locationId: place.locationId });
                        }
                    }
                }
                yield done.splice(0);
                page = after(...keyOf(page.at(-1)));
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
