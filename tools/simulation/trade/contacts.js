import assert from "node:assert/strict";
import { mergeContacts, saveContact, unmergeContact } from "../../../src/Api/contacts/contacts.js";
import {
    getOwed,
    getStanding,
    getStatement,
    listOpenBills,
} from "../../../src/Api/contacts/ledger.js";
import { recordPayment, reverse, writeOff } from "../../../src/Api/contacts/payments.js";
import { rootOf } from "../../../src/Rules/contacts/ledger.js";
import { entriesOf } from "../../../src/Rules/records/effects.js";

export const trade = (shop, choices) => {
    const { between, oneIn, pick, contact, recent, method, locationId } = choices;

    const payment = async () => {
        const contactId = await contact();
        const bills = contactId ? await listOpenBills(shop, contactId) : [];
        return recordPayment(shop, {
            ...{ locationId, contactId, amount: between(1, 900), method: method() },
            direction: oneIn(5) ? pick(["in", "out"]) : undefined,
            billIds: bills.filter(() => oneIn(2)).map(bill => bill.id),
        });
    };

    return [
        [6, payment],
        [
            2,
            async () => {
                const targetId = await recent(
                    "'payment', 'writeOff', 'delivery', 'supplierReturn'",
                );
                return reverse(shop, { targetId, reason: "Mistake" });
            },
        ],
        [
            2,
            async () =>
                writeOff(shop, { locationId, contactId: await contact(), amount: between(1, 200) }),
        ],
        [
            1,
            () =>
                saveContact(shop, {
                    kind: pick(["customer", "supplier"]),
                    name: `Shop ${between(1, 99)}`,
                }),
        ],
        [
            2,
            async () =>
                saveContact(shop, {
                    id: await contact(),
                    ...pick([{ opening: between(-500, 500) }, { termsDays: between(0, 40) }]),
                }),
        ],
        [
            2,
            async () =>
                mergeContacts(shop, {
                    fromId: await contact("customer"),
                    intoId: await contact("customer"),
                }),
        ],
        [1, async () => unmergeContact(shop, await contact("customer"))],
    ];
};

/** Balances are those that a plain replay of the documents gives. */
export const check = async (shop, { documents, rows }) => {
    const contacts = rows.contact;
    const mergedInto = new Map(contacts.map(contact => [contact.id, contact.mergedInto]));
    const balances = new Map();
    for (const { contactId, amount } of documents.flatMap(entriesOf)) {
        assert(mergedInto.has(contactId), "a ledger entry has no contact to be listed under");
        const id = rootOf(contactId, mergedInto);
        balances.set(id, (balances.get(id) ?? 0) + amount);
    }
    const owed = { customer: 0, supplier: 0 };
    for (const { id } of await shop.db.all("SELECT id FROM contacts WHERE rootId IS NULL")) {
        const standing = await getStanding(shop, id);
        const balance = balances.get(id) ?? 0;
        assert.deepEqual(
            [standing.balance, (await getStatement(shop, id)).closing, standing.owed],
            [balance, balance, Math.max(0, balance)],
            "a balance is wrong",
        );
        owed[standing.kind] += standing.owed;
    }
    for (const kind of Object.keys(owed))
        assert.equal((await getOwed(shop, kind)).owed, owed[kind]);
};

export const caches = { accounts: "SELECT id, rootId, balance, oldestDue FROM contacts" };
