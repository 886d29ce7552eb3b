import { getAccount } from "../../src/Api/contacts.js";
import { receiveGoods, returnToSupplier } from "../../src/Api/deliveries.js";
import { saveExpense } from "../../src/Api/expenses.js";
import { listOpenBills } from "../../src/Api/ledger.js";
import { saveOrder } from "../../src/Api/orders.js";
import { recordPayment } from "../../src/Api/payments.js";
import { getProduct } from "../../src/Api/products.js";
import { adjustStock, submitCount, transferStock } from "../../src/Api/stock.js";
import { sum } from "../../src/Rules/arithmetic.js";
import { addDays } from "../../src/Rules/dates.js";
import { EXPENSES } from "./catalogue.js";

const fullShelf = product => (product.demand * 7 + 6) * 1000;

const rangeOf = (products, supplier) =>
    products.filter(product => supplier.supplies.includes(product.category));

/** Brings the branch's idea of its stock into line with the books. */
export const lookAtShelves = async ({ owner, products }, { locationId, stock }) => {
    for (const { id } of products) stock.set(id, (await getProduct(owner, id, locationId)).qty);
};

/** The week's deliveries. Late on, some products are left to run low. */
export const restock = async ({ owner, products, suppliers, chance }, branch, daysLeft) => {
    const { locationId, stock } = branch;
    for (const supplier of suppliers) {
        const lines = rangeOf(products, supplier)
            .filter(product => !(product.runsOut && daysLeft < 35))
            .map(product => ({
                productId: product.id,
                qty: Math.floor((fullShelf(product) - stock.get(product.id)) / 6000) * 6000,
                expiry: product.shelfDays && addDays(owner.today(), product.shelfDays),
            }))
            .filter(line => line.qty > 0);
        if (lines.length === 0) continue;
        const invoiceNumber = `INV-${chance.between(10_000, 99_999)}`;
        await receiveGoods(owner, { locationId, supplierId: supplier.id, invoiceNumber, lines });
    }
};

export const paySuppliers = async ({ accountant, suppliers, branches }) => {
    const invoicedBy = addDays(accountant.today(), -12);
    for (const { id: contactId, paidBy: method } of suppliers) {
        const bills = (await listOpenBills(accountant, contactId)).filter(
            bill => bill.date <= invoicedBy,
        );
        const amount = sum(bills, bill => bill.open);
        for (const [n, { locationId }] of bills.length > 0 ? branches.entries() : []) {
            const branchShare = Math.floor(amount * 0.4);
            const share = n === 0 ? amount - branchShare : branchShare;
            await recordPayment(accountant, {
                ...{ contactId, locationId, amount: share, method },
            });
        }
    }
};

export const collectDebts = async ({ owner, customers, branches, chance }, day) => {
    for (const { id, paysEvery } of customers) {
        if (!paysEvery || day === 0 || day % paysEvery !== 0) continue;
        const { balance } = await getAccount(owner, id);
        const amount = chance.oneIn(2) ? balance : Math.floor((balance * 0.7) / 500) * 500;
        if (amount <= 0) continue;
        const { locationId } = chance.pick(branches);
        const method = chance.pick(["cash", "cash", "transfer"]);
        await recordPayment(owner, { contactId: id, locationId, amount, method });
    }
};

export const payExpenses = async ({ accountant, branches }, day) => {
    for (const { every, ...expense } of EXPENSES) {
        if (day % every !== 0) continue;
        for (const { locationId } of branches) {
            await saveExpense(accountant, { ...expense, locationId });
        }
    }
};

/** One of each rarer job, so that every screen has something to show. */
export const tidyUp = async ({ owner, products, suppliers, branches: [main, other] }) => {
    const { locationId, stock } = main;
    const [rice, oil, sugar, flour] = products.map(product => product.id);
    const note = "Dropped while unloading";
    await adjustStock(owner, { locationId, productId: oil, qty: -2000, reason: "damage", note });
    await transferStock(owner, {
        ...{ locationId, toLocationId: other.locationId, productId: sugar, qty: 5000 },
    });
    await submitCount(owner, {
        locationId,
        lines: [{ productId: rice, counted: stock.get(rice) - 1000 }],
    });
    await returnToSupplier(owner, {
        ...{ locationId, supplierId: suppliers[0].id, reason: "Damp bags" },
        lines: [{ productId: flour, qty: 3000 }],
    });

    const order = (supplier, status) =>
        saveOrder(owner, {
            ...{ locationId, supplierId: supplier.id, status },
            expectedDate: addDays(owner.today(), 9),
            lines: rangeOf(products, supplier)
                .slice(0, 3)
                .map(product => ({ productId: product.id, qty: 12_000 })),
        });
    const { id: orderId, supplierId, lines } = await order(suppliers[0], "sent");
    await receiveGoods(owner, { locationId, supplierId, orderId, lines: lines.slice(0, 1) });
    await order(suppliers[1], "draft");
    await order(suppliers[2], "sent");
};
