import { amountOf, sum } from "../../../Rules/arithmetic.js";
import { codeKey } from "../../../Rules/products/codes.js";
import { productDefaults } from "../../../Rules/products/product.js";
import { becomesActive } from "../../../Rules/records/parts.js";
import { Refusal } from "../../../Rules/Refusal.js";
import { nameKey } from "../../../Rules/search.js";
import { inRuns } from "../../reading/table.js";
import { reason } from "../cells.js";
import { freeId, importedId } from "../ids.js";
import { createCatalogue } from "./catalogue.js";
import { patchFor } from "./patch.js";

const PICKS = ["skip", "add"];

/** Gives each category's name an id, and remembers the names by id. */
const createCategories = (existing, business) => {
    const active = existing.filter(category => !category.archived);
    const ids = new Map(active.map(({ id, name }) => [nameKey(name), id]));
    const names = new Map(active.map(({ id, name }) => [id, name]));
    const idOf = name => {
        const key = nameKey(name);
        if (!ids.has(key)) ids.set(key, importedId(business, "category", key));
        if (!names.has(ids.get(key))) names.set(ids.get(key), name);
        return ids.get(key);
    };
    return { idOf, names };
};

const hasOtherFigures = ({ product: { cost }, stock }, known) =>
    (cost > 0 && cost !== known.cost) ||
    (stock.length > 0 && sum(stock, ({ qty }) => qty) !== known.qty);

/**
 * The verdict on a row for a product that an earlier row stands for. With another expiry date it is a
 * further batch. Null if only its name says that it is that product, and its figures say otherwise.
 */
const repeatOf = (first, entry) => {
    const saying = (status, code) => ({ status, notes: [reason(code, { line: first.line })] });
    const isBatch = ({ locationId, expiry }) =>
        expiry &&
        !first.batches.some(one => one.locationId === locationId && one.expiry === expiry);
    if (entry.stock.length > 0 && entry.stock.every(isBatch)) {
        first.batches.push(...entry.stock);
        return saying("existing", "importFurtherBatch");
    }
    const figures = ({ product, stock }) => JSON.stringify([product.price, product.cost, stock]);
    if (figures(first) === figures(entry)) return saying("existing", "importRepeated");
    const { sku, barcodes } = entry.product;
    return sku || barcodes.length > 0 ? saying("faulty", "importRepeatedProduct") : null;
};

/** What an entry changes on its holder's product, and `notes` on whatever of it is left out. */
const changesOf = (entry, { holder, sku }, { catalogue, categories }) => {
    const { category, ...fields } = entry.product;
    const known = holder.product;
    const notes = [...entry.notes];
    const note = (code, params) => void notes.push(reason(code, params));
    if (fields.sku && !sku) note("importSkuTaken", { code: fields.sku });
    fields.sku = sku;
    fields.categoryId = category && categories.idOf(category);
    if (known?.hasMoved) {
        fields.cost = undefined;
        if (hasOtherFigures(entry, known)) note("importHasMoved");
    }
    if (fields.tracksStock === false && known?.isHeld) {
        fields.tracksStock = undefined;
        note("importStillTracked");
    }
    const mayUse = code =>
        catalogue.isFreeFor(holder, code, sku) || note("importBarcodeTaken", { code });
    return { patch: patchFor(known ?? productDefaults, fields, mayUse), notes };
};

/**
 * Gives each entry its `status` and, if it changes anything, the `write` that the operation takes.
 * `existing` is `{ products, categories, room }`. A product says whether it `hasMoved` and whether
 * any `isHeld`, and `room` is how many more the plan takes.
 */
export function* match({ entries, app }, { existing, others, choices, business }) {
    const catalogue = yield* createCatalogue(existing.products, entries, others);
    const categories = createCategories(existing.categories, business);
    const idOf = (key, line) => importedId(business, "product", key, line);
    let { room } = existing;

    /** Why a row that would add a product is to be checked, if it is. Another app's rows are all distinct. */
    const doubtOf = (id, namesake) => {
        const earlier = catalogue.withId(id)?.product;
        if (earlier) return { note: reason("importRenamed", { name: earlier.name }), pick: "skip" };
        return (
            namesake && {
                note: reason("importNamesake", { line: namesake.line }),
                pick: app ? "add" : "skip",
            }
        );
    };

    const judge = entry => {
        // With no code, a row's id follows from its name, and from its line too if it is a namesake.
        const idByName = line => idOf(nameKey(entry.name), line);
        const found = catalogue.find(entry.product, () => [idByName(entry.line), idByName()]);
        const first = found.holder?.row;
        const repeat = first && repeatOf(first, entry);
        if (repeat) return repeat;
        const holder = (!first && found.holder) || {};
        const known = holder.product;
        const { patch, notes } = changesOf(
            entry,
            { holder, sku: found.sku },
            { catalogue, categories },
        );
        const next = Object.assign({}, known ?? productDefaults, patch);
        const verdict = { known, notes, status: known ? "changed" : "new" };
        if (!known) {
            const code = next.sku ?? next.barcode;
            const id = code ? idOf(codeKey(code)) : idByName(first && entry.line);
            const doubt = doubtOf(id, first);
            if (doubt) {
                const pick = PICKS.find(one => one === choices.picks?.[entry.line]) ?? doubt.pick;
                Object.assign(verdict, {
                    status: "check",
                    picks: PICKS,
                    pick,
                    notes: [doubt.note, ...notes],
                });
                if (pick === "skip") return verdict;
            }
            next.id = freeId(business, id, catalogue.withId);
        }

        // Further batches join this list, and so the write.
        const batches = [...entry.stock];
        catalogue.claim(holder, Object.assign({ batches }, entry), next);
        const stock = known?.hasMoved || !next.tracksStock ? [] : batches;
        if (Object.keys(patch).length + stock.length === 0)
            return { ...verdict, status: "existing" };
        if (becomesActive(next, known) && (room -= 1) < 0)
            return { known, status: "noRoom", notes: [] };
        const write = { id: next.id, isNew: !known, patch, stock };
        return Object.assign(verdict, { cost: next.cost ?? 0, write });
    };

    const rowOf = entry => {
        try {
            return entry.status ? entry : Object.assign({}, entry, judge(entry));
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            return { ...entry, status: "faulty", notes: [error.toJSON()] };
        }
    };
    const rows = [];
    for (const run of inRuns(entries)) {
        rows.push(...run.map(rowOf));
        yield;
    }
    const valueOf = ({ write, cost }) =>
        write ? sum(write.stock, ({ qty }) => amountOf(qty, cost)) : 0;
    return {
        rows,
        stockValue: sum(rows, valueOf),
        categories: categories.names,
        skus: catalogue.skus,
        room: existing.room,
    };
}
