import { fold } from "../../../Rules/search.js";
import { flagOf } from "../cells.js";
import { headingWords, keepBest, question } from "../headings.js";
import { appOf, bracketed, loyverseFields, rateIn, recogniseIn } from "./apps.js";
import { recognise } from "./headings.js";

// Besides its field, a column may belong to a `shop`, a price level (`levelId`) or a pack (`slot`).

const BY_SHOP = ["price", "stock", "reorderLevel"];
const OF_PACKS = ["packName", "packSize", "packPrice", "packBarcode"];

export const REPEATABLE = ["variant", "barcode", "category", "taxColumn", ...BY_SHOP, ...OF_PACKS];

/** The heading without `name` at its end or start, or null if it is not there. */
const without = (heading, name) => {
    const [whole, part] = [fold(heading).replace(/[\])]$/, ""), fold(name).replace(/[\])]$/, "")];
    if (whole.endsWith(part)) return whole.slice(0, -part.length);
    return whole.startsWith(`${part} `) ? whole.slice(part.length) : null;
};

const describe = (column, { app, shops, levels }) => {
    const { heading, example } = column;
    const rate = rateIn(heading);
    const isTax = rate !== undefined && !/^modif/i.test(heading);
    if (isTax && (example === "" || (!/\d/.test(example) && flagOf(example) !== undefined))) {
        return { field: "taxColumn" };
    }
    for (const { id, name } of levels) {
        const rest = without(heading, name);
        const match = recognise(rest === "" ? "price" : rest);
        if (["price", "packPrice"].includes(match?.field) && !shops.includes(name)) {
            return { ...match, levelId: id };
        }
    }
    for (const shop of shops) {
        const match = recognise(without(heading, shop));
        if (BY_SHOP.includes(match?.field)) return { ...match, shop };
    }
    const match = recogniseIn(app, heading) ?? recognise(heading);
    // "Price" is the better name beside "Price (Trade)".
    return match && heading.endsWith(")") ? { ...match, rank: match.rank + 0.5 } : match;
};

const shopsIn = (columns, { business, locations }) => {
    const stocks = columns.filter(({ heading }) => recognise(heading)?.field === "stock");
    const named = ({ heading }) =>
        bracketed(heading) ??
        /^(?:current quantity|in stock|(?:stock|qty|quantity) ?[-–:@]) ?([^(].*)$/i
            .exec(heading)?.[1]
            .trim();
    // "Stock (pcs)" names no shop, but "Stock (Main)" beside "Stock (Market)" does.
    const inRound = stocks.map(({ heading }) => /\((.+)\)$/.exec(heading)?.[1]).filter(Boolean);
    const own = [...locations, business].map(({ name }) => name);
    const all = [...columns.map(named), ...(inRound.length > 1 ? inRound : []), ...own];
    return [...new Set(all.filter(name => name && name[0] !== "("))].sort(
        (a, b) => b.length - a.length,
    );
};

/** Columns that would give the same detail. */
const groupOf = ({ field, shop, levelId, slot }) => JSON.stringify([field, shop, levelId, slot]);

/** Keeps the best named column for each detail. Where equals could be the price, it asks. */
const settle = (described, choices) => {
    const prices = described.filter(one => one.field === "price" && !one.shop && !one.levelId);
    const rivals = prices.filter(({ rank }) => prices.every(other => !(other.rank < rank)));
    const options = rivals.map(({ at, heading }) => ({ value: at, label: heading }));
    const asked =
        rivals.length > 1 &&
        question(choices, { key: "column", code: "importAskPriceColumn", options });
    const isPacked = ({ slot }) =>
        described.some(one => one.slot === slot && ["packName", "packPrice"].includes(one.field));

    const isBeaten = column => {
        const { field, rank, at } = column;
        if (asked && prices.includes(column)) return at !== asked.answer;
        // By itself, "Pack size" describes the product, as in "500 ml".
        if (OF_PACKS.includes(field) && !isPacked(column)) return true;
        if (["barcode", "category", "taxColumn"].includes(field)) return false;
        // A total beside each shop's own stock would count it twice.
        if (
            field === "stock" &&
            !column.shop &&
            described.some(one => one.field === field && one.shop)
        )
            return true;
        const isBetter = other =>
            other.rank < rank || (other.rank === rank && other.at < at && field !== "variant");
        return described.some(other => groupOf(other) === groupOf(column) && isBetter(other));
    };
    const kept = described.map(column =>
        column.field && isBeaten(column) ? { ...column, field: null } : column,
    );
    return { columns: keepBest(kept, REPEATABLE), questions: asked ? [asked] : [] };
};

/**
 * Asks which location each shop's columns are for. It suggests the location of the same name, and
 * gives those that are left, in order, to the shops with the most stock figures.
 */
const placeShops = (columns, { locations, locationId, choices }, body) => {
    const stocks = columns.filter(({ field }) => field === "stock");
    const filled = shop => {
        const { at } = stocks.find(column => column.shop === shop);
        return body.filter(({ cells }) => /[1-9]/.test(cells[at] ?? "")).length;
    };
    const shops = [...new Set(stocks.map(({ shop }) => shop))];
    const namesake = shop => locations.find(({ name }) => shop && fold(name) === fold(shop));
    const free = locations.filter(location => !shops.some(shop => namesake(shop) === location));
    if (shops.length === 1) free.sort((a, b) => (b.id === locationId) - (a.id === locationId));
    const others = shops.filter(shop => !namesake(shop));
    const fullest = [...others].sort((a, b) => filled(b) - filled(a)).slice(0, free.length);
    const placed = others.filter(shop => fullest.includes(shop));

    const asked = shops.map(shop =>
        question(choices, {
            key: `shop ${shop ?? ""}`,
            code: shop ? "importAskShop" : "importAskLocation",
            params: { shop },
            options: [
                ...locations.map(({ id, name }) => ({ value: id, label: name })),
                { value: "none", word: "noLocation" },
            ],
            suggested: (namesake(shop) ?? free[placed.indexOf(shop)])?.id ?? "none",
        }),
    );
    const placeOf = ({ shop }) =>
        locations.find(({ id }) => id === asked[shops.indexOf(shop)]?.answer)?.id;
    return {
        columns: columns.map(column =>
            BY_SHOP.includes(column.field) ? { ...column, locationId: placeOf(column) } : column,
        ),
        questions: shops.length > 1 || locations.length > 1 ? asked : [],
    };
};

/** Lays the user's own choice over the columns. A question stays open while it gives no price. */
const withChosen = (settled, chosen) => {
    if (!chosen) return settled;
    const questions = chosen.includes("price") ? [] : settled.questions;
    const fieldAt = at => (at === questions[0]?.answer ? "price" : (chosen[at] ?? null));
    return { questions, columns: settled.columns.map(one => ({ ...one, field: fieldAt(one.at) })) };
};

export const arrange = (plainColumns, job, body) => {
    const { choices, business } = job;
    const byPlace = loyverseFields(plainColumns);
    const app = byPlace ? "loyverse" : appOf(plainColumns);
    const levels = byPlace ? [] : (business.priceLevels ?? []);
    const context = { app, levels, shops: shopsIn(plainColumns, job) };
    const described = plainColumns.map(column => {
        const { at, heading } = column;
        const found = describe(column, context);
        const field =
            byPlace && (byPlace[at] ?? (found?.field === "taxColumn" ? "taxColumn" : null));
        const slot = /^\w+ (\d+) /.exec(headingWords(heading))?.[1] ?? "1";
        const own = { ...column, ...(byPlace ? { field, shop: bracketed(heading) } : found) };
        return { ...own, rate: rateIn(heading), slot: OF_PACKS.includes(own.field) ? slot : "1" };
    });
    const settled = withChosen(settle(described, choices), choices.columns);
    const { columns, questions } = placeShops(settled.columns, job, body);
    return { app, columns, questions: [...settled.questions, ...questions] };
};
