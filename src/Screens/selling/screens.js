import { atLocation } from "../../Components";
import TillSettings from "./settings/TillSettings";
import Sell from "./till/Sell";

export default [
    { name: "Sell", component: atLocation(Sell), permission: "sell" },
    { name: "TillSettings", component: TillSettings, permission: "manageBusiness" },
];
