import { atLocation } from "../../Components";
import AdjustBalance from "./payments/AdjustBalance";
import Ageing from "./list/Ageing";
import CollectionSheet from "./rounds/CollectionSheet";
import Contact from "./page/Contact";
import ContactEdit from "./editing/ContactEdit";
import ContactHistory from "./history/ContactHistory";
import ContactMerge from "./editing/ContactMerge";
import Contacts from "./list/Contacts";
import Debt from "./payments/Debt";
import Duplicates from "./editing/Duplicates";
import Payment from "./payments/Payment";
import PaymentReceipt from "./payments/PaymentReceipt";
import Reminders from "./rounds/Reminders";
import Statement from "./statement/Statement";

export default [
    { name: "Contacts", component: Contacts },
    { name: "Contact", component: Contact },
    { name: "ContactHistory", component: ContactHistory },
    { name: "Statement", component: Statement },
    { name: "Ageing", component: Ageing },
    { name: "PaymentReceipt", component: PaymentReceipt },
    { name: "Payment", component: atLocation(Payment), permission: "takePayments" },
    { name: "AdjustBalance", component: atLocation(AdjustBalance), permission: "editContacts" },
    { name: "Debt", component: atLocation(Debt), permission: "sell" },
    { name: "CollectionSheet", component: CollectionSheet },
    { name: "Reminders", component: Reminders, permission: "takePayments" },
    { name: "ContactEdit", component: ContactEdit, permission: "addCustomers" },
    { name: "ContactMerge", component: ContactMerge, permission: "editContacts" },
    { name: "Duplicates", component: Duplicates, permission: "editContacts" },
];
