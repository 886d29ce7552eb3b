import { saveProduct } from "../../../src/Api/products/products.js";

export const trade = (shop, choices) => {
    const { between, oneIn, pick, product } = choices;

    const productFields = () => ({ sku: `SKU-${between(1, 12)}`, price: between(100, 400) });

    return [
        [
            2,
            () =>
                saveProduct(shop, {
                    ...productFields(),
                    name: "Goods",
                    cost: 40,
                    tracksExpiry: oneIn(2),
                }),
        ],
        [
            2,
            async () =>
                saveProduct(shop, {
                    id: await product(),
                    ...pick([productFields(), { cost: between(20, 70) }]),
                }),
        ],
    ];
};
