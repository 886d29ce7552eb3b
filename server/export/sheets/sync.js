import { columnsOf, field, timeOf } from "../columns.js";

const eventOf = ({ kind, accepted }) =>
    kind === "held" ? kind : accepted ? "accepted" : "rejected";

export default (numbers, facts) => {
    const { heading } = columnsOf(numbers, facts);
    return {
        review: {
            source: "documents",
            kinds: ["held", "decision"],
            columns: {
                "Held id": doc => doc.heldId ?? doc.id,
                Date: field("date"),
                "Time (UTC)": timeOf,
                Event: eventOf,
                By: heading.By,
                Reason: doc => doc.why ?? doc.reason,
                Action: doc => doc.item?.op,
                Name: doc => doc.summary.name,
                Amount: ({ summary }) =>
                    summary.currency ? undefined : numbers.money(summary.amount),
                "Other currency": doc => doc.summary.currency,
                Contents: doc => doc.item && JSON.stringify(doc.item.payload),
            },
        },
    };
};
