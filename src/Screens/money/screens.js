import { atLocation } from "../../Components";
import CloseBooks from "./CloseBooks";
import ExpenseEdit from "./ExpenseEdit";
import Money from "./Money";
import PaymentEntry from "./PaymentEntry";
import PaymentMethods from "./PaymentMethods";

export default [
    { name: "Money", component: Money, permission: "recordMoney" },
    { name: "ExpenseEdit", component: atLocation(ExpenseEdit), permission: "recordMoney" },
    { name: "PaymentEntry", component: atLocation(PaymentEntry), permission: "recordMoney" },
    { name: "PaymentMethods", component: PaymentMethods, permission: "manageBusiness" },
    { name: "CloseBooks", component: CloseBooks, permission: "manageBusiness" },
];
