import { findDocument } from "../../Database/documents.js";
import { returnValues } from "../../Database/stock/crossings.js";
import { dueDate } from "../../Rules/contacts/ledger.js";
import { checkCashierLimits } from "../../Rules/counter/cashierLimits.js";
import { insist } from "../../Rules/Refusal.js";
import { amountLine } from "../../Rules/selling/lines.js";
import { levelOf } from "../../Rules/selling/prices.js";
import { checkSale, priceLines, withSaleDiscount } from "../../Rules/selling/pricing.js";
import { priceReturn, refundOf } from "../../Rules/selling/returns.js";
import { taxingOf } from "../../Rules/selling/tax.js";
import { overLimit } from "../../Rules/selling/warnings.js";
import { isExpired } from "../../Rules/stock/stock.js";
import { act, need, needHistory } from "../act.js";
import { readAccount } from "../contacts/contacts.js";
import { recordPayment } from "../contacts/payments.js";
import { mayOpen, standingReturns } from "../documents.js";
import { together } from "../together.js";
import { saleLines } from "./saleLines.js";

const findSale = async (db, id) => {
    const sale = await findDocument(db, id);
    insist(sale?.kind === "sale" && !sale.partial, "notFound");
    return sale;
};

/** Today's balance says nothing of an earlier moment, so a sale that is dated then prints none. */
const balanceBefore = (shop, customer, when, corrected) => {
    if (corrected?.contactId === customer.id) return corrected.balanceBefore;
    return shop.historyReady && !when.enteredAt ? customer.balance : undefined;
};

const filled = values => {
    const given = Object.entries(values ?? {}).filter(([, value]) => value?.trim?.() ?? value);
    return given.length > 0 ? Object.fromEntries(given) : undefined;
};

const checkLimits = (shop, payload, customer) => {
    const { lines, total, paid } = checkSale(payload);
    const takesExpired = line => line.batches?.some(batch => isExpired(batch, payload.date));
    checkCashierLimits(shop, {
        lines,
        overLimit: total > paid ? overLimit(customer, total - paid) : 0,
        expired: lines.filter(takesExpired).map(line => line.name),
    });
};

const salePayload = async (shop, { tx, stampAs, stampOn, number }, sale) => {
    const { locationId, customerId, corrects } = sale;
    if (corrects) {
        need(shop, "refund");
        needHistory(shop);
    }
    const corrected = corrects && (await findSale(tx, corrects));
    const when = corrected ? stampAs(corrected) : await stampOn(sale.date, { locationId });
    const customer = customerId && (await readAccount(tx, customerId));
    const taxing = sale.taxing ?? taxingOf(shop.business, customer);
    const levelId = levelOf(shop.business, customer);
    // A correction finds the stock as it was just before the sale that it replaces.
    const moment = when.enteredAt && when.at - (corrected ? 1 : 0);
    const lines = await saleLines(tx, sale, { date: when.date, levelId, moment });
    const payload = {
        ...{ ...when, locationId, number: number(), lines, ...taxing },
        total: priceLines(withSaleDiscount(lines, sale.discount), taxing).total,
        tenders: filled(sale.tenders) ?? {},
        references: filled(sale.references),
        ...filled({
            saleDiscount: sale.discount,
            toDebt: sale.toDebt?.amount,
            note: sale.note,
            corrects,
        }),
        ...(customer && {
            contactId: customer.id,
            contactName: customer.name,
            ...filled({ contactAddress: customer.address, contactTaxNumber: customer.taxNumber }),
            due: dueDate(when.date, customer),
            balanceBefore: balanceBefore(shop, customer, when, corrected),
        }),
    };
    if (shop.business.cashierLimits) checkLimits(shop, payload, customer);
    return payload;
};

/**
 * Records a sale. `id` is made when the cart opens, so that confirming twice sells once.
 *
 * - `lines` are `{ productId, qty, pack?, unitPrice?, discount? }`, or `{ amount, name }`.
 * - `tenders` holds the amount of each method, cash as handed over, and `references` their texts.
 *   What they leave unpaid goes on the account of `customerId`.
 * - `discount` is on the whole sale, `date` is an earlier one, and `corrects` is a sale to replace.
 * - `toDebt` is `{ method, amount }` that is also paid toward older bills.
 * - A cart passes its own lines and `taxing`, so that a sync cannot change the total under the cashier.
 *
 * `within(tx)` joins the transaction.
 */
export const sell = (shop, sale, within) =>
    together(shop, async joined => {
        let isNew = false;
        const build = async tools => {
            isNew = true;
            await within?.(tools.tx);
            return salePayload(shop, tools, sale);
        };
        const doc = await act(joined, "sale", build, sale.id);
        if (isNew && sale.toDebt) {
            const { contactId, locationId, references } = doc;
            insist(contactId, "required", {}, "customerId");
            const reference = references?.[sale.toDebt.method];
            await recordPayment(joined, { ...sale.toDebt, contactId, locationId, reference });
        }
        return doc;
    });

/** The figures of a sale of one `amount` to `customer`, with its tax and rounding. */
export const quoteAmount = (shop, amount, customer) =>
    priceLines([amountLine({ amount })], taxingOf(shop.business, customer));

const quote = async (db, { saleId, lines, method = "cash" }) => {
    const sale = await findSale(db, saleId);
    const earlier = await standingReturns(db, saleId);
    // A return made at a branch that this member does not see would be paid back twice.
    insist(
        earlier.every(doc => !doc.partial),
        "returnedElsewhere",
    );
    const priced = priceReturn(sale, earlier, lines);
    const account = sale.contactId && (await readAccount(db, sale.contactId).catch(() => null));
    const bill = await db.get("SELECT open FROM bills WHERE accountId = ? AND id = ?", [
        account?.id ?? null,
        saleId,
    ]);
    const clears = Math.min(priced.total, bill?.open ?? 0);
    return {
        ...priced,
        sale,
        earlier,
        method,
        clears,
        refund: refundOf(priced.total, clears, method),
    };
};

/** What a return would come to: its `total`, what it `clears` of the bill, and the `refund`. */
export const quoteReturn = async (shop, input) => {
    const quoted = await quote(shop.db, input);
    insist(mayOpen(shop, quoted.sale), "notFound");
    return quoted;
};

/** `lines` are `{ line (its index in the sale), qty }`; `method` is a payment method, or "account". */
export const returnGoods = (shop, input) =>
    act(
        shop,
        "saleReturn",
        async ({ tx, stamp, number }) => {
            needHistory(shop);
            const { saleId, locationId, restock = true, reason } = input;
            const { sale, earlier, total, tax, refund, method } = await quote(tx, input);
            const crosses = restock && locationId !== sale.locationId;
            const values = crosses ? await returnValues(tx, sale, input.lines) : [];
            const lines = input.lines.map(({ line, qty }, n) => ({ line, qty, value: values[n] }));
            return {
                ...stamp(earlier.at(-1) ?? sale),
                ...{ locationId, number: number("R"), saleId, lines, restock, reason },
                ...{ method, total, tax, refund, ...filled({ reference: input.reference }) },
            };
        },
        input.id,
    );
