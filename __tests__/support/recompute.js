import { getSlowMovers, getTopProducts } from "../../src/Api/reports/productReports.js";
import * as reports from "../../src/Api/reports/reports.js";

// The reports worked out the slow way, from the documents' own lines, with none of the app's rules.

const divide = (a, b) => Math.sign(a) * Math.floor((Math.abs(a) * 2 + b) / (b * 2)) || 0;
const times = (qty, price) => divide(qty * price, 1000);
const total = (items, valueOf) => items.reduce((all, item) => all + valueOf(item), 0);
const keyed = (rows, key) => Object.fromEntries(rows.map(row => [row[key], row]));

const taxOf = (base, { taxRate, pricesIncludeTax }) =>
    divide(base * taxRate, 100_000 + (pricesIncludeTax ? taxRate : 0));

const saleFigures = sale => {
    const net = line => times(line.qty, line.unitPrice) - line.discount;
    const base = total(sale.lines, line => (line.taxable ? net(line) : 0));
    const tax = taxOf(base, sale);
    const inside = sale.pricesIncludeTax ? tax : 0;
    const sales = total(sale.lines, net) + tax - inside;
    const { cash = 0, card = 0, transfer = 0 } = sale.tenders;
    const cashSales = Math.min(cash, sales - card - transfer);
    const lines = sale.lines.map(line => ({
        ...{ id: line.productId, sold: line.qty, cost: times(line.qty, line.unitCost) },
        revenue: net(line) - (sale.pricesIncludeTax && line.taxable ? taxOf(net(line), sale) : 0),
    }));
    return {
        ...{ saleCount: 1, sales, tax, taxBase: base - inside, cashSales, lines },
        ...{ cardSales: card, transferSales: transfer, cost: total(lines, line => line.cost) },
        credit: sales - cashSales - card - transfer,
    };
};

const returnFigures = back => ({
    ...{ sales: -back.total, returns: back.total, tax: -back.tax, taxBase: -back.taxBase },
    cost: back.restock ? -back.cost : 0,
    credit: back.refund - back.total,
    [`${back.method}Sales`]: -back.refund,
    lines: back.lines.map(({ productId: id, qty, revenue, cost }) => ({
        ...{ id, sold: -qty, revenue: -revenue, cost: back.restock ? -cost : 0 },
    })),
});

const SUMMED = "saleCount sales returns tax taxBase cost credit cashSales cardSales transferSales";

const summed = trade => {
    const sums = Object.fromEntries(
        SUMMED.split(" ").map(name => [name, total(trade, one => one[name] ?? 0)]),
    );
    return { ...sums, grossProfit: sums.sales - sums.tax - sums.cost };
};

const grouped = (items, keyOf, valueOf) => {
    const groups = {};
    for (const item of items) (groups[keyOf(item)] ??= []).push(item);
    return Object.fromEntries(Object.entries(groups).map(([key, own]) => [key, valueOf(own)]));
};

/** `[locationId, productId, qty]` for whatever a document moves, counts aside. */
const movesOf = doc => {
    const here = (productId, qty) => [doc.locationId, productId, qty];
    const lines = sign => doc.lines.map(line => here(line.productId, sign * line.qty));
    const undone = () => movesOf(doc.target).map(([at, id, qty]) => [at, id, -qty]);
    const moves = {
        sale: () => lines(-1),
        return: () => lines(doc.restock ? 1 : 0),
        delivery: () => lines(1),
        supplierReturn: () => lines(-1),
        adjust: () => [here(doc.productId, doc.qty)],
        transfer: () => [here(doc.productId, -doc.qty), [doc.toLocationId, doc.productId, doc.qty]],
        convert: () => [here(doc.productId, -doc.qty), here(doc.targetId, doc.targetQty)],
        void: undone,
        reversal: undone,
    };
    return moves[doc.kind]?.() ?? [];
};

/** Walks the stock in time order, and gives what is `held` at the end and each `loss` on the way. */
const walkStock = docs => {
    const held = {};
    const losses = [];
    for (const doc of docs) {
        for (const [locationId, productId, qty] of movesOf(doc)) {
            (held[locationId] ??= {})[productId] = (held[locationId][productId] ?? 0) + qty;
        }
        if (doc.kind === "adjust") losses.push({ ...doc, loss: times(-doc.qty, doc.unitCost) });
        for (const { productId, counted, unitCost } of doc.kind === "count" ? doc.lines : []) {
            const shelf = (held[doc.locationId] ??= {});
            losses.push({ ...doc, loss: times((shelf[productId] ?? 0) - counted, unitCost) });
            shelf[productId] = counted;
        }
    }
    return { held, losses };
};

export const readBooks = async shop => {
    const bodies = async from =>
        (await shop.db.all(`SELECT body FROM ${from}`)).map(row => JSON.parse(row.body));
    const docs = await bodies("documents ORDER BY at, id");
    const undone = new Set(docs.map(doc => doc.reverses));
    const figures = { sale: saleFigures, return: returnFigures };
    return {
        docs,
        trade: docs
            .filter(doc => figures[doc.kind] && !undone.has(doc.id))
            .map(doc => ({
                date: doc.date,
                locationId: doc.locationId,
                ...figures[doc.kind](doc),
            })),
        expenses: (await bodies("expenses")).filter(expense => !expense.archived),
        products: (await bodies("products")).filter(product => !product.archived),
    };
};

const profitAndCash = (books, { from, to, locationId }) => {
    const inScope = one =>
        one.date >= from && one.date <= to && one.locationId === (locationId ?? one.locationId);
    // A reversal counts on its own day.
    const booked = (kind, valueOf) =>
        total(books.docs.filter(inScope), doc =>
            doc.kind === kind ? valueOf(doc) : doc.target?.kind === kind ? -valueOf(doc.target) : 0,
        );
    const trade = books.trade.filter(inScope);
    const sums = summed(trade);
    const expenses = total(books.expenses.filter(inScope), expense => expense.amount);
    const profit = sums.grossProfit - expenses;
    const stockLosses = total(walkStock(books.docs).losses.filter(inScope), one => one.loss);
    const writeOffs = booked("writeOff", doc => (doc.party === "customer" ? 1 : -1) * doc.amount);
    const paid = booked("payment", doc => (doc.direction === "in" ? 1 : -1) * doc.amount);
    const afterLosses = profit - stockLosses - writeOffs;
    return {
        trade,
        sums,
        profit: { ...sums, expenses, profit, stockLosses, writeOffs, afterLosses },
        cash: {
            position: sums.cashSales + paid - expenses,
            cardAndTransferSales: sums.cardSales + sums.transferSales,
        },
    };
};

const slowMovers = (books, { to, locationId }) => {
    const here = id => id === (locationId ?? id);
    const { held } = walkStock(books.docs.filter(doc => doc.date <= to));
    const shelves = Object.keys(held).filter(here);
    const daysAgo = date => (Date.parse(to) - Date.parse(date)) / 86_400_000;
    const sold = new Set(
        books.trade
            .filter(one => one.saleCount && here(one.locationId))
            .filter(one => daysAgo(one.date) >= 0 && daysAgo(one.date) < 60)
            .flatMap(one => one.lines.map(line => line.id)),
    );
    return books.products
        .map(({ id, cost }) => ({ id, cost, qty: total(shelves, at => held[at][id] ?? 0) }))
        .filter(({ id, qty }) => qty > 0 && !sold.has(id))
        .map(({ id, qty, cost }) => ({ id, qty, value: times(qty, cost) }));
};

const flat = totals => {
    const { cash = 0, card = 0, transfer = 0 } = totals.by?.takings ?? {};
    return { ...totals, cashSales: cash, cardSales: card, transferSales: transfer };
};

const expectRows = (rows, key, wanted) => {
    expect(rows.map(row => row[key]).sort()).toEqual(Object.keys(wanted).sort());
    expect(keyed(rows.map(flat), key)).toMatchObject(wanted);
};

/** Holds all six reports and the cash position to `books`, from `readBooks`. */
export const expectReportsToAgree = async (shop, books, filter) => {
    const { trade, sums, profit, cash } = profitAndCash(books, filter);
    expect(flat(await reports.getProfitAndLoss(shop, filter))).toMatchObject(profit);
    expect(await reports.getCashPosition(shop, filter)).toMatchObject(cash);

    const daily = await reports.getDailySummary(shop, filter);
    expect(flat(daily.totals)).toMatchObject(sums);
    expectRows(
        daily.rows,
        "period",
        grouped(trade, one => one.date, summed),
    );

    const taxed = own => {
        const { sales, tax, taxBase } = summed(own);
        return { sales, tax, taxBase, untaxed: sales - tax - taxBase };
    };
    const tax = await reports.getTaxReport(shop, filter);
    expect(tax.totals).toMatchObject(taxed(trade));
    expectRows(
        tax.rows,
        "period",
        grouped(trade, one => one.date.slice(0, 7), taxed),
    );

    const perProduct = grouped(
        trade.flatMap(one => one.lines),
        line => line.id,
        lines => ({
            sold: total(lines, line => line.sold),
            revenue: total(lines, line => line.revenue),
            grossProfit: total(lines, line => line.revenue - line.cost),
        }),
    );
    const moved = Object.entries(perProduct).filter(([, own]) => Object.values(own).some(Boolean));
    const { rows: top } = await getTopProducts(shop, filter);
    expectRows(top, "id", Object.fromEntries(moved));
    expect(top.map(row => row.revenue)).toEqual(top.map(row => row.revenue).sort((a, b) => b - a));

    const { rows: slow } = await getSlowMovers(shop, filter);
    expectRows(slow, "id", keyed(slowMovers(books, filter), "id"));

    const branches = shop.locations
        .filter(({ id }) => id === (filter.locationId ?? id))
        .map(({ id }) => ({ id, ...profitAndCash(books, { ...filter, locationId: id }).profit }));
    expectRows((await reports.getBranchComparison(shop, filter)).rows, "id", keyed(branches, "id"));
};
