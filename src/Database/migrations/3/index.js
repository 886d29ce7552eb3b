import { toFormat3 } from "../../../Formats/3/index.js";
import { convertStored } from "../convertStored.js";
import contacts from "./contacts.js";
import counter from "./counter.js";
import money from "./money.js";
import products from "./products.js";
import purchasing from "./purchasing.js";
import selling from "./selling.js";
import stock from "./stock.js";
import sync from "./sync.js";

export default [
    sync,
    products,
    contacts,
    purchasing,
    stock,
    counter,
    selling,
    money,
    convertStored(toFormat3),
].flat();
