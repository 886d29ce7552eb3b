import { combine } from "../combine.js";
import contacts from "./contacts.js";
import counter from "./counter.js";
import products from "./products.js";
import purchasing from "./purchasing.js";
import selling from "./selling.js";
import stock from "./stock.js";
import sync from "./sync.js";
import time from "./time.js";

// Stock comes early, since it reads the costs that the others drop.
export const toFormat3 = combine([
    time,
    stock,
    sync,
    products,
    selling,
    contacts,
    purchasing,
    counter,
]);
