import { searchContacts } from "../../src/Api/contacts/contacts.js";
import { searchProducts } from "../../src/Api/products/products.js";
import { addCustomer, addProduct, here, withServer } from "../support/shop.js";

const context = withServer();

const NAMES = ["Rice 1", "Rice 2", "Brown rice", "Red rice", "Wild rice", "Liquorice", "Beans"];

const allPages = async search => {
    const names = [];
    for (let offset = 0; offset !== null;) {
        const page = await search({ offset, limit: 2 });
        names.push(...page.items.map(item => item.name));
        offset = page.next;
    }
    return names;
};

test.each(["rice", "ri"])("paging through %j gives every match once", async query => {
    const { owner } = await context.open();
    for (const name of NAMES) {
        await addProduct(owner, { name });
        await addCustomer(owner, { name });
    }
    for (const search of [
        page => searchProducts(owner, { query, locationId: here(owner), ...page }),
        page => searchContacts(owner, { kind: "customer", query, ...page }),
    ]) {
        const names = await allPages(search);
        expect(names.slice(0, 2)).toEqual(["Rice 1", "Rice 2"]);
        expect(names.sort()).toEqual(NAMES.slice(0, -1).sort());
    }
});

test("a phone that is kept as typed is found by its digits, in any numerals", async () => {
    const { owner } = await context.open();
    await addCustomer(owner, { name: "Samira", phone: "٠١٢٣٤٥" });
    for (const query of ["2345", "٢٣٤٥"]) {
        const { items } = await searchContacts(owner, { kind: "customer", query });
        expect(items.map(item => item.name)).toEqual(["Samira"]);
    }
});
