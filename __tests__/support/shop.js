import { saveContact } from "../../src/Api/contacts/contacts.js";
import { saveProduct } from "../../src/Api/products/products.js";
import { sell } from "../../src/Api/selling/selling.js";
import { openBusiness } from "../../tools/team.js";
import { atMidday } from "./midday.js";
import { startTestServer } from "./server.js";

/** One real server for a test file. `open(options)` gives a new business on it, closed at the end. */
export const withServer = options => {
    const teams = [];
    const context = {
        async open(own) {
            teams.push(await openBusiness(context.server.url, atMidday(own)));
            return teams.at(-1);
        },
    };
    beforeAll(async () => {
        context.server = await startTestServer(options);
    });
    afterAll(async () => {
        for (const team of teams) await team.close();
        await context.server.close();
    });
    return context;
};

export const here = shop => shop.locations[0].id;

export const addProduct = (shop, fields) =>
    saveProduct(shop, { name: "Rice", cost: 50, price: 100, ...fields });

export const addCustomer = (shop, fields) =>
    saveContact(shop, { kind: "customer", name: "Hill Kiosk", ...fields });

/** Sells whole units of one product: on credit to a `customer`, or else for exact cash. */
export const sellUnits = (shop, product, units, { customer, ...cart } = {}) =>
    sell(shop, {
        locationId: here(shop),
        customerId: customer?.id,
        lines: [{ productId: product.id, qty: units * 1000 }],
        tenders: customer ? {} : { cash: product.price * units },
        ...cart,
    });
