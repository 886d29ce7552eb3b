import { saveBusiness } from "../../../src/Api/business/business.js";
import { getAccount, mergeContacts, saveContact } from "../../../src/Api/contacts/contacts.js";
import { writeDebt } from "../../../src/Api/contacts/debts.js";
import { addNote, recordPayment, reverse, writeOff } from "../../../src/Api/contacts/payments.js";
import { addDays } from "../../../src/Rules/dates.js";

export const setUp = ({ owner }) =>
    saveBusiness(owner, {
        howToPay: "By transfer to account 0123 4567, with your name as the reference.",
    });

/** What happens in the debt book, by how many days ago. `on(contact)` places an entry on an account. */
const EVENTS = {
    50: async ({ owner, customers }, on) => {
        const { area } = customers[0];
        const old = { opening: 8400, openingDate: addDays(owner.today(), -200) };
        const gone = await saveContact(owner, {
            kind: "customer",
            name: "Old Mill Diner",
            area,
            ...old,
        });
        await writeOff(owner, { ...on(gone), amount: old.opening, reason: "Closed down" });
        await recordPayment(owner, {
            ...on(gone),
            amount: 3000,
            reference: "From the former owner",
        });
    },
    20: async ({ owner, customers: [, kept] }, on) => {
        const twin = await saveContact(owner, {
            kind: "customer",
            name: `${kept.name} (van)`,
            phone: kept.phone,
        });
        await writeDebt(owner, { ...on(twin), amount: 1800, note: "Bread and milk" });
        await mergeContacts(owner, { fromId: twin.id, intoId: kept.id });
    },
    9: ({ owner, suppliers }, on) =>
        addNote(owner, { ...on(suppliers[0]), amount: -4500, reason: "Quarterly rebate" }),
    4: async ({ owner, customers: [customer] }, on) => {
        const cheque = await recordPayment(owner, {
            ...{ ...on(customer), amount: 6000, method: "transfer", reference: "Cheque 000214" },
            date: addDays(owner.today(), -5),
        });
        await reverse(owner, { targetId: cheque.id, reason: "Cheque bounced" });
        await addNote(owner, { ...on(customer), amount: 1500, reason: "Bounced cheque fee" });
    },
    1: async ({ owner, customers: [customer] }, on) => {
        const date = addDays(owner.today(), -1);
        await writeDebt(owner, { ...on(customer), amount: 1200, note: "Vegetables", date });
        const typo = await recordPayment(owner, {
            ...on(customer),
            amount: 1000,
            method: "transfer",
        });
        await reverse(owner, { targetId: typo.id, reason: "Wrong customer", mistake: true });
    },
};

export const morning = async (demo, { day, daysAgo }) => {
    const { owner, customers, branches, chance } = demo;
    for (const { id, paysEvery } of customers) {
        if (!paysEvery || day === 0 || day % paysEvery !== 0) continue;
        const { balance } = await getAccount(owner, id);
        const amount = chance.oneIn(2) ? balance : Math.floor((balance * 0.7) / 500) * 500;
        if (amount <= 0) continue;
        const { locationId } = chance.pick(branches);
        const method = chance.pick(["cash", "cash", "transfer"]);
        await recordPayment(owner, { contactId: id, locationId, amount, method });
    }
    await EVENTS[daysAgo]?.(demo, ({ id }) => ({
        contactId: id,
        locationId: branches[0].locationId,
    }));
};
