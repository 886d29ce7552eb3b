import { getProduct } from "../../src/Api/products/products.js";

/** Brings each branch's idea of its stock into line with the books. */
export const lookAtShelves = async ({ owner, products, branches }) => {
    for (const { locationId, stock } of branches) {
        for (const { id } of products) stock.set(id, (await getProduct(owner, id, locationId)).qty);
    }
};

/** The day on which each rarer job is done once, so that every screen has something to show. */
export const TIDY_DAY = 84;
