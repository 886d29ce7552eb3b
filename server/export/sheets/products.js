import { productColumns } from "../../../src/Files/productSheet.js";
import { NAMED, columnsOf, field, ofRecord } from "../columns.js";

/** A line for each level's price of a product and of its packs. */
const levelPricesOf = product =>
    [{ prices: product.prices }, ...product.packs].flatMap(({ name, prices }) =>
        Object.entries(prices).map(([levelId, price]) => ({ name, levelId, price })),
    );

export default (numbers, facts) => {
    const { money, quantity, nameAt } = columnsOf(numbers, facts);
    const ofProduct = ofRecord({ "Product id": field("id"), Product: field("name") });
    return {
        categories: { source: "category", columns: NAMED },
        products: {
            source: "product",
            columns: {
                Id: field("id"),
                ...productColumns(numbers, { categoryName: facts.nameOf }),
                Photo: field("photoId"),
            },
        },
        packs: {
            source: "product",
            parts: field("packs"),
            columns: {
                ...ofProduct,
                Pack: field("name"),
                Size: quantity("size"),
                Price: money("price"),
                Barcode: field("barcode"),
            },
        },
        "level-prices": {
            source: "product",
            parts: levelPricesOf,
            columns: {
                ...ofProduct,
                Pack: field("name"),
                "Level id": field("levelId"),
                Level: nameAt("levelId"),
                Price: money("price"),
            },
        },
    };
};
