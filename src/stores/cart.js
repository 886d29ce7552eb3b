import { createStore } from "zustand/vanilla";
import * as carts from "../Api/selling/carts.js";
import { getDocument } from "../Api/documents.js";
import { sell } from "../Api/selling/selling.js";
import { changeLine, lineOf, NO_SUMS, ONE, withLine } from "../Rules/selling/cart.js";
import { newId } from "../Rules/ids.js";
import { LIMITS } from "../Rules/limits.js";
import { insist } from "../Rules/Refusal.js";
import { priceSums } from "../Rules/selling/pricing.js";
import { taxingOf } from "../Rules/selling/tax.js";

export const figuresOf = ({ sums, head }) => priceSums(sums, head.taxing);

/**
 * The cart of one open shop. A change shows at once and is then written to the drafts; each action
 * resolves when it is on disk. `lines` is a Map that is changed in place, since copying it would
 * make each scan slower than the last: subscribe to one line, or to `ids`, newest first.
 */
export const openCart = async shop => {
    const newHead = () => ({
        id: newId(shop.now()),
        customerId: null,
        taxing: taxingOf(shop.business),
    });
    const stateOf = ({ head, lines } = { head: newHead(), lines: [] }) => ({
        head,
        lines: new Map(lines.map(line => [line.productId, line])),
        ids: lines.map(line => line.productId).reverse(),
        sums: lines.reduce((sums, line) => withLine(sums, line, 1, head.taxing), NO_SUMS),
    });
    const stored = await carts.listCarts(shop);
    const store = createStore(() => ({
        ...stateOf(stored.find(({ head }) => !head.parkedAt)),
        parked: stored.filter(({ head }) => head.parkedAt).length,
    }));
    const { getState: get, setState: set } = store;
    let selling = null;

    const setHead = changes => {
        set({ head: { ...get().head, ...changes } });
        return carts.saveCartHead(shop, get().head);
    };

    const put = line => {
        const { head, lines, ids, sums } = get();
        const before = lines.get(line.productId);
        insist(before || ids.length < LIMITS.lines, "tooMany", { limit: LIMITS.lines });
        const opened = ids.length === 0 && setHead({ taxing: taxingOf(shop.business) });
        const next = { ...line, order: before?.order ?? (lines.get(ids[0])?.order ?? 0) + 1 };
        lines.set(line.productId, next);
        set({
            ids: before ? ids : [line.productId].concat(ids),
            sums: withLine(withLine(sums, before, -1, head.taxing), next, 1, get().head.taxing),
        });
        return Promise.all([opened, carts.saveCartLine(shop, head.id, next)]);
    };

    const actions = {
        add(product, qty = ONE) {
            const line = get().lines.get(product.id) ?? lineOf(product);
            return put(changeLine(line, { qty: line.qty + qty }));
        },

        change(productId, changes) {
            const line = get().lines.get(productId);
            return line && put(changeLine(line, changes));
        },

        step(productId, by) {
            const qty = (get().lines.get(productId)?.qty ?? 0) + by;
            return qty > 0 ? actions.change(productId, { qty }) : actions.remove(productId);
        },

        remove(productId) {
            const { head, lines, ids, sums } = get();
            const line = lines.get(productId);
            lines.delete(productId);
            set({
                ids: ids.filter(id => id !== productId),
                sums: withLine(sums, line, -1, head.taxing),
            });
            return carts.removeCartLine(shop, head.id, productId);
        },

        setCustomer: customerId => setHead({ customerId }),

        /** Takes up today's tax and the prices of `products`, by id. A typed price stays. */
        reprice: products =>
            Promise.all([
                setHead({ taxing: taxingOf(shop.business) }),
                ...[...get().lines.values()].map(line => {
                    const { price = line.listPrice, taxable = line.taxable } =
                        products[line.productId] ?? {};
                    const unitPrice = line.unitPrice === line.listPrice ? price : line.unitPrice;
                    return put(changeLine(line, { unitPrice, listPrice: price, taxable }));
                }),
            ]),

        clear() {
            const { id } = get().head;
            set(stateOf());
            return carts.removeCart(shop.db, id);
        },

        park() {
            const { head, ids, parked } = get();
            if (ids.length === 0) return actions.clear();
            set({ ...stateOf(), parked: parked + 1 });
            return carts.saveCartHead(shop, { ...head, parkedAt: shop.now() });
        },

        /** The cart in hand is parked in its place. */
        async resume(id) {
            const cart = (await carts.listCarts(shop)).find(({ head }) => head.id === id);
            if (!cart?.head.parkedAt || get().head.id === id) return;
            const parking = actions.park();
            set({ ...stateOf(cart), parked: get().parked - 1 });
            await Promise.all([parking, setHead({ parkedAt: null })]);
        },

        /** Starts a cart from a past sale at today's prices. Returns the names no longer sold. */
        async sellAgain(saleId, locationId) {
            const sale = await getDocument(shop, saleId);
            insist(sale?.lines, "notFound");
            const ids = sale.lines.map(line => line.productId);
            const products = await carts.getCartProducts(shop, ids, locationId);
            const onSale = ({ productId }) => products[productId] && !products[productId].archived;
            await Promise.all([
                actions.park(),
                setHead({ customerId: sale.contactId ?? null }),
                ...sale.lines
                    .filter(onSale)
                    .map(line => actions.add(products[line.productId], line.qty)),
            ]);
            return sale.lines.filter(line => !onSale(line)).map(line => line.name);
        },
    };

    // What is scanned while a sale is being written belongs to the next cart.
    const afterSale =
        action =>
        async (...args) => {
            if (selling) await selling.catch(() => {});
            return action(...args);
        };

    const record = async ({ locationId, tenders, onSold }) => {
        const { head, lines } = get();
        const cart = { ...head, locationId, tenders, lines: [...lines.values()] };
        const sale = await sell(shop, cart, tx => carts.removeCart(tx, head.id));
        set(stateOf());
        // In the same step, so that the till is not first drawn with an empty cart.
        onSold?.(sale);
        return sale;
    };

    return {
        ...Object.fromEntries(
            Object.entries(actions).map(([name, action]) => [name, afterSale(action)]),
        ),
        store,
        checkOut: payment => (selling ??= record(payment).finally(() => (selling = null))),
    };
};
