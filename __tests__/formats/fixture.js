import { searchContacts } from "../../src/Api/contacts/contacts.js";
import { listProducts } from "../../src/Api/products/products.js";
import { getCashPosition, getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { listCarts } from "../../src/Api/selling/carts.js";
import { readCount } from "../../src/Api/stock/counting.js";
import { openCart } from "../../src/stores/cart.js";

// These guard made-up data only.
export const MASTER_KEY = "0".repeat(64);
export const DEVICE_KEY = "fixture";
export const OWNER = { email: "owner@example.com", password: "fixture password" };

/** What a shopkeeper would notice missing. */
export const figuresOf = async shop => {
    const locationId = shop.locations[0].id;
    const contacts = async kind =>
        (await searchContacts(shop, { kind })).items.map(one => [one.name, one.balance]).sort();
    const { items: products } = await listProducts(shop, { locationId });
    const { sales, tax, profit, afterLosses } = await getProfitAndLoss(shop, {});
    return {
        customers: await contacts("customer"),
        suppliers: await contacts("supplier"),
        products: products.map(one => [one.sku, one.price, one.cost, one.qty]).sort(),
        money: { sales, tax, profit, afterLosses, cash: (await getCashPosition(shop)).position },
    };
};

/** Costs, and so profit, from before format 3 are worked out afresh. Every other figure stays. */
export const withoutCosts = ({ products, money: { sales, tax, cash }, ...balances }) => ({
    ...{ ...balances, sales, tax, cash },
    products: products.map(([sku, price, , qty]) => [sku, price, qty]),
});

/** The unfinished work on a device: its carts and its stock count. */
export const draftsOf = async shop => {
    const locationId = shop.locations[0].id;
    const { head, figures } = (await openCart(shop, locationId)).store.getState();
    return {
        cartTotal: figures.total,
        hasCustomer: Boolean(head.customerId),
        carts: (await listCarts(shop, locationId)).length,
        counted: Object.values(await readCount(shop, locationId)).map(figure => figure.text),
    };
};
