import { findBySku } from "../../src/Api/products/products.js";
import { parseQuantity } from "../../src/Rules/numbers.js";

// What the steps share.

/** Reads a quantity or a rate as its field would, so that a fourth decimal is refused. */
export const thousandths = value =>
    value === undefined ? undefined : parseQuantity(value, { locale: "en-US" });

export const REASON = "Scenario";

export const goods = async ({ shop }, { sku, qty = 1 }) => ({
    productId: (await findBySku(shop, sku))?.id,
    qty: thousandths(qty),
});

export const pick = (object, keys) =>
    Object.fromEntries(keys.map(key => [key, object?.[key] ?? null]));

export const everyPage = async (search, shop, options) => {
    const all = [];
    for (let offset = 0; offset !== null;) {
        const page = await search(shop, { ...options, offset });
        all.push(...page.items);
        offset = page.next;
    }
    return all;
};

export const filterOf = ({ locationId }, { from, to, location }) => ({
    from,
    to,
    locationId: location && locationId,
});

const idNamed = (options = [], name) => options.find(option => option.name === name)?.id;

export const methodId = (shop, name) => idNamed(shop.business.methods, name) ?? name;

export const levelId = (shop, name) => name && idNamed(shop.business.priceLevels, name);

export const tendersOf = (shop, pay = {}) =>
    Object.fromEntries(Object.entries(pay).map(([name, amount]) => [methodId(shop, name), amount]));
