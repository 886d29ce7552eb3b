import { findDocument, linkedDocuments } from "../../Database/documents.js";
import { stockAt } from "../../Database/stock/levels.js";
import { findRows } from "../../Database/rows.js";
import * as f from "../../Rules/fields.js";
import { dueDate } from "../../Rules/contacts/ledger.js";
import { insist } from "../../Rules/Refusal.js";
import { priceReturn, refundOf } from "../../Rules/selling/returns.js";
import { priceLines } from "../../Rules/selling/pricing.js";
import { sellingOrder, takeFrom } from "../../Rules/stock/stock.js";
import { act, needHistory } from "../act.js";
import { readAccount } from "../contacts/contacts.js";

const saleLines = async (tx, { lines, locationId }, today) => {
    const ids = lines.map(line => line.productId);
    const products = await findRows(tx, "product", ids);
    const stock = await stockAt(tx, locationId, ids);
    return lines.map(({ productId, qty, unitPrice, discount = 0, ...shown }, index) => {
        const product = products.get(productId);
        insist(product, "notFound", {}, `lines.${index}.productId`);
        insist(Number.isInteger(qty), "required", {}, `lines.${index}.qty`);
        const { listPrice = product.price, taxable = product.taxable } = shown;
        const price = unitPrice ?? listPrice;
        return {
            productId,
            name: product.name,
            qty,
            unitPrice: f.parse(f.amount, price),
            listPrice: price === listPrice ? undefined : listPrice,
            discount,
            taxable,
            batches: takeFrom(sellingOrder(stock.get(productId).batches, today), qty),
            unitCost: product.cost,
        };
    });
};

/**
 * Records a sale. `id` is made when the cart opens, so that confirming twice sells once. `lines` are
 * `{ productId, qty, unitPrice?, discount? }`; `tenders` are `{ cash (handed over), card, transfer }`,
 * and what they leave unpaid goes on the customer's account. `within(tx)` joins the transaction.
 * A till also passes the `taxing`, and each line's `listPrice` and `taxable`, that it showed, so
 * that a sync cannot change the total under the cashier.
 */
export const sell = (shop, cart, within) =>
    act(
        shop,
        "sale",
        async ({ tx, stamp, number }) => {
            const { locationId, customerId, tenders = {}, taxing = shop.business } = cart;
            const { taxRate, pricesIncludeTax } = taxing;
            const when = stamp();
            const lines = await saleLines(tx, cart, when.date);
            const customer = customerId && (await readAccount(tx, customerId));
            await within?.(tx);
            return {
                ...when,
                ...{ locationId, number: number(), lines, taxRate, pricesIncludeTax, tenders },
                total: priceLines(lines, taxing).total,
                ...(customer && {
                    contactId: customer.id,
                    contactName: customer.name,
                    due: dueDate(when.date, customer),
                    balanceBefore: shop.historyReady ? customer.balance : undefined,
                }),
            };
        },
        cart.id,
    );

const quote = async (db, { saleId, lines, method = "cash" }) => {
    const sale = await findDocument(db, saleId);
    insist(sale && !sale.partial, "notFound");
    const earlier = (await linkedDocuments(db, saleId)).filter(doc => doc.kind === "return");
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
export const quoteReturn = (shop, input) => quote(shop.db, input);

/** `lines` are `{ line (its index in the sale), qty }`; `method` is cash, card, transfer or account. */
export const returnGoods = (shop, input) =>
    act(
        shop,
        "saleReturn",
        async ({ tx, stamp, number }) => {
            needHistory(shop);
            const { saleId, locationId, lines, restock = true, reason } = input;
            const { sale, earlier, total, tax, refund, method } = await quote(tx, input);
            return {
                ...stamp(earlier.at(-1) ?? sale),
                ...{ locationId, number: number("R"), saleId, lines, restock, reason },
                ...{ method, total, tax, refund },
            };
        },
        input.id,
    );
