import { stop } from "../stops.js";
import { EVERYONE, MANAGERS } from "../../support/items.js";

export default [
    stop(
        EVERYONE,
        "Products",
        "Products",
        stop(MANAGERS, "Categories", "Categories"),
        stop(MANAGERS, /Industrial/, "ProductEdit"),
    ),
];
