const ROWS_WITH_AMOUNTS = ["product", "contact", "expense", "order"];

/** The first document of which this is true fixes a business's currency. */
export const holdsAmounts = ({ kind, entity }) =>
    kind === "edit" ? ROWS_WITH_AMOUNTS.includes(entity) : kind !== "held" && kind !== "decision";
