import { createStore } from "zustand/vanilla";
import { cartWriter } from "../../Api/selling/carts.js";
import { sum } from "../../Rules/arithmetic.js";
import { newId } from "../../Rules/ids.js";
import { LIMITS } from "../../Rules/limits.js";
import { insist } from "../../Rules/Refusal.js";
import { cartFigures, withLine } from "../../Rules/selling/cart.js";
import { sumsOf } from "../../Rules/selling/pricing.js";
import { taxingOf } from "../../Rules/selling/tax.js";

const NONE = [];

/** The cart's lines of one product, oldest first. */
export const linesOfProduct = (state, productId) => state.byProduct.get(productId) ?? NONE;

/** The line that a tap or a scan adds to: the latest at the usual price, or else the latest. */
export const lineToAddTo = (lines, pack) => {
    const alike = lines.filter(line => line.pack?.id === pack?.id).reverse();
    return alike.find(line => !line.typed) ?? alike[0];
};

/** How much of a product the cart takes out of stock. A correction first puts its sale's goods back. */
export const quantityTaken = (state, productId) => {
    const qtyOf = line => (line.productId === productId ? line.qty : 0);
    return (
        sum(linesOfProduct(state, productId), qtyOf) -
        sum(state.head.correcting?.lines ?? NONE, qtyOf)
    );
};

const stateOf = (head, list) => {
    const lines = new Map(list.map(line => [line.key, line]));
    const byProduct = new Map();
    for (const line of list)
        byProduct.set(line.productId, [...linesOfProduct({ byProduct }, line.productId), line]);
    const sums = sumsOf(list, head.taxing);
    const keys = [...lines.keys()].reverse();
    return { head, lines, byProduct, keys, sums, figures: cartFigures({ head, lines, sums }) };
};

/**
 * The cart in hand, in memory and on disk. A change shows at once, and resolves when it is written.
 * `lines` and `byProduct` are Maps that are changed in place, since copying them would make each scan
 * slower than the last: subscribe to one entry, or to `keys`, newest first. An empty cart is not stored.
 */
export const openCartState = (shop, locationId, stored) => {
    const writer = cartWriter(shop);
    const { staffId } = shop.member;
    const newHead = () => ({
        ...{ id: newId(shop.now()), locationId, staffId, customerId: null },
        taxing: taxingOf(shop.business),
    });
    // A cart that someone else left open counts as parked, and waits for them.
    const inHand = stored.find(({ head }) => !head.parkedAt && head.staffId === staffId);
    const store = createStore(() => ({
        ...stateOf(inHand?.head ?? newHead(), inHand?.lines ?? []),
        parked: stored.length - (inHand ? 1 : 0),
    }));
    const { getState: get, setState: set } = store;

    const setHead = changes => {
        const { lines, keys, sums } = get();
        const head = { ...get().head, ...changes };
        const next = changes.taxing ? sumsOf([...lines.values()], head.taxing) : sums;
        set({ head, sums: next, figures: cartFigures({ head, lines, sums: next }) });
        return keys.length > 0 && writer.head(head.id, head);
    };

    if (get().head.locationId !== locationId) setHead({ locationId }).catch(() => {});

    const swap = (before, line, keys) => {
        const { head, lines, byProduct } = get();
        const { key, productId } = line ?? before;
        if (line) lines.set(key, line);
        else lines.delete(key);
        const others = linesOfProduct(get(), productId).filter(other => other !== before);
        byProduct.set(
            productId,
            line ? [...others, line].sort((a, b) => a.order - b.order) : others,
        );
        const sums = withLine(withLine(get().sums, before, -1, head.taxing), line, 1, head.taxing);
        set({ keys, sums, figures: cartFigures({ head, lines, sums }) });
        return writer.line(head.id, key, line);
    };

    return {
        store,
        setHead,
        written: writer.done,

        /** Saves a line that has a `key`, or adds one that has none. Resolves to it. */
        async put(line) {
            const { head, lines, keys } = get();
            const before = lines.get(line.key);
            insist(before || keys.length < LIMITS.lines, "tooMany", { limit: LIMITS.lines });
            if (keys.length === 0) writer.head(head.id, head);
            const order = (lines.get(keys[0])?.order ?? 0) + 1;
            const next = before ? line : { ...line, order, key: String(order) };
            await swap(before, next, before ? keys : [next.key].concat(keys));
            return next;
        },

        drop(key) {
            const { head, lines, keys } = get();
            if (!lines.has(key)) return null;
            if (keys.length === 1) writer.head(head.id, null);
            const others = keys.filter(other => other !== key);
            return swap(lines.get(key), null, others);
        },

        /** Takes another cart in hand, or a new one, and leaves what is on disk as it is. */
        take: ({ head, lines } = { head: newHead(), lines: [] }, parked = get().parked) =>
            set({ ...stateOf(head, lines), parked }),

        /** Removes the cart in hand from the disk. */
        erase() {
            const { head, keys } = get();
            for (const key of keys) writer.line(head.id, key, null);
            return keys.length > 0 && writer.head(head.id, null);
        },
    };
};
