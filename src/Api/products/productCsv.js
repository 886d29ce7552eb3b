import { findRows } from "../../Database/rows.js";
import { productColumns } from "../../Files/productSheet.js";
import { cellNumbers, CSV_START, csvLines } from "../../Files/spreadsheet.js";
import { levelsInUse } from "../../Rules/products/product.js";
import { needHistory } from "../act.js";
import { inBatches } from "../paging.js";
import { needProReports } from "../reports/reports.js";
import { listCategories, withCosts } from "./products.js";

const PRODUCTS_AT_ONCE = 500;

/** Every product, with its cost and stock at a location, as a CSV that imports back. */
export const productCsv = async (shop, locationId) => {
    needProReports(shop);
    needHistory(shop);
    const byName = await shop.db.all("SELECT id FROM products ORDER BY sortName");
    const products = await inBatches(byName, PRODUCTS_AT_ONCE, async batch => {
        const ids = batch.map(({ id }) => id);
        const rows = await findRows(shop.db, "product", ids);
        return withCosts(shop, ids.map(id => rows.get(id)).filter(Boolean), locationId);
    });
    const categories = new Map((await listCategories(shop)).map(({ id, name }) => [id, name]));
    const numbers = cellNumbers(shop.business.currency);
    const columns = {
        ...productColumns(numbers, {
            levels: levelsInUse(shop.business),
            packCount: products.reduce((most, { packs }) => Math.max(most, packs.length), 0),
            categoryName: id => categories.get(id),
        }),
        Cost: product => numbers.money(product.cost),
        Stock: product => (product.tracksStock ? numbers.quantity(product.qty) : null),
    };
    const cellsOf = product => Object.values(columns).map(cellOf => cellOf(product));
    return CSV_START + csvLines([Object.keys(columns), ...products.map(cellsOf)]);
};
