import { stop } from "../stops.js";
import { SELLERS } from "../../support/items.js";

export default [
    stop(
        SELLERS,
        "Sell",
        "Sell",
        stop(SELLERS, /Industrial/, "Sell", stop(SELLERS, /^Charge/, "Sell")),
    ),
];
