import { stop } from "../stops.js";
import { MANAGERS, SELLERS } from "../../support/items.js";

export default [
    stop(
        SELLERS,
        "Close the till",
        "CloseTill",
        stop(MANAGERS, "Till closes", "TillCloses", stop(MANAGERS, /-Z0001/, "TillClose")),
    ),
];
