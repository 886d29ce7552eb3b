import { stop, underMore } from "../stops.js";
import { EVERYONE, MANAGERS } from "../../support/items.js";

export default [
    stop(
        EVERYONE,
        "Products",
        "Products",
        stop(MANAGERS, "Categories", "Categories"),
        underMore(MANAGERS, "Import from a file", "ProductImport"),
        stop(EVERYONE, /Industrial/, "Product", stop(MANAGERS, /^Edit/, "ProductEdit")),
    ),
];
