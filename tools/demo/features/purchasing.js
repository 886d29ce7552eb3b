import { listOpenBills } from "../../../src/Api/contacts/ledger.js";
import { recordPayment } from "../../../src/Api/contacts/payments.js";
import { receiveGoods, returnToSupplier } from "../../../src/Api/purchasing/deliveries.js";
import { saveOrder } from "../../../src/Api/purchasing/orders.js";
import { HUNDRED_PERCENT, scale, sum } from "../../../src/Rules/arithmetic.js";
import { addDays } from "../../../src/Rules/dates.js";
import { linesTotal } from "../../../src/Rules/purchasing/bill.js";
import { TIDY_DAY, lookAtShelves } from "../shelves.js";

const fullShelf = product => (product.demand * 7 + 6) * 1000;

const rangeOf = (products, supplier) =>
    products.filter(product => supplier.supplies.includes(product.category));

/** The distributor's paper has free goods, a discount, freight and tax. */
const distributorsBill = ({ business }, [first, ...others]) => {
    const lines = [{ ...first, free: 1000 }, ...others];
    const [discount, charges] = [scale(linesTotal(lines), 2, 100), 350];
    const tax = scale(linesTotal(lines) - discount + charges, business.taxRate, HUNDRED_PERCENT);
    return { lines, discount, charges, tax };
};

/** The week's deliveries. Late on, some products are left to run low. */
const restock = async ({ owner, products, suppliers, chance }, branch, daysLeft) => {
    const { locationId, stock } = branch;
    for (const supplier of suppliers) {
        const lines = rangeOf(products, supplier)
            .filter(product => !(product.runsOut && daysLeft < 35))
            .map(product => ({
                productId: product.id,
                unitCost: product.cost,
                qty: Math.floor((fullShelf(product) - stock.get(product.id)) / 6000) * 6000,
                expiry: product.shelfDays && addDays(owner.today(), product.shelfDays),
            }))
            .filter(line => line.qty > 0);
        if (lines.length === 0) continue;
        const invoiceNumber = `INV-${chance.between(10_000, 99_999)}`;
        await receiveGoods(owner, {
            locationId,
            supplierId: supplier.id,
            invoiceNumber,
            ...(supplier === suppliers[2] ? distributorsBill(owner, lines) : { lines }),
        });
    }
};

const paySuppliers = async ({ accountant, suppliers, branches }) => {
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

const sendBackAndOrder = async ({ owner, products, suppliers, branches: [{ locationId }] }) => {
    const flour = products[3].id;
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
    const date = addDays(owner.today(), -1);
    await receiveGoods(owner, { locationId, supplierId, orderId, date, lines: lines.slice(0, 1) });
    await order(suppliers[1], "draft");
    await order(suppliers[2], "sent");
};

export const morning = async (demo, { day, daysAgo }) => {
    if (day % 7 !== 0) return;
    await lookAtShelves(demo);
    for (const branch of demo.branches) await restock(demo, branch, daysAgo);
    await paySuppliers(demo);
    if (day === TIDY_DAY) await sendBackAndOrder(demo);
    await lookAtShelves(demo);
};
