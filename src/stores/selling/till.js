import { createStore } from "zustand/vanilla";
import { findByScan, searchProducts } from "../../Api/products/products.js";
import { sizeOf } from "../../Rules/products/packs.js";

/** A scanner leaves less than this between two keys. */
export const KEY_GAP_MS = 150;
const SEARCH_REST_MS = 200;
/** No person types this many keys at a scanner's pace. */
const SHORTEST_BURST = 6;

/** "12*cola" asks for twelve. */
const withCount = text => {
    const [, count, rest] = /^\s*([1-9]\d{0,5})\s*\*(.*)$/.exec(text) ?? [null, 1, text];
    return { count: Number(count), text: rest.trim() };
};

const FRESH = { text: "", search: "", missed: [], unpriced: [], sheet: null, editing: null };

/**
 * What one Sell screen shows around its cart, so that a key or a scan draws only the part it changes.
 *
 * Its `view` holds the search box's `text` and the `search` that the products show, the codes that
 * were `missed`, the `unpriced` goods that wait for a price, the open `sheet`, and in `editing` the key
 * of the line that is open. `tell` has the listeners `added(line)`, `ignored(code)` and `failed(error)`.
 */
export const createTill = (shop, cart, tell) => {
    const view = createStore(() => FRESH);
    const { getState: get, setState: set } = view;
    const typing = { at: 0, burstFrom: 0, timer: null };

    const ringUp = (product, pack, count) => {
        const wanted = { pack, qty: count * sizeOf({ pack }) };
        return cart.add(product, wanted).catch(error => {
            if (error.code !== "priceNeeded") throw error;
            set({ unpriced: [...get().unpriced, { product, ...wanted }] });
        });
    };

    const miss = missed =>
        set({ missed: [...get().missed.filter(({ code }) => code !== missed.code), missed] });

    const addByCode = async (code, count = 1) => {
        const product = await findByScan(shop, code);
        if (product?.archived) miss({ code, name: product.name });
        else if (product)
            await ringUp(product, product.pack, count).then(line => line && tell.added(line));
        return Boolean(product);
    };

    // Goods being bagged may pass the scanner, which must not change the total being paid.
    const unlessPaying = action => async code =>
        get().sheet === "pay" ? tell.ignored(code) : action(code).catch(tell.failed);

    /** The box is left empty for the next scan, while the products go on showing `search`. */
    const emptyBox = (search = get().search) => {
        clearTimeout(typing.timer);
        set({ text: "", search });
    };

    const addTyped = async (typed, burst) => {
        const { count, text } = withCount(typed);
        const found =
            (await addByCode(typed)) ||
            (count > 1 && (await addByCode(text, count))) ||
            (burst.length >= SHORTEST_BURST && burst !== typed && (await addByCode(burst)));
        const matches =
            !found && (await searchProducts(shop, { query: text, limit: 1 })).items.length > 0;
        const isCode = !found && /^\S+$/.test(text) && (/\d/.test(text) || !matches);
        if (isCode) miss({ code: text });
        if (!get().text) set({ search: found || (isCode && !matches) ? "" : text });
    };

    return {
        cart,
        view,
        open: sheet => set({ sheet }),
        close: () => set({ sheet: null }),
        edit: (editing = null) => set({ editing }),
        reset: () => set(FRESH),
        clearSearch: () => emptyBox(""),
        /** Takes the first of the `missed` or the `unpriced` off its list. */
        settle: list => set({ [list]: get()[list].slice(1) }),

        scan: unlessPaying(async code => (await addByCode(code)) || miss({ code })),

        tap(product, pack) {
            const { text } = get();
            if (text) emptyBox();
            return ringUp(product, pack, withCount(text).count).catch(tell.failed);
        },

        /** What may be the start of a code is searched only after a rest, as Enter often comes first. */
        type(text) {
            const now = Date.now();
            if (now - typing.at > KEY_GAP_MS) typing.burstFrom = get().text.length;
            typing.at = now;
            clearTimeout(typing.timer);
            const search = withCount(text).text;
            const mayBeCode = search.length === 1 || /^\S*\d\S*$/.test(search);
            if (mayBeCode) typing.timer = setTimeout(() => set({ search }), SEARCH_REST_MS);
            set(mayBeCode ? { text } : { text, search });
        },

        /** Adds a product only by its whole code, which may follow text that was left in the box. */
        async enter(typed) {
            const burst = typed.slice(typing.burstFrom).trim();
            typing.burstFrom = 0;
            emptyBox();
            if (typed.trim()) await unlessPaying(text => addTyped(text, burst))(typed.trim());
        },
    };
};
