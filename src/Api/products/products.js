import { WITH_CODE } from "../../Database/products/codes.js";
import { stockAt } from "../../Database/stock/levels.js";
import { allRows, bodyOf, findRow } from "../../Database/rows.js";
import { searchPage, termsOf } from "../../Database/search.js";
import { barcodeOfScan } from "../../Rules/products/barcodes.js";
import { codeKey, codesOf, keysOfScan } from "../../Rules/products/codes.js";
import { insist } from "../../Rules/Refusal.js";
import { mustFind, need } from "../act.js";
import { paged } from "../paging.js";
import { saveRow } from "../saving.js";
import { freeSkus } from "./skus.js";

/** A product's columns with its level at the location that is the query's first parameter. */
export const WITH_LEVEL =
    "body, (SELECT qty FROM levels WHERE productId = id AND locationId = ?) AS level";

export const stockedProduct = stored => ({ ...bodyOf(stored), qty: stored.level ?? 0 });

/** Whether a cost differs from the unit cost at any of this member's locations. */
const isNewCost = async (shop, tx, id, cost) => {
    for (const location of shop.locations) {
        if ((await stockAt(tx, location.id, [id])).get(id).unitCost !== cost) return true;
    }
    return false;
};

/**
 * Creates a product or, given `id`, edits the given fields. A blank SKU is generated. A `cost` sets
 * the unit cost from now on, and a new product may start with `stock`: `{ locationId, qty, expiry }`.
 */
export const saveProduct = (shop, { cost, stock, ...product }) =>
    saveRow(shop, "saveProduct", product, async (tools, current, given) => {
        const fields = { ...given };
        if (!(given.sku === undefined ? current?.sku : given.sku?.trim())) {
            [fields.sku] = await freeSkus(tools, 1);
        }
        const isCosted = current
            ? cost !== undefined && (await isNewCost(shop, tools.tx, current.id, cost))
            : cost;
        const isStocked = stock && !current && given.tracksStock !== false;
        if (isStocked && given.tracksExpiry) insist(stock.expiry, "required", {}, "expiry");
        const extra = { ...(isCosted && { cost }), ...(isStocked && { stock: [stock] }) };
        return { fields, extra: isCosted || isStocked ? extra : undefined };
    });

/** Gives a scanned code to a product's unit, or to one of its packs in place of the pack's own. */
export const addBarcode = async (shop, id, scan, packId = null) => {
    const { barcode, barcodes, packs } = await mustFind(shop.db, "product", id);
    const code = barcodeOfScan(scan);
    if (!packId) {
        const further = [...new Set([...barcodes, code])];
        return saveProduct(shop, { id, ...(barcode ? { barcodes: further } : { barcode: code }) });
    }
    const recoded = packs.map(pack => (pack.id === packId ? { ...pack, barcode: code } : pack));
    return saveProduct(shop, { id, packs: recoded });
};

/**
 * With a `locationId`, it also has its `qty` and `batches` there and, for those who see costs, its
 * `value` and unit `cost`.
 */
export const getProduct = async (shop, id, locationId) => {
    const product = await findRow(shop.db, "product", id);
    if (!product || !locationId) return product;
    const stock = (await stockAt(shop.db, locationId, [id])).get(id);
    const { qty, batches, unitCost } = stock;
    return { ...product, qty, batches, ...(shop.can("seeCosts") && { ...stock, cost: unitCost }) };
};

/** A product's `qty` and `value` over all the locations that this device knows. */
export const stockHeld = (shop, id) => {
    need(shop, "seeCosts");
    const sql = "SELECT total(qty) AS qty, total(value) AS value FROM levels WHERE productId = ?";
    return shop.db.get(sql, [id]);
};

/** The products with their `qty` and unit `cost` at a location, for those who see costs. */
export const withCosts = async (shop, products, locationId) => {
    if (!locationId || !shop.can("seeCosts")) return products;
    const stock = await stockAt(
        shop.db,
        locationId,
        products.map(({ id }) => id),
    );
    return products.map(product => ({
        ...product,
        qty: stock.get(product.id).qty,
        cost: stock.get(product.id).unitCost,
    }));
};

/** `tracked` leaves out what tracks no stock. `where` narrows it further, as SQL with its parameters. */
export const searchProducts = (shop, options = {}, where = { sql: "1", params: [] }) => {
    const { query, categoryId, archived, tracked, locationId = null } = options;
    const search = {
        table: "products",
        index: "productSearch",
        columns: WITH_LEVEL,
        where: `archived = ? ${categoryId ? "AND categoryId = ?" : ""} ${tracked ? "AND tracksStock = 1" : ""}
            AND ${where.sql}`,
        params: [
            locationId,
            archived ? 1 : 0,
            ...(categoryId ? [categoryId] : []),
            ...where.params,
        ],
        terms: termsOf(query),
    };
    return paged(options, page => searchPage(shop.db, search, page), stockedProduct);
};

/** Like `searchProducts`, with each product's unit `cost`. */
export const listProducts = async (shop, options) => {
    const page = await searchProducts(shop, options);
    return { ...page, items: await withCosts(shop, page.items, options.locationId) };
};

// Until a clash of codes is fixed, this device's own product is the one meant.
const BY_CODE = `SELECT ${WITH_LEVEL} FROM products WHERE ${WITH_CODE} ORDER BY base IS NULL`;

const productsWith = async (shop, key, locationId = null) =>
    (await shop.db.all(BY_CODE, [locationId, key])).map(stockedProduct);

export const findBySku = async (shop, sku, locationId) =>
    (await productsWith(shop, codeKey(sku), locationId)).find(
        product => product.sku.toLowerCase() === sku.trim().toLowerCase(),
    ) ?? null;

/**
 * The product, archived or not, that has the whole of a scan as its SKU or as a barcode in any form.
 * Its `pack` is the one whose barcode that is, or null.
 */
export const findByScan = async (shop, scan, locationId) => {
    for (const key of keysOfScan(scan)) {
        const found = (await productsWith(shop, key, locationId)).map(product => ({
            product,
            ...codesOf(product).find(code => code.key === key),
        }));
        // Older data may hold a barcode that is another product's SKU, and the barcode wins.
        const best = found.find(({ field }) => field !== "sku") ?? found[0];
        if (best) return { ...best.product, pack: best.pack ?? null };
    }
    return null;
};

export const saveCategory = (shop, category) => saveRow(shop, "saveCategory", category);

export const listCategories = async shop =>
    (await allRows(shop.db, "category"))
        .filter(category => !category.archived)
        .sort((a, b) => a.name.localeCompare(b.name));
