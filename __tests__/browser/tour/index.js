import * as business from "./business.js";
import * as contacts from "./contacts.js";
import * as counter from "./counter.js";
import * as money from "./money.js";
import * as products from "./products.js";
import * as purchasing from "./purchasing.js";
import * as receipts from "./receipts.js";
import * as selling from "./selling.js";
import * as stock from "./stock.js";
import * as sync from "./sync.js";

export default [
    business,
    contacts,
    counter,
    money,
    products,
    purchasing,
    receipts,
    selling,
    stock,
    sync,
];
