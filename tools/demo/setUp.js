import { saveBusiness } from "../../src/Api/business/business.js";
import { saveContact } from "../../src/Api/contacts/contacts.js";
import { recordPayment } from "../../src/Api/contacts/payments.js";
import { saveCategory, saveProduct } from "../../src/Api/products/products.js";
import { CATALOGUE, CUSTOMERS, SUPPLIERS } from "./catalogue.js";

// EAN-13 codes that start with 2 are for a shop's own use, so these are no real product's.
export const ownBarcode = serial => {
    const digits = `2${String(serial).padStart(11, "0")}`;
    const weighted = [...digits].reduce((all, digit, n) => all + digit * (n % 2 ? 3 : 1), 0);
    return digits + ((10 - (weighted % 10)) % 10);
};

const addProducts = async owner => {
    const products = [];
    for (const [category, entries] of Object.entries(CATALOGUE)) {
        const { id: categoryId } = await saveCategory(owner, { name: category });
        for (const { demand, shelfDays, weighed, runsOut, ...fields } of entries) {
            const serial = 101 + products.length;
            const saved = await saveProduct(owner, {
                ...fields,
                categoryId,
                sku: `${category.slice(0, 3).toUpperCase()}-${serial}`,
                barcode: ownBarcode(serial),
                reorderLevel: demand * 1000,
                tracksExpiry: Boolean(shelfDays),
            });
            products.push({ ...fields, ...saved, category, demand, shelfDays, weighed, runsOut });
        }
    }
    return products;
};

const addContacts = async (owner, kind, entries) => {
    const contacts = [];
    for (const { paysEvery, supplies, paidBy, ...fields } of entries) {
        contacts.push({
            ...(await saveContact(owner, { ...fields, kind })),
            paysEvery,
            supplies,
            paidBy,
        });
    }
    return contacts;
};

/** What the owner enters before the first day's trade. */
export const setUp = async owner => {
    await saveBusiness(owner, {
        address: "12 Market Street",
        phone: "+1 202 555 0100",
        taxNumber: "98-7654321",
        receiptFooter: "Thank you. Returns within 14 days, with this receipt.",
    });
    for (const { id: locationId } of owner.locations) {
        const float = { direction: "in", amount: 300_000, reference: "Opening float" };
        await recordPayment(owner, { locationId, ...float });
    }
    return {
        products: await addProducts(owner),
        customers: await addContacts(owner, "customer", CUSTOMERS),
        suppliers: await addContacts(owner, "supplier", SUPPLIERS),
    };
};
