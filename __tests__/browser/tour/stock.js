import { choice, stop } from "../stops.js";
import { EVERYONE, MANAGERS, OFFICE } from "../../support/items.js";

const MOVES = ["Receive", "Adjust", "Transfer", "Convert"];

export default [
    stop(
        EVERYONE,
        "Inventory",
        "Inventory",
        ...MOVES.map(move => stop(MANAGERS, new RegExp(`^${move}.*Industrial`), move)),
        stop(MANAGERS, "Stock count", "StockCount"),
        stop(MANAGERS, "Restock", "Restock"),
        stop(
            OFFICE,
            "Deliveries",
            "Deliveries",
            stop(
                OFFICE,
                /West African/,
                "Delivery",
                stop(MANAGERS, "Send goods back", "SupplierReturn"),
            ),
        ),
    ),
    stop(
        OFFICE,
        "Reports",
        "Reports",
        choice(
            "radio",
            "Top products",
            "Reports",
            stop(OFFICE, "See what was sold", "UncostedSales"),
        ),
    ),
];
