import { atLocation } from "../../Components";
import Printer from "../printing/Printer";
import Receipt from "./Receipt";
import SaleReturn from "./SaleReturn";
import Sales from "./Sales";

export default [
    { name: "Receipt", component: Receipt },
    { name: "Sales", component: Sales },
    {
        name: "SaleReturn",
        component: atLocation(SaleReturn),
        permission: "refund",
        approvable: true,
    },
    { name: "Printer", component: Printer, permission: "useSettings" },
];
