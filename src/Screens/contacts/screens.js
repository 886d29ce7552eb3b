import { atLocation } from "../../Components";
import Ageing from "./list/Ageing";
import Contact from "./page/Contact";
import ContactEdit from "./editing/ContactEdit";
import ContactHistory from "./history/ContactHistory";
import ContactMerge from "./editing/ContactMerge";
import Contacts from "./list/Contacts";
import Duplicates from "./editing/Duplicates";
import Payment from "./payments/Payment";
import PaymentReceipt from "./payments/PaymentReceipt";
import Statement from "./statement/Statement";

export default [
    { name: "Contacts", component: Contacts },
    { name: "Contact", component: Contact },
    { name: "ContactHistory", component: ContactHistory },
    { name: "Statement", component: Statement },
    { name: "Ageing", component: Ageing },
    { name: "PaymentReceipt", component: PaymentReceipt },
    { name: "Payment", component: atLocation(Payment), permission: "takePayments" },
    { name: "ContactEdit", component: ContactEdit, permission: "addCustomers" },
    { name: "ContactMerge", component: ContactMerge, permission: "editContacts" },
    { name: "Duplicates", component: Duplicates, permission: "editContacts" },
];
