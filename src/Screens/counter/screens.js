import { atLocation } from "../../Components";
import CashierLimits from "./CashierLimits";
import CloseTill from "./closing/CloseTill";
import TillClose from "./closing/TillClose";
import TillCloses from "./closing/TillCloses";
import OwnPin from "./OwnPin";
import Staff from "./Staff";

export default [
    { name: "Staff", component: Staff, permission: "manageBusiness" },
    { name: "CashierLimits", component: CashierLimits, permission: "manageBusiness" },
    { name: "OwnPin", component: OwnPin, permission: "useSettings" },
    { name: "CloseTill", component: atLocation(CloseTill), permission: "sell" },
    { name: "TillClose", component: TillClose },
    { name: "TillCloses", component: TillCloses, permission: "seeReports" },
];
