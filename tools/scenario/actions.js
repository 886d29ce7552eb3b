import { readFile } from "node:fs/promises";
import path from "node:path";
import { mergeContacts, saveContact, unmergeContact } from "../../src/Api/contacts.js";
import { receiveGoods, returnToSupplier } from "../../src/Api/deliveries.js";
import { saveExpense } from "../../src/Api/expenses.js";
import { previewImport, readContactFile, runImport } from "../../src/Api/importing.js";
import { recordPayment, reverse, writeOff } from "../../src/Api/payments.js";
import { findByScan, findBySku, saveProduct } from "../../src/Api/products.js";
import { returnGoods, sell } from "../../src/Api/selling.js";
import { adjustStock, convertStock, submitCount, transferStock } from "../../src/Api/stock.js";
import { setPlan } from "../../src/Api/team.js";
import { syncOrThrow } from "../nodeDevice.js";

export const thousandths = value => (value === undefined ? undefined : Math.round(value * 1000));

const REASON = "Scenario";

const goods = async ({ shop }, { sku, scan, qty = 1 }) => ({
    productId: (await (scan ? findByScan(shop, scan) : findBySku(shop, sku)))?.id,
    qty: thousandths(qty),
});

/**
 * Each takes the step's surroundings (`shop`, `locationId`, `idOf` for names given by `as`) and the
 * step, makes the call that a screen would, and returns what `as` should name.
 */
export const ACTIONS = {
    async product({ shop }, step) {
        const { sku, name, barcode, cost, price, taxable, tracksExpiry, archived } = step;
        const known = await findBySku(shop, sku);
        return saveProduct(shop, {
            ...(known ? { id: known.id, name } : { sku, name: name ?? sku }),
            ...{ barcode, cost, price, taxable, tracksExpiry, archived },
            reorderLevel: thousandths(step.reorderLevel),
        });
    },

    contact({ shop, idOf }, { as, kind = "customer", name, ...step }) {
        const { phone, email, address, creditLimit, termsDays, opening } = step;
        const id = idOf(as);
        return saveContact(shop, {
            ...(id ? { id, name } : { kind, name: name ?? as }),
            ...{ phone, email, address, creditLimit, termsDays, opening },
        });
    },

    receive: async (here, step) =>
        receiveGoods(here.shop, {
            locationId: here.locationId,
            supplierId: here.idOf(step.supplier),
            lines: [{ ...(await goods(here, step)), unitCost: step.cost, expiry: step.expiry }],
            tenders: step.pay,
        }),

    async sell(here, step) {
        const lines = [];
        for (const line of step.lines) {
            lines.push({
                ...(await goods(here, line)),
                unitPrice: line.price,
                discount: line.discount,
            });
        }
        const { shop, locationId, idOf } = here;
        return sell(shop, {
            locationId,
            customerId: idOf(step.customer),
            lines,
            tenders: step.pay,
        });
    },

    void: ({ shop, idOf }, step) => reverse(shop, { targetId: idOf(step.sale), reason: REASON }),

    return: ({ shop, locationId, idOf }, step) =>
        returnGoods(shop, {
            saleId: idOf(step.sale),
            locationId,
            lines: step.lines.map(({ line, qty }) => ({ line, qty: thousandths(qty) })),
            method: step.refund,
            restock: step.restock,
        }),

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

    supplierReturn: async (here, step) =>
        returnToSupplier(here.shop, {
            locationId: here.locationId,
            supplierId: here.idOf(step.supplier),
            lines: [{ ...(await goods(here, step)), unitCost: step.cost }],
        }),

    merge: ({ shop, idOf }, step) =>
        mergeContacts(shop, { fromId: idOf(step.from), intoId: idOf(step.into) }),

    unmerge: ({ shop, idOf }, step) => unmergeContact(shop, idOf(step.from)),

    async import({ shop, folder }, { file: name, kind = "customer" }) {
        const file = await readContactFile({
            name,
            bytes: await readFile(path.join(folder, name)),
        });
        return runImport(shop, { preview: await previewImport(shop, { file, kind }) });
    },

    adjust: async (here, step) =>
        adjustStock(here.shop, {
            ...(await goods(here, step)),
            locationId: here.locationId,
            reason: step.reason,
        }),

    transfer: async (here, step) =>
        transferStock(here.shop, {
            ...(await goods(here, step)),
            locationId: here.locationId,
            toLocationId: here.team.locationId(step.to),
        }),

    async convert(here, step) {
        const target = await goods(here, { sku: step.into, qty: step.intoQty });
        return convertStock(here.shop, {
            ...(await goods(here, step)),
            locationId: here.locationId,
            targetId: target.productId,
            targetQty: target.qty,
        });
    },

    async count(here, step) {
        const lines = [];
        for (const [sku, counted] of Object.entries(step.counted)) {
            const { productId, qty } = await goods(here, { sku, qty: counted });
            lines.push({ productId, counted: qty });
        }
        return submitCount(here.shop, { locationId: here.locationId, lines });
    },

    expense: ({ shop, locationId }, { amount, category, method }) =>
        saveExpense(shop, { locationId, amount, category, method }),

    plan: ({ shop }, step) => setPlan(shop, step.plan),

    sync: ({ shop, team, devices }, step) => (step.on ? syncOrThrow(shop) : team.syncAll(devices)),
};
