import { minus } from "../../../Rules/arithmetic.js";
import { flagOf } from "../cells.js";
import { headingWords, question } from "../headings.js";

// A balance stands in one column, or follows from several: debit and credit, or an amount and what was paid.

export const BALANCE_FIELDS = ["opening", "debit", "credit", "paid"];

const FINAL = /\b(bal|balance|outstanding|pending|arrears|solde|saldo)\b/;
const STARTING = /\b(opening|previous|brought|b f)\b/;
const BILLED = /^(amount|montant|total|bill|billed|invoice)( amount| total)?$/;

// In the shop's books, a customer's debt is a debit and a debt to a supplier is a credit.
const LOWERING = {
    customer: /^(cr?|credit|to pay|payable)\.?$/i,
    supplier: /^(dr?|debit|to (receive|collect)|receivable)\.?$/i,
};

const says = (column, pattern) => pattern.test(headingWords(column.heading));

/** Each way in which the columns could give a balance, as `{ field: column }`. */
const readingsOf = (columns, kind) => {
    const named = field => columns.filter(column => column.field === field);
    const amounts = named("opening").sort((a, b) => a.rank - b.rank || a.at - b.at);
    // A ledger with several pairs ends with the closing one.
    const [debit, credit, paid] = ["debit", "credit", "paid"].map(field => named(field).at(-1));
    const best = amounts.filter(({ rank }) => rank === amounts[0].rank);
    const lone = !(debit && credit) && (debit ?? credit);
    const starting = amounts.find(column => says(column, STARTING));
    const billed = amounts.find(column => says(column, BILLED));
    const owed = best.filter(column => column !== billed && column !== starting);

    if (owed.length > 0) {
        // "Debt" beside "Paid" may be before or after that payment, unless another column is the bill.
        const isUnclear = column => paid && !billed && !lone && !says(column, FINAL);
        return best.flatMap(opening => [
            { opening },
            ...(isUnclear(opening) ? [{ opening, paid }] : []),
        ]);
    }
    if (debit && credit) return [{ opening: starting, debit, credit }];
    const raising = kind === "supplier" ? "credit" : "debit";
    const bill = lone || billed;
    if (bill && starting)
        return [{ opening: starting, [raising]: bill, paid }, { opening: starting }];
    const opening = bill || starting;
    if (!opening) return [];
    // By itself, "Credit" may be a debt or its opposite, and "Total" may be all that was ever bought.
    const isSure =
        paid || !says(opening, kind === "supplier" ? /^(debit|dr|total)$/ : /^(credit|cr|total)$/);
    return [{ opening, paid, isUnsure: !isSure }];
};

const labelOf = ({ opening, debit, credit, paid }) => {
    const added = [opening, debit ?? credit].filter(Boolean).map(column => column.heading);
    return [added.join(" + "), paid?.heading].filter(Boolean).join(" − ");
};

/**
 * Decides which of the recognised columns give the balance: `{ reading, questions }`, where `reading`
 * maps each of BALANCE_FIELDS to its column. If that is unclear it asks, and uses none meanwhile.
 */
export const chooseBalance = (columns, { kind, choices }) => {
    const readings = readingsOf(columns, kind);
    if (readings.length < 2 && !readings[0]?.isUnsure) {
        return { reading: readings[0] ?? {}, questions: [] };
    }
    const asked = question(choices, {
        key: "column",
        code: "importAskBalanceColumn",
        options: [
            ...readings.map((reading, value) => ({ value, label: labelOf(reading) })),
            { value: "none", word: "noBalance" },
        ],
    });
    return { reading: readings[asked.answer] ?? {}, questions: [asked] };
};

/** A row's balance, positive for a debt, or null if it gives none. */
export const balanceOf = (cells, { amount, cellAt, column }, kind) => {
    const paidCell = cellAt(cells, column("paid"));
    const isSettled = /\d/.test(paidCell) ? undefined : flagOf(paidCell);
    if (isSettled) return 0;
    const parts = BALANCE_FIELDS.map(field =>
        field === "paid" && isSettled === false ? null : amount(cells, column(field)),
    );
    if (parts.every(part => part === null)) return null;
    const [opening, debit, credit, paid] = parts;
    // Some ledgers write the lowering side with a minus.
    const [raising, lowering] = kind === "supplier" ? [credit, debit] : [debit, credit];
    const isReversed = LOWERING[kind].test(cellAt(cells, column("side")));
    return (
        (isReversed ? minus(Math.abs(opening)) : opening) +
        raising -
        Math.abs(lowering) -
        Math.abs(paid)
    );
};
