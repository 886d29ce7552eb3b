import { IN_LIST, list } from "../../Database/connection.js";
import { stockAt } from "../../Database/stock/levels.js";
import { addDays } from "../../Rules/dates.js";
import { EXPIRING_DAYS } from "../../Rules/stock/stock.js";
import { searchProducts } from "../products/products.js";
import { shownStock } from "./productHistory.js";

/** The SQL condition for a product that is low at the location that is its parameter. */
export const IS_LOW = `(tracksStock AND
    coalesce((SELECT qty FROM levels WHERE productId = id AND locationId = ?), 0) <= reorderLevel)`;

/** Active products' batches that expire soon or have expired, earliest first. */
export const listExpiringBatches = async (shop, locationId) => {
    const last = addDays(shop.today(), EXPIRING_DAYS);
    const dated = await shop.db.all(
        `SELECT productId FROM levels CROSS JOIN products ON id = productId
        WHERE expiry <= ? AND locationId = ? AND archived = 0`,
        [last, locationId],
    );
    const stock = await stockAt(
        shop.db,
        locationId,
        dated.map(level => level.productId),
    );
    return [...stock]
        .flatMap(([productId, { batches }]) => batches.map(batch => ({ ...batch, productId })))
        .filter(batch => batch.expiry !== null && batch.expiry <= last)
        .sort((a, b) => a.expiry.localeCompare(b.expiry));
};

const expiringIds = async (shop, locationId) =>
    new Set((await listExpiringBatches(shop, locationId)).map(batch => batch.productId));

/** How many active `products` there are, and how many are `low` or `expiring` at a location. */
export const getStockAlerts = async (shop, locationId = null) => {
    const { products, low } = await shop.db.get(
        `SELECT count(*) AS products, coalesce(sum(${IS_LOW}), 0) AS low
        FROM products INDEXED BY productsToWatch WHERE archived = 0`,
        [locationId],
    );
    return { products, low, expiring: (await expiringIds(shop, locationId)).size };
};

const FILTERS = {
    low: (shop, locationId) => ({ sql: IS_LOW, params: [locationId] }),
    expiring: async (shop, locationId) => ({
        sql: `id ${IN_LIST}`,
        params: [list(await expiringIds(shop, locationId))],
    }),
};

/** A page of products with their `qty` and `batches` at a location. `filter` is low or expiring. */
export const searchInventory = async (shop, { filter, ...options }) => {
    const { locationId } = options;
    const where = await FILTERS[filter]?.(shop, locationId);
    const page = await searchProducts(shop, { ...options, tracked: true }, where);
    const stock = await stockAt(
        shop.db,
        locationId,
        page.items.map(product => product.id),
    );
    return {
        ...page,
        items: page.items.map(product => ({
            ...product,
            ...shownStock(shop, stock.get(product.id)),
        })),
    };
};
