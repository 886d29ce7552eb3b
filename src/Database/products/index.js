import { keysOf } from "../../Rules/products/codes.js";
import { productSearchText } from "../../Rules/products/searchText.js";
import { fold } from "../../Rules/search.js";

export const rows = {
    category: { table: "categories" },
    product: {
        table: "products",
        index: () => "productSearch",
        columns: row => ({
            sortName: fold(row.name),
            search: productSearchText(row),
            codes: JSON.stringify(keysOf(row)),
            categoryId: row.categoryId ?? null,
            reorderLevel: row.reorderLevel,
            tracksStock: row.tracksStock ? 1 : 0,
        }),
    },
};

export const caches = [];
