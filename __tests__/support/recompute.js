import {
    getSlowMovers,
    getStockValue,
    getTopProducts,
} from "../../src/Api/reports/productReports.js";
import * as reports from "../../src/Api/reports/reports.js";
import { amountAt, divide, plainCosts, total } from "./plainCosts.js";

// The reports worked out the slow way, from the documents' own lines, with none of the app's rules.

const keyed = (rows, key) => Object.fromEntries(rows.map(row => [row[key], row]));

const taxOf = (base, rate, { pricesIncludeTax, gst }) => {
    const parts = gst === "halves" ? 2 : 1;
    return parts * divide(base * rate, parts * (100_000 + (pricesIncludeTax ? rate : 0)));
};

const saleFigures = sale => {
    const net = line => amountAt(line, line.unitPrice) - line.discount;
    const rateOf = line => (line.taxable ? (line.taxRate ?? sale.taxRate) : 0);
    const inside = (amount, rate) => (sale.pricesIncludeTax ? taxOf(amount, rate, sale) : 0);
    const rates = [...new Set(sale.lines.map(rateOf))].filter(Boolean);
    const base = rate => total(sale.lines, line => (rateOf(line) === rate ? net(line) : 0));
    const tax = total(rates, rate => taxOf(base(rate), rate, sale));
    const exact = total(sale.lines, net) + (sale.pricesIncludeTax ? 0 : tax);
    const sales = sale.roundTo ? divide(exact, sale.roundTo) * sale.roundTo : exact;
    const { cash = 0, ...others } = sale.tenders;
    const otherSales = total(Object.values(others), Number);
    const cashSales = Math.min(cash, sales - otherSales);
    return {
        ...{ saleCount: 1, sales, tax, cashSales, otherSales, rounding: sales - exact },
        taxed: total(rates, rate => base(rate) - inside(base(rate), rate)),
        credit: sales - cashSales - otherSales,
        lines: sale.lines.map(line => {
            const revenue = net(line) - inside(net(line), rateOf(line));
            return { id: line.productId, sold: line.qty, revenue };
        }),
    };
};

const returnFigures = back => ({
    ...{ sales: -back.total, returns: back.total, tax: -back.tax, rounding: -back.rounding },
    taxed: -total(back.taxes, ({ rate, base }) => (rate ? base : 0)),
    credit: back.refund - back.total,
    [back.method === "cash" ? "cashSales" : "otherSales"]: -back.refund,
    lines: back.lines.map(line => ({
        id: line.productId,
        sold: -line.qty,
        revenue: -line.revenue,
    })),
});

const sumsOf = (items, names) =>
    Object.fromEntries(names.split(" ").map(name => [name, total(items, one => one[name] ?? 0)]));

const summed = trade => {
    const sums = sumsOf(
        trade,
        "saleCount sales returns tax rounding cost credit cashSales otherSales",
    );
    return { ...sums, grossProfit: sums.sales - sums.tax - sums.cost };
};

const grouped = (items, keyOf, valueOf) => {
    const groups = {};
    for (const item of items) (groups[keyOf(item)] ??= []).push(item);
    return Object.fromEntries(Object.entries(groups).map(([key, own]) => [key, valueOf(own)]));
};

export const readBooks = async shop => {
    const bodies = async from =>
        (await shop.db.all(`SELECT body FROM ${from}`)).map(row => JSON.parse(row.body));
    const docs = await bodies("documents ORDER BY at, id");
    const undone = new Set(docs.map(doc => doc.reverses));
    const figures = { sale: saleFigures, return: returnFigures };
    return {
        docs,
        stock: plainCosts(docs),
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

const within =
    ({ from = "", to, locationId }) =>
    one =>
        one.date >= from && one.date <= to && one.locationId === (locationId ?? one.locationId);

const profitAndCash = (books, filter) => {
    const inScope = within(filter);
    // A mistake leaves its own day. Any other reversal counts on the day that it is made.
    const dated = books.docs.map(doc => (doc.mistake ? { ...doc, date: doc.target.date } : doc));
    const booked = (kind, valueOf) =>
        total(dated.filter(inScope), doc =>
            doc.kind === kind ? valueOf(doc) : doc.target?.kind === kind ? -valueOf(doc.target) : 0,
        );
    const stock = books.stock.filter(inScope);
    const trade = [...books.trade.filter(inScope), ...stock.filter(one => one.cost)];
    const sums = summed(trade);
    const expenses = total(books.expenses.filter(inScope), expense => expense.amount);
    const profit = sums.grossProfit - expenses;
    const { loss: stockLosses, gain: stockGains } = sumsOf(stock, "loss gain");
    const writeOffs = booked("writeOff", doc => (doc.party === "customer" ? 1 : -1) * doc.amount);
    const paid = booked("payment", doc => (doc.direction === "in" ? 1 : -1) * doc.amount);
    return {
        trade,
        sums,
        profit: { ...sums, expenses, profit, stockLosses, stockGains, writeOffs },
        cash: {
            position: sums.cashSales + paid - expenses,
            cardAndTransferSales: sums.otherSales,
        },
    };
};

const addDays = (date, days) =>
    new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

/** Each product's `qty` and `value` at the end of the date `to`. */
const heldOn = (books, { to, locationId }) =>
    grouped(
        books.stock.filter(within({ to, locationId })),
        one => one.id,
        own => sumsOf(own, "qty value"),
    );

const withFigures = groups =>
    Object.fromEntries(
        Object.entries(groups).filter(([, own]) => Object.values(own).some(Boolean)),
    );

const slowMovers = (books, { to, locationId }) => {
    const [before, after] = [addDays(to, -60), to].map(day =>
        heldOn(books, { to: day, locationId }),
    );
    const selling = new Set(
        books.trade
            .filter(within({ from: addDays(to, -59), to, locationId }))
            .flatMap(one => (one.saleCount ? one.lines.map(line => line.id) : [])),
    );
    const conversions = books.docs
        .filter(within({ to, locationId }))
        .filter(doc => doc.kind === "convert");
    for (const id of selling) {
        for (const doc of conversions) if (doc.targetId === id) selling.add(doc.productId);
    }
    return books.products
        .filter(({ id }) => before[id]?.qty > 0 && after[id].qty > 0 && !selling.has(id))
        .map(({ id }) => ({ id, ...after[id] }));
};

const flat = totals => {
    const cashSales = totals.by?.takings.cash ?? 0;
    return { ...totals, cashSales, otherSales: totals.takings - cashSales };
};

const expectRows = (rows, key, wanted) => {
    expect(rows.map(row => row[key]).sort()).toEqual(Object.keys(wanted).sort());
    expect(keyed(rows.map(flat), key)).toMatchObject(wanted);
};

/** Holds every report and the cash position to `books`, from `readBooks`. */
export const expectReportsToAgree = async (shop, books, filter) => {
    const { trade, sums, profit, cash } = profitAndCash(books, filter);
    const shown = flat(await reports.getProfitAndLoss(shop, filter));
    // The debt book's and the till's own tests check these three.
    const others = shown.recoveries + shown.notes + shown.tillDifference;
    const beneath = profit.stockGains - profit.stockLosses - profit.writeOffs + others;
    expect(shown).toMatchObject({ ...profit, afterLosses: profit.profit + beneath });
    expect(await reports.getCashPosition(shop, filter)).toMatchObject(cash);

    const daily = await reports.getDailySummary(shop, filter);
    expect(flat(daily.totals)).toMatchObject(sums);
    expectRows(daily.rows, "period", withFigures(grouped(trade, one => one.date, summed)));

    const taxed = own => {
        const { rounding, ...figures } = sumsOf(own, "sales tax taxed rounding");
        return { ...figures, untaxed: figures.sales - rounding - figures.tax - figures.taxed };
    };
    const tax = await reports.getTaxReport(shop, filter);
    expect(tax.totals).toMatchObject(taxed(trade));
    const months = withFigures(grouped(trade, one => one.date.slice(0, 7), taxed));
    expectRows(
        tax.rows.filter(row => row.sales || row.tax || row.taxed),
        "period",
        months,
    );

    const perProduct = grouped(
        trade.flatMap(one => one.lines ?? [one]).filter(line => line.id),
        line => line.id,
        lines => {
            const { sold, revenue, cost } = sumsOf(lines, "sold revenue cost");
            return { sold, revenue, grossProfit: revenue - cost };
        },
    );
    const { rows: top } = await getTopProducts(shop, filter);
    expectRows(top, "id", withFigures(perProduct));
    expect(top.map(row => row.revenue)).toEqual(top.map(row => row.revenue).sort((a, b) => b - a));

    const { opening, closing, rows: valued, ...changes } = await getStockValue(shop, filter);
    const valueOn = to => total(Object.values(heldOn(books, { ...filter, to })), one => one.value);
    expect([opening, closing]).toEqual([addDays(filter.from, -1), filter.to].map(valueOn));
    expect(opening + total(Object.values(changes), Number)).toBe(closing);
    expectRows(valued, "id", withFigures(heldOn(books, filter)));

    const { rows: slow } = await getSlowMovers(shop, filter);
    expectRows(slow, "id", keyed(slowMovers(books, filter), "id"));

    const branches = shop.locations
        .filter(({ id }) => id === (filter.locationId ?? id))
        .map(({ id }) => ({ id, ...profitAndCash(books, { ...filter, locationId: id }).profit }));
    expectRows((await reports.getBranchComparison(shop, filter)).rows, "id", keyed(branches, "id"));
};
