import { atLocation } from "../../Components";
import Receipt from "./Receipt";
import SaleReturn from "./SaleReturn";
import Sales from "./Sales";
import Sell from "./Sell";

export default [
    { name: "Sell", component: atLocation(Sell), permission: "sell" },
    { name: "Receipt", component: Receipt },
    { name: "Sales", component: Sales },
    { name: "SaleReturn", component: atLocation(SaleReturn), permission: "refund" },
];
