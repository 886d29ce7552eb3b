import assert from "node:assert/strict";
import { mergeContacts, saveContact, unmergeContact } from "../../../src/Api/contacts/contacts.js";
import {
    getOwed,
    getStanding,
    getStatement,
    listOpenBills,
} from "../../../src/Api/contacts/ledger.js";
import { addNote, recordPayment, reverse, writeOff } from "../../../src/Api/contacts/payments.js";
import { groupBy } from "../../../src/Database/groupBy.js";
import { replay } from "../../../src/Rules/contacts/bills.js";
import { rootOf } from "../../../src/Rules/contacts/ledger.js";
import { addDays } from "../../../src/Rules/dates.js";
import { entriesOf } from "../../../src/Rules/records/effects.js";

export const trade = (shop, choices) => {
    const { between, oneIn, pick, contact, recent, method, locationId } = choices;

    const entry = async () => {
        const contactId = await contact();
        const bills = contactId ? await listOpenBills(shop, contactId) : [];
        return {
            ...{ locationId, contactId },
            date: oneIn(6) ? addDays(shop.today(), -between(1, 3)) : undefined,
            billIds: bills.filter(() => oneIn(3)).map(bill => bill.id),
        };
    };

    const payment = async () =>
        recordPayment(shop, {
            ...(await entry()),
            ...{ amount: between(1, 900), method: method(), advance: oneIn(6) },
            direction: oneIn(5) ? pick(["in", "out"]) : undefined,
        });

    const note = async () =>
        addNote(shop, { ...(await entry()), amount: between(-300, 300), reason: "Agreed" });

    const giveUp = async () => {
        const { contactId, billIds } = await entry();
        const amount = oneIn(2) ? between(1, 200) : (await getStanding(shop, contactId)).balance;
        return writeOff(shop, { locationId, contactId, billIds, amount });
    };

    return [
        [6, payment],
        [2, note],
        [2, giveUp],
        [
            2,
            async () => {
                const targetId = await recent(
                    "'payment', 'writeOff', 'note', 'delivery', 'supplierReturn'",
                );
                return reverse(shop, { targetId, reason: "Wrong", mistake: oneIn(2) });
            },
        ],
        [
            1,
            () =>
                saveContact(shop, {
                    kind: pick(["customer", "supplier"]),
                    name: `Shop ${between(1, 99)}`,
                    area: pick(["Hill", "Quay", null]),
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

/** Balances and bills are those that one replay of the server's documents gives. */
export const check = async (shop, { documents, rows }) => {
    const mergedInto = new Map(rows.contact.map(contact => [contact.id, contact.mergedInto]));
    const accounts = groupBy(documents.flatMap(entriesOf), ({ contactId }) => {
        assert(mergedInto.has(contactId), "a ledger entry has no contact to be listed under");
        return rootOf(contactId, mergedInto);
    });
    const owed = { customer: 0, supplier: 0 };
    for (const { id } of await shop.db.all("SELECT id FROM contacts WHERE rootId IS NULL")) {
        const standing = await getStanding(shop, id);
        const { balance, bills } = replay(accounts.get(id) ?? []);
        const { opening, closing } = await getStatement(shop, id);
        assert.deepEqual(
            [standing.balance, opening, closing, standing.owed],
            [balance, 0, balance, Math.max(0, balance)],
            "a balance is wrong",
        );
        const openOn = all => all.map(bill => [bill.id, bill.open]);
        assert.deepEqual(openOn(await listOpenBills(shop, id)), openOn(bills), "bills are wrong");
        owed[standing.kind] += standing.owed;
    }
    for (const kind of Object.keys(owed))
        assert.equal((await getOwed(shop, kind)).owed, owed[kind]);
};

export const caches = {
    accounts: "SELECT id, rootId, balance, oldestDue, search, area, borrowed FROM contacts",
};
