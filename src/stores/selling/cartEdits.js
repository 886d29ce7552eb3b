import { sizeOf } from "../../Rules/products/packs.js";
import * as f from "../../Rules/fields.js";
import { newId } from "../../Rules/ids.js";
import { LIMITS } from "../../Rules/limits.js";
import { checkChosenDate } from "../../Rules/records/time.js";
import { insist } from "../../Rules/Refusal.js";
import { changeLine, checkDiscount, lineOf } from "../../Rules/selling/cart.js";
import { amountLine } from "../../Rules/selling/lines.js";
import { levelOf } from "../../Rules/selling/prices.js";
import { taxingOf } from "../../Rules/selling/tax.js";
import { linesOfProduct, lineToAddTo } from "./cartState.js";

/** What belongs to one sale, and must not be left in an emptied cart for the next customer. */
const NO_EXTRAS = { discount: 0, percent: null, note: null, payment: null };

/** The cart's actions that need nothing from the database, and so take effect at once. */
export const cartEdits = (shop, { store, setHead, put, drop, take, erase }) => {
    const get = store.getState;

    /** A cart opens with its first line: it then gets its id, and the tax that the business has. */
    const ringUp = line => {
        const { head, keys } = get();
        if (keys.length === 0 && !head.correcting)
            setHead({ id: newId(shop.now()), taxing: taxingOf(shop.business, head.customer) });
        return put(line);
    };

    const edits = {
        /** Adds one unit or `pack`, or `qty`, to a line like it, or with `apart` to a new one. */
        add(product, { pack, qty = sizeOf({ pack }), unitPrice, apart, ...changes } = {}) {
            const fresh = lineOf(product, pack, levelOf(shop.business, get().head.customer));
            const typed = unitPrice !== undefined;
            insist(typed || fresh.listPrice > 0, "priceNeeded", product, "unitPrice");
            const lines = apart ? [] : linesOfProduct(get(), product.id);
            const alike = lines.filter(
                one => !one.worth && (!typed || one.unitPrice === unitPrice),
            );
            const line = lineToAddTo(alike, pack) ?? fresh;
            const price = typed && { unitPrice, typed };
            return ringUp(changeLine(line, { qty: line.qty + qty, ...price, ...changes }));
        },

        addAmount({ name, amount, discount = 0 }) {
            insist(Number.isInteger(amount), "required", {}, "unitPrice");
            return ringUp(
                changeLine(amountLine({ name: f.parse(f.name, name), amount }), { discount }),
            );
        },

        change(key, changes) {
            const line = get().lines.get(key);
            if (!line) return null;
            const { unitPrice, listPrice } = { ...line, ...changes };
            const isSame = unitPrice === line.unitPrice && listPrice === line.listPrice;
            const typed = isSame ? line.typed : Boolean(line.productId) && unitPrice !== listPrice;
            return put(changeLine(line, { ...changes, typed }, get().head.taxing));
        },

        /** Adds or takes off so many of the line's units or packs. */
        step(key, count) {
            const line = get().lines.get(key);
            const qty = line && line.qty + count * sizeOf(line);
            return qty > 0 ? edits.change(key, { qty }) : edits.remove(key);
        },

        remove(key) {
            const removed = drop(key);
            if (get().keys.length === 0 && !get().head.correcting) setHead(NO_EXTRAS);
            return removed;
        },

        /** The `discount` or `percent` off the whole sale, its `note` and its earlier `date`. */
        setExtras({ discount = 0, percent = null, note = null, date = null }) {
            const { sums } = get();
            checkDiscount(
                { discount, percent },
                sums.subtotal - sums.discount,
                "saleDiscountTooLarge",
            );
            insist(!(note?.length > LIMITS.text), "tooLong", { limit: LIMITS.text }, "note");
            const earlier = date && date !== shop.today() ? date : null;
            if (earlier) checkChosenDate(shop, f.parse(f.date, earlier), shop.today());
            return setHead({ discount, percent, note: note?.trim() || null, date: earlier });
        },

        /** Keeps how the cart with this `id` is being paid, for when Payment is opened again. */
        setPayment: (id, payment) => id === get().head.id && setHead({ payment }),

        clear() {
            const erased = erase();
            take();
            return erased;
        },

        park() {
            const { keys, parked } = get();
            const saved = setHead({ parkedAt: shop.now() });
            take(undefined, parked + (keys.length > 0 ? 1 : 0));
            return saved;
        },
    };
    return edits;
};
