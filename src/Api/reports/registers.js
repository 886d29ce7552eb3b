import { bodyOf, findRows } from "../../Database/rows.js";
import { minus } from "../../Rules/arithmetic.js";
import { addUp } from "../../Rules/money/totals.js";
import { claimedTax, linesTotal } from "../../Rules/purchasing/bill.js";
import { totalsOf } from "../../Rules/records/effects.js";
import { IS_REVERSED } from "../documents.js";
import { IS_BOUNCE, IS_MISTAKE } from "../money/cashBook.js";
import { atLocations, rangeOf } from "../paging.js";
import { csvWriter } from "./reportCsv.js";
import { needProReports } from "./reports.js";
import { totalsIn } from "./totals.js";

// A register has a line for each document of a period. One that no longer counts keeps its line, so
// that no number is missing, but has no amounts: each column then adds up to the reports' figure.

const PAGE = 200;

const billFigures = doc => {
    const signed = (amount = 0) => (doc.kind === "delivery" ? amount : minus(amount));
    return {
        goods: signed(linesTotal(doc.lines)),
        ...{ discount: signed(doc.discount), charges: signed(doc.charges), tax: signed(doc.tax) },
        ...{ total: signed(doc.total), taxPaid: signed(claimedTax(doc)) },
    };
};

const dayFigures = doc => addUp(totalsOf(doc));

const REGISTERS = {
    sales: {
        sources: ["kind = 'sale'", "kind = 'return'"],
        isUndone: IS_REVERSED,
        figuresOf: dayFigures,
    },
    purchases: {
        sources: ["kind = 'delivery'", "kind = 'supplierReturn'"],
        isUndone: IS_REVERSED,
        figuresOf: billFigures,
    },
    payments: {
        sources: ["kind = 'payment'", IS_BOUNCE],
        isUndone: IS_MISTAKE,
        figuresOf: dayFigures,
    },
};

const pageAfter = (shop, { sources, isUndone }, filter, { date, at, key }) => {
    const place = atLocations(shop, filter.locationId);
    const select = source =>
        `SELECT date, at, key, body, ${isUndone} AS isUndone FROM documents INDEXED BY documentsByKind
        WHERE ${source} AND (date, at, key) > (?, ?, ?) AND date <= ? AND ${place.sql}`;
    return shop.db.all(
        `${sources.map(select).join(" UNION ALL ")} ORDER BY date, at, key LIMIT ${PAGE}`,
        sources.flatMap(() => [date, at, key, rangeOf(filter)[1], ...place.params]),
    );
};

const linesOf = async (db, page, figuresOf) => {
    const docs = page.map(bodyOf);
    const contacts = await findRows(db, "contact", docs.map(doc => doc.contactId).filter(Boolean));
    return docs.map((doc, n) => ({
        doc,
        contact: contacts.get(doc.contactId),
        figures: page[n].isUndone ? null : figuresOf(doc),
    }));
};

/**
 * The "sales", "purchases" or "payments" register of `{ from, to, locationId }` as CSV, oldest first.
 * `columnsOf(totals)` gives its columns from the period's totals; they read `{ doc, contact, figures }`.
 */
export const registerCsv = async (shop, name, filter, columnsOf) => {
    needProReports(shop);
    const register = REGISTERS[name];
    const csv = csvWriter(shop, columnsOf(await totalsIn(shop, filter)));
    const parts = [csv.start];
    let page = await pageAfter(shop, register, filter, {
        date: rangeOf(filter)[0],
        at: -1,
        key: 0,
    });
    while (page.length > 0) {
        parts.push(csv.linesOf(await linesOf(shop.db, page, register.figuresOf)));
        // A sale goes ahead of the next page.
        await shop.db.whenIdle();
        page = await pageAfter(shop, register, filter, page.at(-1));
    }
    return parts.join("");
};
