import { getAccount, searchContacts } from "../../src/Api/contacts.js";
import { getDocument } from "../../src/Api/documents.js";
import { getHistoryTotals } from "../../src/Api/history.js";
import { getOwed, getStanding, getStatement, listOpenBills } from "../../src/Api/ledger.js";
import { findBySku, getProduct, searchProducts } from "../../src/Api/products.js";
import { getCashPosition, getProfitAndLoss } from "../../src/Api/reports.js";

const pick = (object, keys) => Object.fromEntries(keys.map(key => [key, object?.[key] ?? null]));

const everyPage = async (search, shop, options) => {
    const all = [];
    for (let offset = 0; offset !== null;) {
        const page = await search(shop, { ...options, offset });
        all.push(...page.items);
        offset = page.next;
    }
    return all;
};

const filterOf = ({ locationId }, { from, to, location }) => ({
    from,
    to,
    locationId: location && locationId,
});

/** The reads whose `is` may give just some of their keys. */
export const PARTIAL = [
    "sale",
    "statement",
    "history",
    "owed",
    "contact",
    "product",
    "report",
    "cash",
    "outbox",
];

export const READS = {
    async sale({ shop, idOf }, step) {
        const sale = await getDocument(shop, idOf(step.sale));
        const figures = pick(sale, ["subtotal", "discount", "tax", "total", "paid", "change"]);
        return { ...figures, status: sale.reversed ? "voided" : "completed" };
    },

    balance: async ({ shop, idOf }, step) => (await getAccount(shop, idOf(step.contact))).balance,

    bills: async ({ shop, idOf, nameOf }, step) =>
        Object.fromEntries(
            (await listOpenBills(shop, idOf(step.contact))).map(bill => [
                bill.kind === "opening" ? "opening" : (nameOf(bill.id) ?? bill.number),
                bill.open,
            ]),
        ),

    ageing: async ({ shop, idOf }, step) => (await getStanding(shop, idOf(step.contact))).ageing,

    statement: async ({ shop, idOf }, step) =>
        pick(await getStatement(shop, idOf(step.contact), step), ["opening", "closing"]),

    history: async ({ shop, idOf }, step) =>
        pick(await getHistoryTotals(shop, { contactId: idOf(step.contact) }), ["count", "total"]),

    owed: async ({ shop }) => ({
        byCustomers: (await getOwed(shop, "customer")).owed,
        toSuppliers: (await getOwed(shop, "supplier")).owed,
    }),

    contacts: async ({ shop }, { kind = "customer", query }) =>
        (await everyPage(searchContacts, shop, { kind, query })).map(found => found.name).sort(),

    async contact({ shop }, { name }) {
        const of = kind => everyPage(searchContacts, shop, { kind, query: name });
        const contact = [...(await of("customer")), ...(await of("supplier"))].find(
            c => c.name === name,
        );
        return pick(contact, ["phone", "email", "address", "creditLimit", "balance"]);
    },

    products: async ({ shop }, { query }) =>
        (await everyPage(searchProducts, shop, { query })).map(found => found.sku).sort(),

    product: async ({ shop }, step) =>
        pick(await findBySku(shop, step.sku), ["name", "price", "cost"]),

    stock: async ({ shop, locationId }, step) =>
        (await findBySku(shop, step.sku, locationId)).qty / 1000,

    async batches({ shop, locationId }, step) {
        const { batches } = await getProduct(
            shop,
            (await findBySku(shop, step.sku)).id,
            locationId,
        );
        return Object.fromEntries(batches.filter(b => b.expiry).map(b => [b.expiry, b.qty / 1000]));
    },

    alerts: ({ alerts }) => alerts,

    report: async (here, step) =>
        pick(await getProfitAndLoss(here.shop, filterOf(here, step)), [
            "sales",
            "tax",
            "grossProfit",
            "profit",
        ]),

    cash: async (here, step) =>
        pick(await getCashPosition(here.shop, filterOf(here, step)), [
            "position",
            "cardAndTransferSales",
        ]),

    outbox: ({ shop }) => pick(shop.sync.status, ["pending", "refused"]),
};
