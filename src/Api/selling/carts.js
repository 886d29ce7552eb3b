import { IN_LIST, list } from "../../Database/connection.js";
import { findDocument } from "../../Database/documents.js";
import { cartFigures } from "../../Rules/selling/cart.js";
import { sumsOf } from "../../Rules/selling/pricing.js";
import { readContact } from "../contacts/contacts.js";
import { listDrafts } from "../drafts.js";

// A cart is one draft for its head and one for each line, so a scan writes the same few bytes
// however long the cart is.
const headName = id => `cart/${id}`;
const lineName = (id, key = "") => `cartLine/${id}/${key}`;

const WRITE = "INSERT OR REPLACE INTO drafts SELECT value ->> 0, value -> 1 FROM json_each(?)";

const removeDrafts = (db, names) =>
    db.run(`DELETE FROM drafts WHERE name ${IN_LIST}`, [list(names)]);

/** Removes a cart's head and the lines with these `keys`. */
export const removeCart = (db, id, keys) =>
    removeDrafts(db, [headName(id), ...keys.map(key => lineName(id, key))]);

/**
 * Saves a cart's head or one of its lines, or removes it if that is null. Changes made in one turn
 * are written together, and each call resolves when its change is on disk.
 */
export const cartWriter = shop => {
    let waiting = null;
    let written = null;
    const flush = () => {
        const changes = [...waiting];
        waiting = null;
        const kept = changes.filter(([, body]) => body);
        const gone = changes.filter(([, body]) => !body).map(([name]) => name);
        return Promise.all([
            kept.length > 0 && shop.db.run(WRITE, [list(kept)]),
            gone.length > 0 && removeDrafts(shop.db, gone),
        ]);
    };
    const write = (name, body) => {
        if (!waiting) [waiting, written] = [new Map(), Promise.resolve().then(flush)];
        waiting.set(name, body);
        return written;
    };
    return {
        head: (id, head) => write(headName(id), head),
        line: (id, key, line) => write(lineName(id, key), line),
        /** Resolves once every change so far has been tried. */
        done: async () => written?.catch(() => {}),
    };
};

/** A cart stays at its location. If the member no longer works there, it is offered anywhere. */
const isAt = (shop, head, locationId) =>
    head.locationId === locationId || !shop.locations.some(({ id }) => id === head.locationId);

/** A location's carts as `{ head, lines }`. One that has become a sale is thrown away. */
export const listCarts = async (shop, locationId) => {
    const carts = [];
    for (const head of await listDrafts(shop, headName(""))) {
        if (!isAt(shop, head, locationId)) continue;
        const lines = (await listDrafts(shop, lineName(head.id))).sort((a, b) => a.order - b.order);
        const keys = lines.map(line => line.key);
        if (keys.length === 0 || (await findDocument(shop.db, head.id)))
            await removeCart(shop.db, head.id, keys);
        else carts.push({ head, lines });
    }
    return carts;
};

/** The carts at a location other than the one `inHand`. */
export const listParkedCarts = async (shop, { locationId, inHand }) =>
    Promise.all(
        (await listCarts(shop, locationId))
            .filter(({ head }) => head.id !== inHand)
            .map(async ({ head, lines }) => ({
                ...head,
                leftBy:
                    head.staffId !== shop.member.staffId &&
                    shop.nameOf({ ...head, userId: shop.userId }),
                names: lines.map(line => line.name),
                total: cartFigures({ head, lines, sums: sumsOf(lines, head.taxing) }).total,
                customerName: (await readContact(shop.db, head.customerId))?.name,
            })),
    );
