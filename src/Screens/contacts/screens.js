import { atLocation } from "../../Components";
import Ageing from "./Ageing";
import Contact from "./Contact";
import ContactEdit from "./ContactEdit";
import ContactHistory from "./ContactHistory";
import ContactImport from "./ContactImport";
import ContactMerge from "./ContactMerge";
import Contacts from "./Contacts";
import Duplicates from "./Duplicates";
import Payment from "./Payment";
import PaymentReceipt from "./PaymentReceipt";
import Statement from "./Statement";

export default [
    { name: "Contacts", component: Contacts },
    { name: "Contact", component: Contact },
    { name: "ContactHistory", component: ContactHistory },
    { name: "Statement", component: Statement },
    { name: "Ageing", component: Ageing },
    { name: "PaymentReceipt", component: PaymentReceipt },
    { name: "Payment", component: atLocation(Payment), permission: "takePayments" },
    { name: "ContactEdit", component: ContactEdit, permission: "addCustomers" },
    { name: "ContactImport", component: ContactImport, permission: "editContacts" },
    { name: "ContactMerge", component: ContactMerge, permission: "editContacts" },
    { name: "Duplicates", component: Duplicates, permission: "editContacts" },
];
