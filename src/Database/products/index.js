import { codesOf } from "../../Rules/products/codes.js";
import { productSearchText } from "../../Rules/products/searchText.js";
import { fold } from "../../Rules/search.js";

export const rows = {
    category: { table: "categories" },
    product: {
        table: "products",
        index: () => "productSearch",
        columns: row => {
            const keys = [...new Set(codesOf(row).map(({ key }) => key))];
            return {
                sortName: fold(row.name),
                search: productSearchText(row),
                codes: JSON.stringify(keys),
                skuCode: keys[0],
                barcodeCode: keys[1] ?? null,
                categoryId: row.categoryId ?? null,
                reorderLevel: row.reorderLevel,
            };
        },
    },
};

export const caches = [];
