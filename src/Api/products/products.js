import { stockAt } from "../../Database/stock/levels.js";
import { allRows, bodyOf, findRow } from "../../Database/rows.js";
import { searchPage, termsOf } from "../../Database/search.js";
import { scanKeys } from "../../Rules/products/barcodes.js";
import { barcodeCode, skuCode } from "../../Rules/products/codes.js";
import { paged } from "../paging.js";
import { saveRow } from "../saving.js";

/** A product's columns with its level at the location that is the query's first parameter. */
export const WITH_LEVEL =
    "body, (SELECT qty FROM levels WHERE productId = id AND locationId = ?) AS level";

export const stockedProduct = stored => ({ ...bodyOf(stored), qty: stored.level ?? 0 });

const freeSku = async ({ tx, number }) => {
    for (;;) {
        const sku = number("S");
        if (!(await tx.get("SELECT 1 FROM products WHERE skuCode = ?", [skuCode(sku)]))) return sku;
    }
};

/** Creates a product or, given `id`, edits the given fields. A blank SKU is generated. */
export const saveProduct = (shop, product) =>
    saveRow(shop, "saveProduct", product, async (tools, current, fields) => {
        const blank = !(fields.sku === undefined ? current?.sku : fields.sku?.trim());
        return { fields: blank ? { ...fields, sku: await freeSku(tools) } : fields };
    });

/** With a `locationId`, it also has its `qty` and `batches` there. */
export const getProduct = async (shop, id, locationId) => {
    const product = await findRow(shop.db, "product", id);
    if (!product || !locationId) return product;
    return { ...product, ...(await stockAt(shop.db, locationId, [id])).get(id) };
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

const productWith = async (shop, column, code, locationId = null) => {
    // Until a clash of codes is fixed, this device's own product is the one meant.
    const sql = `SELECT ${WITH_LEVEL} FROM products WHERE ${column} = ? ORDER BY base IS NULL LIMIT 1`;
    const stored = await shop.db.get(sql, [locationId, code]);
    return stored ? stockedProduct(stored) : null;
};

export const findBySku = (shop, sku, locationId) =>
    productWith(shop, "skuCode", skuCode(sku), locationId);

/** The product, archived or not, whose barcode in any form, or else whose SKU, was scanned. */
export const findByScan = async (shop, scan, locationId) => {
    for (const key of scanKeys(scan)) {
        const product = await productWith(shop, "barcodeCode", barcodeCode(key), locationId);
        if (product) return product;
    }
    return findBySku(shop, scan, locationId);
};

export const saveCategory = (shop, category) => saveRow(shop, "saveCategory", category);

export const listCategories = async shop =>
    (await allRows(shop.db, "category"))
        .filter(category => !category.archived)
        .sort((a, b) => a.name.localeCompare(b.name));
