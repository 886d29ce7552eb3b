import CashierLimits from "./CashierLimits";
import OwnPin from "./OwnPin";
import Staff from "./Staff";

export default [
    { name: "Staff", component: Staff, permission: "manageBusiness" },
    { name: "CashierLimits", component: CashierLimits, permission: "manageBusiness" },
    { name: "OwnPin", component: OwnPin, permission: "useSettings" },
];
