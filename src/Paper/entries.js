import { translate } from "../Config/i18n.js";
import { dotted } from "../Config/phrases.js";
import { sum } from "../Rules/arithmetic.js";

export const t = (key, values) => translate(`contacts:${key}`, values);

const nameKey = ({ kind, amount }, party) => {
    if (kind === "payment" && amount > 0) return `${party}Refund`;
    if (kind === "note") return amount > 0 ? "charge" : "credit";
    return kind === "recovery" && amount < 0 ? "recoveryUndone" : kind;
};

/** "Sale A-12", "Reversed: Payment A-P3": a ledger entry of a customer or supplier, in words. */
export const entryName = (entry, party) => {
    const { targetKind: kind, number, amount } = entry;
    if (kind)
        return t("entries.reversalOf", {
            entry: entryName({ kind, number, amount: -amount }, party),
        });
    return [t(`entries.${nameKey(entry, party)}`), number].filter(Boolean).join(" ");
};

export const invoiceText = number => number && `${t("history.invoice")} ${number}`;

/** What a statement says beneath a line's name. */
export const lineDetails = ({ note, invoiceNumber, methods, reference, reversedOn }, format) =>
    dotted(
        note,
        invoiceText(invoiceNumber),
        ...methods.map(format.method),
        reference,
        reversedOn && t("entries.reversedOn", { date: format.date(reversedOn) }),
    );

/** A line of text for each of the `most` oldest open bills, and one for all the others. */
export const billTexts = (bills, most, party, format) => {
    const texts = bills
        .slice(0, most)
        .map(
            bill =>
                `${entryName(bill, party)}, ${format.date(bill.date)}: ${format.money(bill.open)}`,
        );
    const others = bills.slice(most);
    if (others.length === 0) return texts;
    const amount = format.money(sum(others, bill => bill.open));
    return [...texts, t("paper.moreBills", { count: others.length, amount })];
};

// The contact reads the paper too, so "you" would be unclear on it.
export const balanceText = (amount, format) =>
    amount < 0 ? t("paper.inCredit", { amount: format.money(-amount) }) : format.money(amount);

export const howToPayText = ({ howToPay }) => howToPay && t("paper.howToPay", { text: howToPay });
