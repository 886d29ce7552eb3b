import { atLocation } from "../../Components";
import Sell from "./till/Sell";

export default [{ name: "Sell", component: atLocation(Sell), permission: "sell" }];
