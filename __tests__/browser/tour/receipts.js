import { stop } from "../stops.js";
import { EVERYONE, MANAGERS } from "../../support/items.js";

export default [
    stop(
        EVERYONE,
        "Sales",
        "Sales",
        stop(EVERYONE, /Chukwuemeka/, "Receipt", stop(MANAGERS, /^Return/, "SaleReturn")),
    ),
];
