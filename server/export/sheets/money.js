import { columnsOf, field, flag } from "../columns.js";

export default (numbers, facts) => {
    const { money, nameAt } = columnsOf(numbers, facts);
    return {
        expenses: {
            source: "expense",
            columns: {
                Date: field("date"),
                Location: nameAt("locationId"),
                Category: field("category"),
                Amount: money("amount"),
                Method: expense => facts.methodName(expense.method),
                Reference: field("reference"),
                Note: field("note"),
                Photo: field("photoId"),
                Removed: flag("archived"),
            },
        },
    };
};
