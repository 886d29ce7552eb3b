import {
    getAccount,
    mergeContacts,
    saveContact,
    searchContacts,
    unmergeContact,
} from "../../../src/Api/contacts/contacts.js";
import { getHistoryTotals } from "../../../src/Api/contacts/history.js";
import {
    getOwed,
    getStanding,
    getStatement,
    listOpenBills,
} from "../../../src/Api/contacts/ledger.js";
import { recordPayment, reverse, writeOff } from "../../../src/Api/contacts/payments.js";
import { REASON, everyPage, pick } from "../parts.js";

export const actions = {
    contact({ shop, idOf }, { as, kind = "customer", name, ...step }) {
        const { phone, email, address, creditLimit, termsDays, opening } = step;
        const id = idOf(as);
        return saveContact(shop, {
            ...(id ? { id, name } : { kind, name: name ?? as }),
            ...{ phone, email, address, creditLimit, termsDays, opening },
        });
    },

    payment: ({ shop, locationId, idOf }, { contact, amount, method, direction, bills }) =>
        recordPayment(shop, {
            ...{ locationId, amount, method, direction },
            contactId: idOf(contact),
            billIds: bills?.map(idOf),
        }),

    reverse: ({ shop, idOf }, step) =>
        reverse(shop, { targetId: idOf(step.payment), reason: REASON }),

    writeOff: ({ shop, locationId, idOf }, { contact, amount }) =>
        writeOff(shop, { contactId: idOf(contact), locationId, amount, reason: REASON }),

    merge: ({ shop, idOf }, step) =>
        mergeContacts(shop, { fromId: idOf(step.from), intoId: idOf(step.into) }),

    unmerge: ({ shop, idOf }, step) => unmergeContact(shop, idOf(step.from)),
};

export const reads = {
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
};
