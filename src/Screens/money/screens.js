import ExpenseEdit from "./ExpenseEdit";
import Money from "./Money";
import PaymentEntry from "./PaymentEntry";

export default [
    { name: "Money", component: Money, permission: "recordMoney" },
    { name: "ExpenseEdit", component: ExpenseEdit, permission: "recordMoney" },
    { name: "PaymentEntry", component: PaymentEntry, permission: "recordMoney" },
];
