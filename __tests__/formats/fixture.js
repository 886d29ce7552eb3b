import { searchContacts } from "../../src/Api/contacts/contacts.js";
import { searchProducts } from "../../src/Api/products/products.js";
import { getCashPosition, getProfitAndLoss } from "../../src/Api/reports/reports.js";

// These guard made-up data only.
export const MASTER_KEY = "0".repeat(64);
export const DEVICE_KEY = "fixture";
export const OWNER = { email: "owner@example.com", password: "fixture password" };

/** What a shopkeeper would notice missing. */
export const figuresOf = async shop => {
    const locationId = shop.locations[0].id;
    const contacts = async kind =>
        (await searchContacts(shop, { kind })).items.map(one => [one.name, one.balance]).sort();
    const { items: products } = await searchProducts(shop, { locationId });
    const { sales, tax, profit, afterLosses } = await getProfitAndLoss(shop, {});
    return {
        customers: await contacts("customer"),
        suppliers: await contacts("supplier"),
        products: products.map(one => [one.sku, one.price, one.cost, one.qty]).sort(),
        money: { sales, tax, profit, afterLosses, cash: (await getCashPosition(shop)).position },
    };
};
