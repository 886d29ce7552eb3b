import i18next from "../Config/i18n.js";

export const t = (key, values) => i18next.t(`contacts:${key}`, values);

/** "Sale A-12", "Payment A-P3": a ledger entry of a customer or supplier, in words. */
export const entryName = ({ kind, number, amount }, party) => {
    const name = t(`entries.${kind === "payment" && amount > 0 ? `${party}Refund` : kind}`);
    return [name, number].filter(Boolean).join(" ");
};

/** The same for a statement's lines, where a reversal names what it undoes. */
export const lineNamer = ({ lines, account }) => {
    const byId = new Map(lines.map(line => [line.id, line]));
    return line => {
        const undone = byId.get(line.reverses);
        if (!undone) return entryName(line, account.kind);
        return t(`entries.${line.kind}Of`, { entry: entryName(undone, account.kind) });
    };
};

// The contact reads the paper too, so "you" would be unclear on it.
export const balanceText = (amount, format) =>
    amount < 0 ? t("paper.inCredit", { amount: format.money(-amount) }) : format.money(amount);
