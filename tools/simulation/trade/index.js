import * as contacts from "./contacts.js";
import * as counter from "./counter.js";
import * as money from "./money.js";
import * as products from "./products.js";
import * as purchasing from "./purchasing.js";
import * as selling from "./selling.js";
import * as stock from "./stock.js";

/**
 * Each area has its `trade`. It may also `setUp(owner)` what that needs, and `check(shop, books)`
 * a synced device against the server's documents.
 */
export default [contacts, counter, money, products, purchasing, selling, stock];
