import { atLocation } from "../../Components";
import ExpenseEdit from "./ExpenseEdit";
import Money from "./Money";
import PaymentEntry from "./PaymentEntry";

export default [
    { name: "Money", component: Money, permission: "recordMoney" },
    { name: "ExpenseEdit", component: atLocation(ExpenseEdit), permission: "recordMoney" },
    { name: "PaymentEntry", component: atLocation(PaymentEntry), permission: "recordMoney" },
];
