import { codesOf } from "../../Rules/products/codes.js";
import { productSearchText } from "../../Rules/products/searchText.js";
import { fold } from "../../Rules/search.js";

export const rows = {
    category: { table: "categories" },
    product: {
        table: "products",
        index: () => "productSearch",
        columns: row => {
            const [sku, barcode] = codesOf(row);
            return {
                sortName: fold(row.name),
                search: productSearchText(row),
                skuCode: sku.key,
                barcodeCode: barcode?.key ?? null,
                categoryId: row.categoryId ?? null,
                reorderLevel: row.reorderLevel,
            };
        },
    },
};

export const caches = [];
