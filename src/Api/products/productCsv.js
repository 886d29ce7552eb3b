import { productColumns } from "../../Files/productSheet.js";
import { cellNumbers, CSV_START, csvLines } from "../../Files/spreadsheet.js";
import { levelsInUse } from "../../Rules/products/product.js";
import { fold } from "../../Rules/search.js";
import { needHistory } from "../act.js";
import { everyRow } from "../importing/steps.js";
import { needProReports } from "../reports/reports.js";
import { listCategories, withCosts } from "./products.js";

/** Every product, with its cost and stock at a location, as a CSV that imports back. */
export const productCsv = async (shop, locationId) => {
    needProReports(shop);
    needHistory(shop);
    const products = await everyRow(shop, "products", page =>
        withCosts(
            shop,
            page.map(({ row }) => ({ ...row, sortName: fold(row.name) })),
            locationId,
        ),
    );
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
    products.sort((a, b) => (a.sortName < b.sortName ? -1 : 1));
    return CSV_START + csvLines([Object.keys(columns), ...products.map(cellsOf)]);
};
