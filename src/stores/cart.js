import { listCarts, removeCart } from "../Api/selling/carts.js";
import { sell } from "../Api/selling/selling.js";
import { cartEdits } from "./selling/cartEdits.js";
import { cartLookUps } from "./selling/cartLookUps.js";
import { openCartState } from "./selling/cartState.js";

const wrapEach = (actions, wrap) =>
    Object.fromEntries(Object.entries(actions).map(([name, action]) => [name, wrap(action)]));

/** The till's cart at one location. Each action resolves when its change is on disk. */
export const openCart = async (shop, locationId) => {
    const state = openCartState(shop, locationId, await listCarts(shop, locationId));
    const edits = cartEdits(shop, state);
    let busy = null;
    let selling = null;

    // Actions wait for a look-up or a sale that is under way. So a line is priced for the customer
    // just chosen, and what is scanned while a sale is being written belongs to the next cart.
    const inTurn =
        action =>
        async (...args) => {
            while (busy) await busy.catch(() => {});
            return action(...args);
        };
    const holdingOthers = action =>
        inTurn((...args) => (busy = action(...args).finally(() => (busy = null))));

    const record = holdingOthers(async ({ onSold, ...payment }) => {
        await state.written();
        const { head, lines, keys, figures } = state.store.getState();
        const { id, customerId, taxing, note, date, correcting } = head;
        const sale = await sell(
            shop,
            {
                ...{ id, customerId, taxing, note, date, ...payment },
                locationId: correcting?.locationId ?? locationId,
                corrects: correcting?.id,
                lines: [...lines.values()],
                discount: figures.saleDiscount,
            },
            tx => removeCart(tx, id, keys),
        );
        // The receipt is drawn before the emptied till is.
        try {
            await onSold?.(sale);
        } finally {
            state.take();
        }
        return sale;
    });

    return {
        store: state.store,
        locationId,
        ...wrapEach(edits, inTurn),
        ...wrapEach(cartLookUps(shop, state, edits, locationId), holdingOthers),
        /** Takes the `tenders`, `references` and `toDebt` that `sell` does. */
        checkOut: payment => (selling ??= record(payment).finally(() => (selling = null))),
    };
};

const opened = new WeakMap();

/** The cart of whoever is at the counter. Sell can be in the stack twice, and both must share it. */
export const cartAt = (shop, locationId) => {
    const { personId } = shop;
    if (opened.get(shop)?.personId !== personId) opened.set(shop, { personId, carts: new Map() });
    const { carts } = opened.get(shop);
    if (!carts.has(locationId)) {
        carts.set(locationId, openCart(shop, locationId));
        carts.get(locationId).catch(() => carts.delete(locationId));
    }
    return carts.get(locationId);
};
