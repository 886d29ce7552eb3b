import { OFFICE, create } from "../items.js";

export default ({ here: { locationId }, stamp: { date } }) => ({
    saveExpense: [OFFICE, create({ locationId, category: "Rent", amount: 5, date })],
});
