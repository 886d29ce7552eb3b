import { stop } from "../stops.js";
import { MANAGERS } from "../../support/items.js";

export default [
    stop(
        MANAGERS,
        "Purchase orders",
        "Orders",
        stop(MANAGERS, /West African/, "Order", stop(MANAGERS, "Edit order", "OrderEdit")),
    ),
];
