import { codeOwner, WITH_CODE } from "../../Database/products/codes.js";
import { stockAt } from "../../Database/stock/levels.js";
import { allRows, bodyOf, findRow } from "../../Database/rows.js";
import { searchPage, termsOf } from "../../Database/search.js";
import { barcodeOfScan } from "../../Rules/products/barcodes.js";
import { codeKey, codesOf, keysOfScan } from "../../Rules/products/codes.js";
import { mustFind } from "../act.js";
import { paged } from "../paging.js";
import { saveRow } from "../saving.js";

/** A product's columns with its level at the location that is the query's first parameter. */
export const WITH_LEVEL =
    "body, (SELECT qty FROM levels WHERE productId = id AND locationId = ?) AS level";

export const stockedProduct = stored => ({ ...bodyOf(stored), qty: stored.level ?? 0 });

const freeSku = async ({ tx, number }) => {
    for (;;) {
        const sku = number("S");
        if (!(await codeOwner(tx, codeKey(sku)))) return sku;
    }
};

/** Creates a product or, given `id`, edits the given fields. A blank SKU is generated. */
export const saveProduct = (shop, product) =>
    saveRow(shop, "saveProduct", product, async (tools, current, fields) => {
        const blank = !(fields.sku === undefined ? current?.sku : fields.sku?.trim());
        return { fields: blank ? { ...fields, sku: await freeSku(tools) } : fields };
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

/** With a `locationId`, it also has its `qty`, `batches` and unit `cost` there. */
export const getProduct = async (shop, id, locationId) => {
    const product = await findRow(shop.db, "product", id);
    if (!product || !locationId) return product;
    const stock = (await stockAt(shop.db, locationId, [id])).get(id);
    return { ...product, ...stock, cost: stock.unitCost ?? product.cost };
};

/** `where` narrows it further, as SQL with its parameters. */
export const searchProducts = (shop, options = {}, where = { sql: "1", params: [] }) => {
    const { query, categoryId, archived, locationId = null } = options;
    const search = {
        table: "products",
        index: "productSearch",
        columns: WITH_LEVEL,
        where: `archived = ? ${categoryId ? "AND categoryId = ?" : ""} AND ${where.sql}`,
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
