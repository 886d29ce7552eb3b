import { decimalsOf } from "../currencies.js";
import { methodsOf, settleTenders, takings, tendered } from "./pricing.js";

// A `way` of paying is a payment method's id, "credit" or "split".

const NOTES = [1, 5];

/** The three round sums that a customer is most likely to hand over for `total`. */
export const quickCash = (total, currency) => {
    const amounts = new Set();
    for (let unit = 10 ** decimalsOf(currency); amounts.size < 3; unit *= 10) {
        for (const note of NOTES.map(size => size * unit).filter(size => size * 50 > total)) {
            const amount = Math.ceil((total || 1) / note) * note;
            if (amount > total) amounts.add(amount);
        }
    }
    return [...amounts].slice(0, 3);
};

/** What is handed over, from the `amounts` typed for each method. Blank is the exact sum. */
const tendersFor = ({ way, amounts }, total) => {
    if (way === "credit") return { cash: amounts.cash ?? 0 };
    if (way !== "split") return { [way]: amounts[way] ?? total };
    return Object.fromEntries(Object.entries(amounts).filter(([, amount]) => amount));
};

/**
 * How a payment settles `total`. `spare` is how much of a surplus could go toward what the customer
 * `owes`; with `payDebt` it does, as `toDebt`, and leaves the sale's `tenders`.
 */
export const planPayment = (payment, total, owes = 0) => {
    const tenders = tendersFor(payment, total);
    const method = payment.way in tenders ? payment.way : "cash";
    const spare = Math.max(0, Math.min(tendered(tenders) - total, tenders[method] ?? 0, owes));
    const toDebt = payment.payDebt && spare > 0 ? { method, amount: spare } : undefined;
    if (toDebt) tenders[method] -= spare;
    const { change, credit } = settleTenders(total, tenders);
    // Only cash is handed back as change.
    return { tenders, toDebt, spare, credit, change: change <= (tenders.cash ?? 0) ? change : 0 };
};

/** The payment to start from when `sale` is corrected. One method follows the new total. */
export const paymentOf = sale => {
    const ways = methodsOf(sale);
    const references = sale.references ?? {};
    if (ways.length < 2) return { way: ways[0] ?? "cash", amounts: {}, references };
    const way = ways.join() === "cash,credit" ? "credit" : "split";
    return { way, amounts: takings(sale), references };
};
