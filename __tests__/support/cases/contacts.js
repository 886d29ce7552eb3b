import { MANAGERS, OFFICE, create, reversing } from "../items.js";
import { addCustomer } from "../shop.js";
import { addNote, recordPayment, writeOff } from "../../../src/Api/contacts/payments.js";

export default async ({ shop, here, stamp, customer, supplier, onCredit }) => {
    const money = { ...here, amount: 10, method: "cash", settles: [] };
    const withCustomer = { contactId: customer.id, party: "customer" };
    const withSupplier = { contactId: supplier.id, party: "supplier" };
    const opening = { amount: 5, date: stamp.date };
    const newCustomer = { kind: "customer", name: "New" };
    const ten = { locationId: here.locationId, contactId: customer.id, amount: 10 };
    const settles = [{ id: (await onCredit()).id, contactId: customer.id, amount: 10 }];
    return {
        "payment fromCustomer": [OFFICE, { ...money, ...withCustomer, direction: "in" }],
        "payment toCustomer": [OFFICE, { ...money, ...withCustomer, direction: "out" }],
        "payment toSupplier": [OFFICE, { ...money, ...withSupplier, direction: "out" }],
        "payment float": [OFFICE, { ...money, direction: "in" }],
        writeOff: [MANAGERS, { ...here, ...withCustomer, amount: 10, settles }],
        note: [MANAGERS, { ...here, ...withCustomer, amount: 10, settles: [], reason: "Fee" }],
        "reverse note": [
            MANAGERS,
            reversing(await addNote(shop, { ...ten, amount: -1, reason: "Rebate" })),
        ],
        "reverse payment": [OFFICE, reversing(await recordPayment(shop, ten))],
        "reverse writeOff": [MANAGERS, reversing(await writeOff(shop, ten))],
        "saveContact newCustomer": [MANAGERS, create(newCustomer)],
        "saveContact withLimit": [MANAGERS, create({ ...newCustomer, creditLimit: 5 })],
        "saveContact withOpening": [MANAGERS, create(newCustomer, { opening })],
        "saveContact newSupplier": [MANAGERS, create({ kind: "supplier", name: "New" })],
        "saveContact edit": [
            MANAGERS,
            { rowId: customer.id, isNew: false, patch: { name: "Other" } },
        ],
        mergeContact: [MANAGERS, { contactId: (await addCustomer(shop)).id, intoId: customer.id }],
        remindContact: [OFFICE, { contactId: customer.id }],
    };
};
